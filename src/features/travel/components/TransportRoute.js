import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon, Text } from '../../../components';
import { sizes, spacing, useTheme } from '../../../theme';
import { formatTime, formatWeekdayDate } from '../../../utils/dates';
import { getDateInZone, getZoneAbbreviation } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { joinDetails } from '../../tournaments/tournamentLabels';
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

function Endpoint({ label, instant, timezone, hasDate = false, color, align }) {
  const { is24Hour } = useTimeFormat();
  return (
    <View style={styles.endpoint}>
      <Text variant="heading" color={color} align={align} isTabular>
        {formatTime(instant, { timezone, is24Hour })}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {joinDetails([label, getZoneAbbreviation(timezone, instant)])}
      </Text>
      {hasDate ? (
        <Text variant="caption" color="warning" align={align}>
          {formatWeekdayDate(getDateInZone(instant, timezone))}
        </Text>
      ) : null}
    </View>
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
      <Endpoint {...start} color={color} />
      <View style={styles.path}>
        <DottedLine />
        <Icon
          name={BOOKING_TYPES[item.type].icon}
          size={22}
          color={item.isCancelled ? 'textMuted' : 'accentText'}
          style={isFlight ? styles.airplane : null}
        />
        <DottedLine />
      </View>
      <Endpoint
        {...end}
        hasDate={isFlight ? endDate !== startDate : null}
        color={color}
        align="right"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', gap: spacing.sm, minHeight: sizes.touchTarget },
  endpoint: { flexShrink: 1, maxWidth: '44%' },
  path: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: spacing.xxxl,
    height: sizes.touchTarget,
  },
  line: { flex: 1 },
  // The glyph points up and to the right.
  airplane: { transform: [{ rotate: '45deg' }] },
});
