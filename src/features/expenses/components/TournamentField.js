import { SelectField } from '../../../components';
import { useTournamentOptions } from '../hooks/useTournamentOptions';

export function TournamentField({ playerId }) {
  const options = useTournamentOptions(playerId);
  return (
    <SelectField
      name="tournamentId"
      label="Tournament"
      icon="trophy-outline"
      placeholder="None"
      hasChevron={false}
      numberOfLines={1}
      options={options}
    />
  );
}
