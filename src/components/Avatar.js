import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import { Text } from './Text';

export function Avatar({ name, colorIndex, size = 40 }) {
  const { playerColors } = useTheme();
  const { fill } = playerColors[colorIndex % playerColors.length];
  // Destructuring reads a code point, so a leading emoji stays whole.
  const [initial] = name.trim().toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
