import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, Icon, Text, Touchable } from '../../../components';
import { sizes, spacing, useTheme } from '../../../theme';
import { formatTime, formatWeekdayDate } from '../../../utils/dates';
import { getDateInZone, getZoneAbbreviation } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { joinDetails } from '../../tournaments/tournamentLabels';
import { formatBookingDates, formatBookingTimes, getBookingTitle } from '../bookingText';
import { BookingStatus } from './BookingStatus';
import { ConfirmationButton } from './ConfirmationButton';

// Drawn, because iOS does not render a dotted border on one side only.
function DottedLine() {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.track}
          strokeWidth={2}
          strokeDasharray="2 3"
        />
      </Svg>
    </View>
  );
}

function FlightEnd({ instant, timezone, airport, date, color, align }) {
  const { is24Hour } = useTimeFormat();
  return (
    <View style={styles.end}>
      <Text variant="heading" color={color} align={align} isTabular>
        {formatTime(instant, { timezone, is24Hour })}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {joinDetails([airport, getZoneAbbreviation(timezone, instant)])}
      </Text>
      {date ? (
        <Text variant="caption" color="warning" align={align}>
          {formatWeekdayDate(date)}
        </Text>
      ) : null}
    </View>
  );
}

export function FlightCard({ item, onPress }) {
  const { is24Hour } = useTimeFormat();
  const { departAt, departTimezone, arriveAt, arriveTimezone, isCancelled } = item;
  const arriveDate = getDateInZone(arriveAt, arriveTimezone);
  const isSameDay = arriveDate === getDateInZone(departAt, departTimezone);
  const color = isCancelled ? 'textMuted' : 'text';
  const title = getBookingTitle(item);
  const spokenParts = [title, isCancelled && 'cancelled', ...formatBookingTimes(item, is24Hour)];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="secondary" color="textMuted" style={styles.title}>
          {joinDetails([formatBookingDates(item), title])}
        </Text>
        <ConfirmationButton confirmation={item.confirmation} />
      </View>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.route}>
          <FlightEnd
            instant={departAt}
            timezone={departTimezone}
            airport={item.departAirport}
            color={color}
          />
          <View style={styles.path}>
            <DottedLine />
            <Icon
              name="airplane"
              size={22}
              color={isCancelled ? 'textMuted' : 'accentText'}
              style={styles.airplane}
            />
            <DottedLine />
          </View>
          <FlightEnd
            instant={arriveAt}
            timezone={arriveTimezone}
            airport={item.arriveAirport}
            date={isSameDay ? null : arriveDate}
            color={color}
            align="right"
          />
        </View>
        <BookingStatus item={item} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  route: { flexDirection: 'row', gap: spacing.sm },
  end: { flexShrink: 1, maxWidth: '42%' },
  path: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    height: 40,
  },
  line: { flex: 1 },
  // The glyph points up and to the right.
  airplane: { transform: [{ rotate: '45deg' }] },
});
