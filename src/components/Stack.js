import { View } from 'react-native';
import { spacing } from '../theme';

/** A column of children. `gap` is a key of the theme's `spacing`. */
export function Stack({ gap, children }) {
  return <View style={{ gap: spacing[gap] }}>{children}</View>;
}
