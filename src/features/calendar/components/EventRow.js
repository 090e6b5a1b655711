import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, BadgeRow, ListRow, WaitingToSync } from '../../../components';
import { selectIsWaitingToSync, selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../tournaments/displayStatus';

// The statuses that mean the player may not be there.
const MARKED_STATUSES = ['alternate', 'withdrawn'];

/** A tournament, or one of its deadlines, as `subtitle` tells. */
export function EventRow({ tournament, subtitle }) {
  const navigation = useNavigation();
  const { id, name, playerId } = tournament;
  const player = useSelector((state) => selectRecord(state, 'players', playerId));
  const isWaitingToSync = useSelector((state) => selectIsWaitingToSync(state, id));
  const status = getDisplayStatus(tournament);
  const isStatusMarked = MARKED_STATUSES.includes(status);
  const labelParts = [
    `${player.name}: ${name}`,
    subtitle,
    isStatusMarked && DISPLAY_STATUSES[status].label,
    isWaitingToSync && 'Waiting to sync',
  ];
  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={player.name} colorIndex={player.colorIndex} />}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
    >
      {isStatusMarked || isWaitingToSync ? (
        <BadgeRow style={styles.badges}>
          {isStatusMarked ? <StatusBadge tournament={tournament} /> : null}
          <WaitingToSync id={id} />
        </BadgeRow>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
