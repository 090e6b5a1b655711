import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, HeaderBar, Icon, Text, TitleHeader, Touchable } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectActivePlayer } from '../../../store';
import { createThemedStyles, layout, radius, sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { useDivisionLabel } from '../hooks/useDivisionLabel';
import { useHasSiblingDeadline } from '../hooks/useHasSiblingDeadline';
import { formatAge } from '../playerLabels';
import { PlayerSwitcherSheet } from './PlayerSwitcherSheet';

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
