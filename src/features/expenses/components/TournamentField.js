import { useMemo } from 'react';
import { SelectField } from '../../../components';
import { createNewestFirstComparator } from '../expenseFilter';
import { describeTournament } from '../expenseLabels';

const NO_TOURNAMENT_OPTION = {
  value: null,
  label: 'None',
  description: 'Lessons, gear and other season costs',
};

export function TournamentField({ control, tournaments }) {
  const options = useMemo(
    () => [
      NO_TOURNAMENT_OPTION,
      ...[...tournaments].sort(createNewestFirstComparator('startDate')).map((tournament) => ({
        value: tournament.id,
        label: tournament.name,
        description: describeTournament(tournament),
      })),
    ],
    [tournaments],
  );
  return (
    <SelectField
      control={control}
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
