import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { createThemedStyles, radius } from '../../../theme';
import { getDateParts } from '../../../utils/dates';
import { describeDay } from '../dayLabels';
import { DayMarks } from './DayMarks';

const CIRCLE_SIZE = 34;
// Seven columns have to fit the screen at any text size.
const MAX_FONT_SCALE = 1.5;

function getNumberStyle({ isSelected, isInMonth }) {
  if (isSelected) {
    return { color: 'onAccent', weight: 'bold' };
  }
  return isInMonth
    ? { color: 'text', weight: 'semiBold' }
    : { color: 'textMuted', weight: 'regular' };
}

export function DayCell({ day, players, isInMonth, isToday, isSelected, hasConflict, onSelect }) {
  const styles = useStyles();
  const hasMarks = day.lanes.some(Boolean) || day.deadlines.length > 0;
  return (
    <Touchable
      aria-label={describeDay(day, { players, isToday, hasConflict })}
      accessibilityState={{ selected: isSelected }}
      style={styles.cell}
      onPress={() => onSelect(day.date)}
    >
      <View style={[styles.circle, isSelected && styles.selected, isToday && styles.today]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...getNumberStyle({ isSelected, isInMonth })}>
          {getDateParts(day.date).day}
        </Text>
      </View>
      {hasMarks ? <DayMarks day={day} players={players} /> : null}
      {hasConflict ? (
        <View style={styles.conflict}>
          <Icon name="alert" size={12} color="warning" />
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, paddingTop: 2 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: CIRCLE_SIZE,
    minHeight: CIRCLE_SIZE,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  today: { borderColor: colors.text },
  conflict: { position: 'absolute', top: 0, left: '50%', marginLeft: 10 },
}));
