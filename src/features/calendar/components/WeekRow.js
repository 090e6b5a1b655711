import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../theme';
import { BarLane } from './BarLane';
import { NUMBER_HEIGHT } from './DayCell';
import { hasMarks, MARKS_HEIGHT } from './DayMarks';

/** The bars set the row's height. `children`, the days, fill it behind them and take the touches. */
export function WeekRow({ week: { days, lanes }, players, minHeight, children }) {
  const styles = useStyles();
  const hasMarksBelowBars = days.some((day) => day.barCount > 0 && hasMarks(day));
  return (
    <View style={[styles.week, { minHeight }]}>
      <View style={[StyleSheet.absoluteFill, styles.days]}>{children}</View>
      <View aria-hidden style={[styles.lanes, hasMarksBelowBars && styles.lanesAboveMarks]}>
        {lanes.map((bars, index) => (
          <BarLane key={index} bars={bars} players={players} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { borderTopWidth: 1, borderColor: colors.border },
  days: { flexDirection: 'row' },
  lanes: { paddingTop: NUMBER_HEIGHT, pointerEvents: 'none' },
  lanesAboveMarks: { paddingBottom: MARKS_HEIGHT },
}));
