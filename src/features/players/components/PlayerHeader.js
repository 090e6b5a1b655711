import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, HeaderBar, Icon, Text, TitleHeader, Touchable } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectActivePlayer } from '../../../store';
import { createThemedStyles, layout, radius, sizes, spacing } from '../../../theme';
import { useClockValue } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { joinDetails } from '../../../utils/joinDetails';
import { findEarliestDeadline } from '../../tournaments/deadlines';
import { selectTournaments } from '../../tournaments/selectors';
import { useDivisionLabel } from '../hooks/useDivisionLabel';
import { formatAge } from '../playerLabels';
import { PlayerSwitcherSheet } from './PlayerSwitcherSheet';

/** Whether the next deadline of a player other than `playerId` is under 72 hours away. */
function useHasSiblingDeadline(playerId) {
  const tournaments = useSelector(selectTournaments).filter(
    (tournament) => tournament.playerId !== playerId,
  );
  return useClockValue((now) => {
    const deadline = findEarliestDeadline(tournaments, now);
    return Boolean(deadline) && getCountdown(deadline.closesAt, now).isSoon;
  });
}

export function PlayerHeader({ right }) {
  const styles = useStyles();
  const activePlayer = useSelector(selectActivePlayer);
  const hasSiblingDeadline = useHasSiblingDeadline(activePlayer?.id);
  const divisionLabel = useDivisionLabel(activePlayer?.birthDate);
  const today = useFamilyToday();
  const [isOpen, setIsOpen] = useState(false);

  // A view-only member can be in a family that has no players yet.
  if (!activePlayer) {
    return <TitleHeader title="Changeover" right={right} />;
  }

  const ageLabel = joinDetails([formatAge(activePlayer, today), divisionLabel]);
  const accessibleName = [
    'Switch player',
    activePlayer.name,
    ageLabel,
    hasSiblingDeadline && 'another player has a deadline within 3 days',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <HeaderBar>
      <View style={styles.slot}>
        <Touchable
          aria-label={accessibleName}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(true)}
          style={styles.switcher}
        >
          <View>
            <Avatar name={activePlayer.name} colorIndex={activePlayer.colorIndex} />
            {hasSiblingDeadline ? <View style={styles.dot} /> : null}
          </View>
          <View style={styles.shrink}>
            <View style={styles.nameRow}>
              <Text variant="heading" numberOfLines={1} style={styles.shrink}>
                {activePlayer.name}
              </Text>
              <Icon name="chevron-down" size={18} />
            </View>
            {ageLabel ? <Text variant="secondary">{ageLabel}</Text> : null}
          </View>
        </Touchable>
      </View>
      {right}
      {isOpen ? <PlayerSwitcherSheet onClose={() => setIsOpen(false)} /> : null}
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flex: 1, flexDirection: 'row' },
  switcher: { ...layout.row, flexShrink: 1, gap: spacing.md, minHeight: sizes.touchTarget },
  shrink: { flexShrink: 1 },
  nameRow: { ...layout.row, gap: spacing.xs },
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
}));
