import { StyleSheet, View } from 'react-native';
import { layout, PLAYER_PALETTE, radius } from '../theme';
import { getInitial } from '../utils/getInitial';
import { Text } from './Text';

export function Avatar({ name, colorIndex, size = 40 }) {
  const { fill } = PLAYER_PALETTE[colorIndex % PLAYER_PALETTE.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { ...layout.center, borderRadius: radius.full },
});
