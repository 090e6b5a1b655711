import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { layout, sizes, spacing, useTheme } from '../../../theme';

// At the default text size: the longest category's name, and one tabular digit.
const LABEL_WIDTH = 70;
const DIGIT_WIDTH = 8;

/** `ratio` is the bar's amount over the largest one in the chart, which reads `longestAmount`. */
export function CategoryBar({ label, amount, longestAmount, ratio, ...touchableProps }) {
  const { fontScale } = useWindowDimensions();
  const { colors } = useTheme();
  const backgroundColor = ratio === 1 ? colors.accentText : colors.chartMuted;
  const amountWidth = longestAmount.length * DIGIT_WIDTH * fontScale;

  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Text variant="secondary" color="text" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor, width: `${ratio * 100}%` }]} />
      </View>
      <Text variant="label" weight="bold" align="right" isTabular style={{ minWidth: amountWidth }}>
        {amount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.wrapRow,
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: { flexGrow: 1, flexBasis: 40 },
  bar: { height: 14, minWidth: 4, borderRadius: 5 },
});
