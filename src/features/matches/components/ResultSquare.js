import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { layout, radius, TONES, useTheme } from '../../../theme';

/** "W" or "L". Decorative: the row around it says who won. */
export function ResultSquare({ isWin }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[isWin ? 'success' : 'neutral'];
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: colors[background] }]}>
      <Text variant="bodyStrong" weight="bold" color={foreground}>
        {isWin ? 'W' : 'L'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { ...layout.center, minWidth: 36, minHeight: 36, borderRadius: radius.iconSquare },
});
