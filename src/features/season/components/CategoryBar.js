import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { layout, sizes, spacing, useTheme } from '../../../theme';

/** An invisible copy of the column's `longestText` gives every row's cell the same width. */
function Cell({ text, longestText, ...textProps }) {
  return (
    <View>
      <Text variant="secondary" color="text" {...textProps}>
        {text}
      </Text>
      <Text variant="secondary" color="text" aria-hidden style={styles.spacer} {...textProps}>
        {longestText}
      </Text>
    </View>
  );
}

/** `ratio` is the bar's amount over the largest one in the chart. */
export function CategoryBar({
  label,
  longestLabel,
  amount,
  longestAmount,
  ratio,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const backgroundColor = ratio === 1 ? colors.accentText : colors.chartMuted;

  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Cell text={label} longestText={longestLabel} />
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor, width: `${ratio * 100}%` }]} />
      </View>
      <Cell text={amount} longestText={longestAmount} weight="bold" align="right" isTabular />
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
  spacer: { height: 0, opacity: 0, overflow: 'hidden' },
  track: { flexGrow: 1, flexBasis: 40 },
  bar: { height: 14, minWidth: 4, borderRadius: 5 },
});
