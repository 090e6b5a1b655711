import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { PLAYER_PALETTE, spacing } from '../../../theme';
import { getInitial } from '../../../utils/getInitial';

const toWidth = (columnCount) => `${(100 * columnCount) / 7}%`;

/** @param {{bars: import('../weekBars').Bar[]}} props */
export function BarLane({ bars, players }) {
  return (
    <View aria-hidden style={styles.lane}>
      {bars.map(({ tournament, firstColumn, lastColumn }, index) => {
        const { name, colorIndex } = players[tournament.playerId];
        const previousColumn = bars[index - 1]?.lastColumn ?? -1;
        const position = {
          marginLeft: toWidth(firstColumn - previousColumn - 1),
          width: toWidth(lastColumn - firstColumn + 1),
        };
        const backgroundColor = PLAYER_PALETTE[colorIndex % PLAYER_PALETTE.length].fill;
        return (
          <View key={index} style={[styles.slot, position]}>
            <Text
              variant="caption"
              weight="semiBold"
              color="onAccent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.bar, { backgroundColor }]}
            >
              {`${getInitial(name)} ${tournament.name}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', paddingBottom: 2, pointerEvents: 'none' },
  slot: { paddingHorizontal: 1 },
  bar: { overflow: 'hidden', paddingLeft: spacing.xs, borderRadius: 5 },
});
