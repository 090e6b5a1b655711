import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { BallLogo } from './BallLogo';

export function CourtDrawing() {
  const { colors } = useTheme();
  const stroke = { stroke: colors.accentText, strokeLinejoin: 'round' };
  return (
    <View aria-hidden>
      <Svg width={272} height={146} viewBox="0 0 288 154">
        <Path d="M73 31H215L286 151H2Z" fill={colors.accentSurface} strokeWidth={2.5} {...stroke} />
        <Path
          d="M91 31L38 151 M197 31L250 151 M82 51H206 M55 113H233 M144 51V113"
          fill="none"
          strokeWidth={1.5}
          {...stroke}
        />
        <Rect
          x={39}
          y={59}
          width={210}
          height={22}
          fill={colors.surface}
          fillOpacity={0.85}
          strokeWidth={2}
          {...stroke}
        />
      </Svg>
      <BallLogo size={38} style={styles.ball} />
    </View>
  );
}

const styles = StyleSheet.create({ ball: { position: 'absolute', top: 0, left: 167 } });
