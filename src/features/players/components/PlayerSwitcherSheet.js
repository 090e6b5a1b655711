import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, Badge, BadgeRow, OptionRow, Sheet } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import {
  selectAccess,
  selectActivePlayerId,
  selectPlayers,
  setActivePlayerId,
} from '../../../store';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { joinDetails } from '../../../utils/joinDetails';
import { findEarliestDeadline, getDeadlineBadge } from '../../tournaments/deadlines';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { useNextItem } from '../../tournaments/hooks/useNextItem';
import { describeNextItem } from '../../tournaments/scheduleText';
import { selectTournaments } from '../../tournaments/selectors';
import { formatAge } from '../playerLabels';
import { AddPlayerButton } from './AddPlayerButton';

function NextItemBadge({ item }) {
  const now = useNow();
  const dayFormat = useDayFormat();
  if (!item) {
    return <Badge label="No open deadlines" />;
  }
  return item.kind === 'deadline' ? (
    <Badge icon="timer-outline" {...getDeadlineBadge(item.tournament, now)} />
  ) : (
    <Badge tone="accent" {...describeNextItem(item, dayFormat)} />
  );
}

function PlayerOption({ player, ...rowProps }) {
  const today = useFamilyToday();
  const now = useNow();
  const tournaments = useSelector(selectTournaments).filter(
    ({ playerId }) => playerId === player.id,
  );
  const item = useNextItem(tournaments);
  // The header's dot stands for this deadline, so it shows even behind a match or a flight.
  const deadline = item?.kind !== 'deadline' && findEarliestDeadline(tournaments, now);
  const isDeadlineSoon = deadline && getCountdown(deadline.closesAt, now).isSoon;
  return (
    <OptionRow
      leading={<Avatar name={player.name} colorIndex={player.colorIndex} />}
      title={player.name}
      subtitle={joinDetails([formatAge(player, today), item?.tournament.name])}
      {...rowProps}
    >
      <BadgeRow style={styles.badges}>
        <NextItemBadge item={item} />
        {isDeadlineSoon ? (
          <NextItemBadge item={{ kind: 'deadline', tournament: deadline.tournament }} />
        ) : null}
      </BadgeRow>
    </OptionRow>
  );
}

/** Mount it only while it is open. */
export function PlayerSwitcherSheet({ onClose }) {
  const players = useSelector(selectPlayers);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const activePlayerId = useSelector(selectActivePlayerId);
  const hasFullAccess = useSelector(selectAccess) === 'full';

  function handleSelect(playerId) {
    onClose();
    dispatch(setActivePlayerId(playerId));
  }

  function handleAdd() {
    onClose();
    navigation.navigate('PlayerForm');
  }

  return (
    <Sheet
      isOpen
      title="Switch player"
      onClose={onClose}
      footer={hasFullAccess ? <AddPlayerButton variant="secondary" onPress={handleAdd} /> : null}
    >
      <View role="radiogroup" aria-label="Players" style={styles.rows}>
        {players.map((player) => (
          <PlayerOption
            key={player.id}
            player={player}
            isSelected={player.id === activePlayerId}
            onPress={() => handleSelect(player.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
  badges: { marginTop: spacing.xs + 2 },
});
