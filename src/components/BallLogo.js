import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';

export function BallLogo({ size = 64, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={32} fill={colors.accent} />
        <Path
          d="M10.5 9C23.5 20 23.5 44 10.5 55 M53.5 9C40.5 20 40.5 44 53.5 55"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
