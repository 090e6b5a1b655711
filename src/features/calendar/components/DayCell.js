import { memo } from 'react';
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

function DayNumber({ date, isInMonth, isToday, isSelected }) {
  const styles = useStyles();
  const isCircled = isToday || isSelected;
  const number = (
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={isCircled ? null : styles.number}
      {...getNumberStyle({ isSelected, isInMonth })}
    >
      {getDateParts(date).day}
    </Text>
  );
  return isCircled ? (
    <View style={[styles.number, styles.circle, isSelected && styles.selected]}>{number}</View>
  ) : (
    number
  );
}

export const DayCell = memo(function DayCell({
  day,
  players,
  isInMonth,
  isToday,
  isSelected,
  hasConflict,
  onSelect,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describeDay(day, { players, isToday, hasConflict })}
      accessibilityState={{ selected: isSelected }}
      style={[styles.cell, day.barCount > 0 && styles.cellWithBars]}
      onPress={() => onSelect(day.date)}
    >
      <DayNumber date={day.date} isInMonth={isInMonth} isToday={isToday} isSelected={isSelected} />
      {hasMarks(day) ? <DayMarks day={day} /> : null}
      {hasConflict ? <Icon name="alert" size={11} color="warning" style={styles.conflict} /> : null}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, paddingTop: NUMBER_HEIGHT },
  // The week draws its bars between the number and the marks.
  cellWithBars: { justifyContent: 'flex-end' },
  // Centered in the cell's top padding, at any text size.
  number: {
    position: 'absolute',
    top: NUMBER_HEIGHT / 2,
    alignSelf: 'center',
    transform: [{ translateY: '-50%' }],
  },
  circle: {
    ...layout.center,
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  selected: { backgroundColor: colors.text },
  conflict: { position: 'absolute', top: CIRCLE_MARGIN, left: '50%', marginLeft: 12 },
}));
