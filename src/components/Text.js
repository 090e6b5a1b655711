import { Text as NativeText, StyleSheet } from 'react-native';
import { createThemedStyles, fonts, typography } from '../theme';

// Text that is already large grows less with the system's text size, as in the system's own styles.
const MAX_FONT_SCALES = { display: 1.3, hero: 1.3, title: 1.5 };
const DEFAULT_COLORS = { secondary: 'textMuted', caption: 'textMuted', overline: 'textMuted' };

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
        colorStyles[color],
        alignStyles[align],
        weightStyles[weight],
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const buildStyles = (property, tokens) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, { [property]: value }]));

const useColorStyles = createThemedStyles(({ colors }) => buildStyles('color', colors));
const weightStyles = StyleSheet.create(buildStyles('fontFamily', fonts));
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
