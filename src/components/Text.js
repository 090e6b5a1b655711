import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, typography, useTheme } from '../theme';

// Text that is already large grows less with the system's text size, as in the system's own styles.
const MAX_FONT_SCALES = { display: 1.3, hero: 1.3, title: 1.5 };

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
