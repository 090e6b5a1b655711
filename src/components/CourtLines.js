import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

// A doubles court in feet, centered on the origin: outline, sidelines, service lines, net.
const COURT_PATH =
  'M-18 -39H18V39H-18Z M-13.5 -39V39 M13.5 -39V39 M-13.5 -21H13.5 M-13.5 21H13.5 M0 -21V21 M-18 0H18';

/** A tilted court in a square of `size`, positioned absolutely by `style`. */
export function CourtLines({ size, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width={size} height={size} viewBox="-44 -44 88 88">
        <Path
          d={COURT_PATH}
          transform="rotate(28)"
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.28}
          strokeWidth={0.45}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', pointerEvents: 'none' } });
