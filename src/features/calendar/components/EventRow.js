import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, BadgeRow, IconSquare, ListRow, Text, WaitingToSync } from '../../../components';
import { selectIsWaitingToSync, selectPlayers } from '../../../store';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../tournaments/displayStatus';

// The statuses that mean the player may not be there.
const MARKED_STATUSES = ['alternate', 'withdrawn'];

/**
 * A row that opens `tournament`. It stands for the tournament itself, or for one of its deadlines or
 * bookings, as `title` and `subtitle` tell. `lines` are set below them.
 */
export function EventRow({
  tournament,
  title = tournament.name,
  subtitle,
  icon,
  lines = [],
  action,
}) {
  const navigation = useNavigation();
  const { id, playerId } = tournament;
  const players = useSelector(selectPlayers);
  const player = players.find((candidate) => candidate.id === playerId);
  const isWaitingToSync = useSelector((state) => selectIsWaitingToSync(state, id));
  const status = getDisplayStatus(tournament);
  const isStatusMarked = MARKED_STATUSES.includes(status);
  const labelParts = [
    `${player.name}: ${title}`,
    subtitle,
    ...lines,
    isStatusMarked && DISPLAY_STATUSES[status].label,
    isWaitingToSync && 'Waiting to sync',
  ];
  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={title}
      subtitle={joinDetails([players.length > 1 && player.name, subtitle])}
      leading={
        icon ? (
          <IconSquare icon={icon} tone="neutral" size={32} />
        ) : (
          <Avatar name={player.name} colorIndex={player.colorIndex} size={32} />
        )
      }
      action={action}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
    >
      {lines.map((line, index) => (
        <Text key={index} variant="label" style={styles.line}>
          {line}
        </Text>
      ))}
      {isStatusMarked || isWaitingToSync ? (
        <BadgeRow style={styles.line}>
          {isStatusMarked ? <StatusBadge tournament={tournament} /> : null}
          <WaitingToSync id={id} />
        </BadgeRow>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs } });
