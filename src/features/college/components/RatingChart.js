import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Text } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { describeTrend, getAxisLabels, getChartPoints } from '../ratingTrend';

const CHART_HEIGHT = 88;
const DOT_RADIUS = 5;
// Keeps some of the fill visible below the worst rating.
const BASE_HEIGHT = 12;

function TrendLine({ ratings, width }) {
  const { colors } = useTheme();
  const points = getChartPoints(ratings).map(({ x, y }) => [
    DOT_RADIUS + x * (width - 2 * DOT_RADIUS),
    DOT_RADIUS + y * (CHART_HEIGHT - DOT_RADIUS - BASE_HEIGHT),
  ]);
  const [firstX] = points[0];
  const [lastX, lastY] = points.at(-1);
  const line = points.join(' ');
  return (
    <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Polygon
        points={`${line} ${lastX},${CHART_HEIGHT} ${firstX},${CHART_HEIGHT}`}
        fill={colors.accentSurface}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.accentText} />
    </Svg>
  );
}

/** `ratings` are two or more of one system, oldest first. */
export function RatingChart({ ratings }) {
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={describeTrend(ratings)}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 ? <TrendLine ratings={ratings} width={width} /> : null}
      </View>
      <View style={styles.axis}>
        {getAxisLabels(ratings).map((label, index) => (
          <Text key={index} variant="caption" style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  label: { flexShrink: 1 },
});
