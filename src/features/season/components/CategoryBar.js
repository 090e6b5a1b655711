import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { Text, Touchable, useTimedValue } from '../../../components';
import { durations, spacing, typography, useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_LABELS } from '../../expenses/expenseLabels';

const BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 116;
const CORNER_RADIUS = 8;
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;
const SHORT_LABELS = { ...CATEGORY_LABELS, entry_fee: 'Entry' };

/** `ratio` is the bar's amount over the largest one in the chart. */
export function CategoryBar({ category, cents, currency, ratio, onPress }) {
  const { colors } = useTheme();
  const hasLargeText = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const height = Math.max(Math.round(ratio * MAX_BAR_HEIGHT), MIN_BAR_HEIGHT);
  const animatedHeight = useTimedValue(height, durations.long, MIN_BAR_HEIGHT);
  const growStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  const roundedCents = Math.round(cents / 100) * 100;

  return (
    <Touchable
      aria-label={`${CATEGORY_LABELS[category]}, ${formatMoney(cents, currency)}`}
      onPress={onPress}
      style={[styles.column, hasLargeText && styles.wideColumn]}
    >
      <Text
        variant="caption"
        weight="semiBold"
        color={cents > 0 ? 'text' : 'textMuted'}
        isTabular
        style={styles.label}
      >
        {formatMoney(roundedCents, currency)}
      </Text>
      <Animated.View style={[styles.clip, growStyle]}>
        <Svg width={BAR_WIDTH} height={height}>
          <Rect
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(CORNER_RADIUS, height / 2)}
            fill={ratio === 1 ? colors.accentText : colors.chartMuted}
          />
        </Svg>
      </Animated.View>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {SHORT_LABELS[category]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: '15%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    // The tallest bar with its two labels, so that nothing moves while the bars grow.
    minHeight: MAX_BAR_HEIGHT + 2 * (typography.caption.lineHeight + spacing.xs),
  },
  wideColumn: { minWidth: '30%' },
  clip: { overflow: 'hidden' },
  // Six labels fit across a 320 pt screen at this size.
  label: { fontSize: 11 },
});
