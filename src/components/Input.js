import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  fonts,
  layout,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../theme';
import { Icon } from './Icon';

/** The outline that text inputs and picker buttons share. */
export function InputFrame({ hasError = false, isFocused = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
}

export function Input({ icon, trailing, hasError, frameStyle, style, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused} style={frameStyle}>
      {icon ? <Icon name={icon} color="textMuted" style={styles.icon} /> : null}
      <TextInput
        autoComplete="off"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    ...layout.row,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the outline without moving the content, as a wider border would.
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { marginLeft: spacing.md + 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 2 * sizes.input, maxHeight: 4 * sizes.input, textAlignVertical: 'top' },
}));
