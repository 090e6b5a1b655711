import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, Badge, BadgeRow, OptionRow, Sheet } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectAccess, selectActivePlayerId, setActivePlayerId } from '../../../store';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { getDeadlineBadge } from '../../tournaments/deadlines';
import { usePlayerDeadlines } from '../hooks/usePlayerDeadlines';
import { formatAge } from '../playerLabels';
import { AddPlayerButton } from './AddPlayerButton';

function NextDeadlineBadge({ deadline }) {
  const now = useNow();
  if (!deadline) {
    return <Badge label="No open deadlines" />;
  }
  return <Badge icon="timer-outline" {...getDeadlineBadge(deadline.tournament, now)} />;
}

/** Mount it only while it is open. */
export function PlayerSwitcherSheet({ onClose }) {
  const playerDeadlines = usePlayerDeadlines();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const activePlayerId = useSelector(selectActivePlayerId);
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const today = useFamilyToday();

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
        {playerDeadlines.map(({ player, deadline }) => (
          <OptionRow
            key={player.id}
            leading={<Avatar name={player.name} colorIndex={player.colorIndex} />}
            title={player.name}
            subtitle={[formatAge(player, today), deadline?.tournament.name]
              .filter(Boolean)
              .join(' · ')}
            isSelected={player.id === activePlayerId}
            onPress={() => handleSelect(player.id)}
          >
            <BadgeRow style={styles.badges}>
              <NextDeadlineBadge deadline={deadline} />
            </BadgeRow>
          </OptionRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
  badges: { marginTop: spacing.xs + 2 },
});
