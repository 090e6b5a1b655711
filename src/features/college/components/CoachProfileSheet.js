import { useSelector } from 'react-redux';
import { Button, Card, RowGroup, Sheet, Text, useShareText } from '../../../components';
import { useToday } from '../../../utils/clock';
import { selectTournamentResults } from '../../matches/tournamentResults';
import { selectActivePlayerTournaments } from '../../tournaments/selectors';
import { formatCoachProfile } from '../coachProfile';
import { selectLatestRatings } from '../selectors';
import { GraduationYearRow } from './GraduationYearRow';

/** Shows the profile exactly as it is shared. */
export function CoachProfileSheet({ player, onClose }) {
  const shareText = useShareText();
  const ratings = useSelector(selectLatestRatings);
  const results = useSelector(selectTournamentResults);
  const tournaments = useSelector(selectActivePlayerTournaments);
  const message = formatCoachProfile({ player, ratings, results, tournaments }, useToday());
  return (
    <Sheet
      isOpen
      title="Profile for a coach"
      onClose={onClose}
      footer={
        <Button
          label="Share profile"
          icon="share-variant-outline"
          onPress={() => shareText({ message })}
        />
      }
    >
      <Card>
        <Text>{message}</Text>
      </Card>
      <RowGroup>
        <GraduationYearRow player={player} hint="Add it, because coaches recruit by class" />
      </RowGroup>
    </Sheet>
  );
}
