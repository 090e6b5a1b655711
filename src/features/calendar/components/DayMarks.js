import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createThemedStyles, layout, radius, spacing } from '../../../theme';
import { BOOKING_TYPES } from '../../travel/bookingText';

export const MARKS_HEIGHT = 16;

const countHidden = ({ tournaments, barCount }) => tournaments.length - barCount;

/** @param {import('../monthGrid').Day} day */
export const hasMarks = (day) =>
  day.outlyingTournaments.length > 0 ||
  day.deadlines.length > 0 ||
  day.travelEvents.length > 0 ||
  countHidden(day) > 0;

function getTravelIcon(travelEvents) {
  const hasFlight = travelEvents.some(({ booking }) => booking.type === 'flight');
  return BOOKING_TYPES[hasFlight ? 'flight' : travelEvents[0].booking.type].icon;
}

export function DeadlineDot() {
  return <View style={useStyles().dot} />;
}

/** What a day has besides its bars: a match outside them, travel, a deadline, and hidden tournaments. */
export function DayMarks({ day }) {
  const styles = useStyles();
  const hiddenCount = countHidden(day);
  return (
    <View style={styles.marks}>
      {day.outlyingTournaments.length > 0 ? <Icon name="tennis-ball" size={14} /> : null}
      {day.travelEvents.length > 0 ? (
        <Icon name={getTravelIcon(day.travelEvents)} size={14} />
      ) : null}
      {day.deadlines.length > 0 ? <DeadlineDot /> : null}
      {hiddenCount > 0 ? (
        <Text variant="caption" weight="semiBold" maxFontSizeMultiplier={1.2}>
          +{hiddenCount}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marks: { ...layout.row, justifyContent: 'center', gap: spacing.xs / 2, height: MARKS_HEIGHT },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.textMuted },
}));
