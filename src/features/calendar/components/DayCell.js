import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { createThemedStyles, layout, radius } from '../../../theme';
import { getDateParts } from '../../../utils/dates';
import { describeDay } from '../dayLabels';
import { DayMarks, hasMarks } from './DayMarks';

const CIRCLE_SIZE = 28;
const CIRCLE_MARGIN = 2;
export const NUMBER_HEIGHT = CIRCLE_SIZE + 2 * CIRCLE_MARGIN;
// Seven columns have to fit the screen at any text size.
const MAX_FONT_SCALE = 1.4;

function getNumberStyle({ isSelected, isInMonth }) {
  if (isSelected) {
    return { color: 'surface', weight: 'bold' };
  }
  return isInMonth
    ? { color: 'text', weight: 'semiBold' }
    : { color: 'textMuted', weight: 'regular' };
}

export function DayCell({ day, players, isInMonth, isToday, isSelected, hasConflict, onSelect }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describeDay(day, { players, isToday, hasConflict })}
      accessibilityState={{ selected: isSelected }}
      style={[styles.cell, day.barCount > 0 && styles.cellWithBars]}
      onPress={() => onSelect(day.date)}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...getNumberStyle({ isSelected, isInMonth })}
        >
          {getDateParts(day.date).day}
        </Text>
      </View>
      {hasMarks(day) ? <DayMarks day={day} /> : null}
      {hasConflict ? <Icon name="alert" size={11} color="warning" style={styles.conflict} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1 },
  // The week draws its bars between the number and the marks.
  cellWithBars: { justifyContent: 'space-between' },
  circle: {
    ...layout.center,
    alignSelf: 'center',
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    marginVertical: CIRCLE_MARGIN,
    borderRadius: radius.full,
  },
  today: { borderWidth: 1.5, borderColor: colors.text },
  selected: { backgroundColor: colors.text },
  conflict: { position: 'absolute', top: CIRCLE_MARGIN, left: '50%', marginLeft: 12 },
}));
