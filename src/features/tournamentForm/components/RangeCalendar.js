import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, layout, radius, sizes, spacing } from '../../../theme';
import { getDateParts } from '../../../utils/dates';
import { addMonths, formatMonth, getMonth } from '../../../utils/months';
import { formatDayInFull, listWeekdayNames, listWeeks } from '../../calendar/months';

// Seven columns leave no room for larger digits.
const MAX_DAY_FONT_SCALE = 1.4;

function RangeDay({ date, range: { startDate, endDate }, isToday, isInMonth, onSelect }) {
  const styles = useStyles();
  const isBound = date === startDate || date === endDate;
  const isInRange = startDate <= date && date <= endDate;
  const textColor = isInMonth ? 'text' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDayInFull(date)}
      aria-checked={isBound || isInRange}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isInRange && styles.inRange,
        date === startDate && styles.rangeStart,
        date === endDate && styles.rangeEnd,
      ]}
    >
      {isBound || isToday ? (
        <View style={[styles.mark, isBound ? styles.bound : styles.today]} />
      ) : null}
      <Text
        isTabular
        weight={isInMonth ? 'semiBold' : 'regular'}
        color={isBound ? 'onAccent' : textColor}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {getDateParts(date).day}
      </Text>
    </Touchable>
  );
}

/**
 * A month of days with `range` marked. It opens on the range's month, or else on today's.
 *
 * @param {{range: {startDate: ?string, endDate: ?string}, today: string,
 *   onSelect: (date: string) => void}} props
 */
export function RangeCalendar({ range, today, onSelect }) {
  const styles = useStyles();
  const firstWeekday = useServices().locale.getFirstWeekday();
  const [month, setMonth] = useState(getMonth(range.startDate ?? today));
  const stepMonth = (monthCount) => setMonth(addMonths(month, monthCount));
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.fill}>
          {formatMonth(month)}
        </Text>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => stepMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => stepMonth(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {listWeekdayNames(firstWeekday).map((name) => (
          <Text key={name} variant="caption" align="center" style={styles.fill}>
            {name[0]}
          </Text>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <RangeDay
              key={date}
              date={date}
              range={range}
              isToday={date === today}
              isInMonth={getMonth(date) === month}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { ...layout.row, gap: spacing.sm, marginBottom: spacing.sm },
  // Reaches into the sheet's padding, so that a day is a full touch target on the narrowest phone.
  week: { flexDirection: 'row', marginHorizontal: -spacing.md, marginTop: 2 },
  cell: { ...layout.center, flex: 1, height: sizes.touchTarget },
  inRange: { backgroundColor: colors.accentSurface },
  rangeStart: { borderTopLeftRadius: radius.input, borderBottomLeftRadius: radius.input },
  rangeEnd: { borderTopRightRadius: radius.input, borderBottomRightRadius: radius.input },
  mark: { position: 'absolute', inset: 0, borderRadius: radius.input },
  today: { borderWidth: 1, borderColor: colors.textMuted },
  bound: { backgroundColor: colors.accent },
}));
