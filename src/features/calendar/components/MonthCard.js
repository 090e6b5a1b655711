import { memo, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Card, Text } from '../../../components';
import { selectCollection } from '../../../store';
import { spacing } from '../../../theme';
import { getMonth } from '../../../utils/months';
import { useConflictDismissals } from '../../tournaments/hooks/useConflictDismissals';
import { useMonthSwipe } from '../hooks/useMonthSwipe';
import { listWeekdayNames } from '../months';
import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { WeekRow } from './WeekRow';

// Below this height, tighter rows keep the top of the day's list on the screen.
const MIN_TALL_SCREEN_HEIGHT = 760;

const WeekdayInitials = memo(function WeekdayInitials({ firstWeekday }) {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdayNames(firstWeekday).map((name) => (
        <Text key={name} variant="caption" align="center" style={styles.initial}>
          {name[0]}
        </Text>
      ))}
    </View>
  );
});

export function MonthCard({ weeks, firstWeekday, today, selectedDate, onSelect, onStep }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
  const { isDismissed } = useConflictDismissals();
  const month = getMonth(selectedDate);
  const minHeight = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT ? 51 : 60;
  const { gesture, offset, offsetStyle } = useMonthSwipe(month, onStep);
  // The grid moves with the pointer, so the release that ends a swipe lands on the pressed day.
  const selectDate = useCallback(
    (date) => {
      if (offset.get() === 0) {
        onSelect(date);
      }
    },
    [offset, onSelect],
  );

  // Keyed by position, so that a change of month updates the cells instead of mounting them.
  return (
    <Card style={styles.card}>
      <WeekdayInitials firstWeekday={firstWeekday} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          {weeks.map((week, weekIndex) => (
            <WeekRow key={weekIndex} week={week} players={players} minHeight={minHeight}>
              {week.days.map((day, dayIndex) => (
                <DayCell
                  key={dayIndex}
                  day={day}
                  players={players}
                  isInMonth={getMonth(day.date) === month}
                  isToday={day.date === today}
                  isSelected={day.date === selectedDate}
                  hasConflict={!day.conflicts.every(isDismissed)}
                  onSelect={selectDate}
                />
              ))}
            </WeekRow>
          ))}
        </Animated.View>
      </GestureDetector>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row' },
  initial: { flex: 1, paddingBottom: spacing.sm },
});
