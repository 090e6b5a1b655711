import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, ListRow, RowGroup, Text } from '../../../components';
import { selectAccess } from '../../../store';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { selectTournaments } from '../../tournaments/selectors';
import { listNextTournaments } from '../monthGrid';
import { EventRow } from './EventRow';

const NEXT_TOURNAMENT_COUNT = 3;

export function EmptyDay({ date }) {
  const navigation = useNavigation();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const tournaments = useSelector(selectTournaments);
  const nextTournaments = listNextTournaments(tournaments, date, NEXT_TOURNAMENT_COUNT);

  if (nextTournaments.length === 0) {
    return (
      <>
        <RowGroup>
          <ListRow
            icon="calendar-blank-outline"
            title="Nothing on this day"
            subtitle="Tournaments and deadlines show up here as your family adds them."
          />
        </RowGroup>
        {hasFullAccess ? (
          <Button
            label="Add tournament"
            icon="plus"
            onPress={() => navigation.navigate('TournamentForm')}
          />
        ) : null}
      </>
    );
  }

  return (
    <>
      <Text color="textMuted">Nothing on this day. Next tournaments:</Text>
      <RowGroup>
        {nextTournaments.map((tournament) => (
          <EventRow
            key={tournament.id}
            tournament={tournament}
            subtitle={joinDetails([
              formatDateRange(tournament.startDate, tournament.endDate),
              tournament.city,
            ])}
          />
        ))}
      </RowGroup>
    </>
  );
}
