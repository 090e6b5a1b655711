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
    <View style={[styles.week, hasMarksBelowBars && styles.weekWithMarks, { minHeight }]}>
      <View style={[StyleSheet.absoluteFill, styles.days]}>{children}</View>
      {lanes.map((bars, index) => (
        <BarLane key={index} bars={bars} players={players} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { paddingTop: NUMBER_HEIGHT, borderTopWidth: 1, borderColor: colors.border },
  weekWithMarks: { paddingBottom: MARKS_HEIGHT },
  days: { flexDirection: 'row' },
}));
