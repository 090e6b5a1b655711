import { StyleSheet, View } from 'react-native';
import { layout, radius, TONES, useTheme } from '../theme';
import { Icon } from './Icon';

export function IconSquare({ icon, tone = 'accent', size = 36 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.square, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { ...layout.center, borderRadius: radius.iconSquare },
});
