import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon, Text } from '../../../components';
import { layout, sizes, spacing, useTheme } from '../../../theme';
import { formatTime, formatWeekdayDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { getDateInZone, getZoneAbbreviation } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { BOOKING_TYPES } from '../bookingText';

function listEndpoints(item) {
  return item.type === 'flight'
    ? [
        { label: item.departAirport, instant: item.departAt, timezone: item.departTimezone },
        { label: item.arriveAirport, instant: item.arriveAt, timezone: item.arriveTimezone },
      ]
    : [
        { label: 'Pick-up', instant: item.pickupAt, timezone: item.pickupTimezone },
        { label: 'Drop-off', instant: item.dropoffAt, timezone: item.dropoffTimezone },
      ];
}

// Drawn, because iOS does not render a dotted border on one side only.
function DottedLine() {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.track} strokeWidth={2} strokeDasharray="2 3" />
      </Svg>
    </View>
  );
}

function EndpointTime({ instant, timezone, color, style }) {
  const { is24Hour } = useTimeFormat();
  return (
    <Text variant="heading" color={color} isTabular style={style}>
      {formatTime(instant, { timezone, is24Hour })}
    </Text>
  );
}

function EndpointLabel({ label, instant, timezone, ...textProps }) {
  return (
    <Text variant="caption" {...textProps}>
      {joinDetails([label, getZoneAbbreviation(timezone, instant)])}
    </Text>
  );
}

export function TransportRoute({ item }) {
  const endpoints = listEndpoints(item);
  const [startDate, endDate] = endpoints.map(({ instant, timezone }) =>
    getDateInZone(instant, timezone),
  );
  const [start, end] = endpoints;
  const isFlight = item.type === 'flight';
  const color = item.isCancelled ? 'textMuted' : 'text';
  return (
    <View style={styles.route}>
      <View style={styles.times}>
        <EndpointTime {...start} color={color} />
        <DottedLine />
        <Icon
          name={BOOKING_TYPES[item.type].icon}
          size={22}
          color={item.isCancelled ? 'textMuted' : 'accentText'}
          style={isFlight ? styles.airplane : null}
        />
        <DottedLine />
        <EndpointTime {...end} color={color} style={styles.endTime} />
      </View>
      <View style={styles.labels}>
        <EndpointLabel {...start} style={styles.startLabel} />
        <EndpointLabel {...end} align="right" style={styles.endLabel} />
      </View>
      {isFlight && endDate !== startDate ? (
        <Text variant="caption" color="warning" align="right">
          {formatWeekdayDate(endDate)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { minHeight: sizes.touchTarget },
  // With large text the second time takes a line of its own.
  times: { ...layout.wrapRow, columnGap: spacing.sm },
  endTime: { marginLeft: 'auto' },
  line: { flex: 1 },
  // The glyph points up and to the right.
  airplane: { transform: [{ rotate: '45deg' }] },
  // Airport names that do not fit side by side each get the card's full width.
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  startLabel: { flexShrink: 1 },
  endLabel: { flexGrow: 1, flexShrink: 1 },
});
