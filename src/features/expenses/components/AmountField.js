import { useImperativeHandle, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { findCurrencyLabel, parseAmount } from '../../../../server/src/domain/money.js';
import { FieldError, Text } from '../../../components';
import { layout, spacing, typography, useTheme } from '../../../theme';
import { formatMoney, getCurrencySymbol } from '../../../utils/money';
import { findAmountError } from '../amountRules';

const PLACEHOLDER = '0';
const MAX_TEXT_LENGTH = 16;
const MAX_FONT_SCALE = 1.3;
// Room for a digit that the native input shows before the width is measured again.
const INPUT_EXTRA_WIDTH = 48;

function chooseVariant(characterCount) {
  if (characterCount <= 8) {
    return 'display';
  }
  return characterCount <= 10 ? 'hero' : 'title';
}

/** The large, focused input of a form that has the values `amount` and `currency`. */
export function AmountField({ label, autoFocus = true }) {
  const { colors, isDark } = useTheme();
  const { field, fieldState } = useController({ name: 'amount' });
  const currency = useWatch({ name: 'currency' });
  const [isFocused, setIsFocused] = useState(autoFocus);
  // Separators are only drawn, never put in the input: deleting a digit of 12,000 would give 12,00.
  const isFormatted = !isFocused && !findAmountError(field.value, currency);
  const text = isFormatted ? formatMoney(parseAmount(field.value).cents, currency) : field.value;
  // A formatted or pasted amount has its own symbol.
  const symbol = isFormatted || findCurrencyLabel(text) ? '' : getCurrencySymbol(currency);
  const variant = chooseVariant(symbol.length + text.length);
  const color = fieldState.invalid ? 'danger' : 'text';
  const textProps = { variant, maxFontSizeMultiplier: MAX_FONT_SCALE, 'aria-hidden': true };
  // iOS shifts the text of an input that has a line height.
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  const inputRef = useRef(null);
  useImperativeHandle(field.ref, () => inputRef.current);
  const inputColor = isFormatted ? 'transparent' : colors[color];

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.row}
      >
        <Text color={color} {...textProps}>
          {symbol}
        </Text>
        <View style={styles.inputSlot}>
          {/* This copy sizes the input, so that symbol and amount are centered together. */}
          <Text
            numberOfLines={1}
            color={color}
            style={isFormatted ? null : styles.invisible}
            {...textProps}
          >
            {text || PLACEHOLDER}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            autoFocus={autoFocus}
            inputMode="decimal"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accentText}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, { fontFamily, fontSize, letterSpacing, color: inputColor }]}
          />
        </View>
      </Pressable>
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} style={styles.error} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: typography.display.lineHeight + spacing.xs,
    overflow: 'hidden',
  },
  inputSlot: {
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: INPUT_EXTRA_WIDTH,
    marginRight: -INPUT_EXTRA_WIDTH,
  },
  error: { justifyContent: 'center' },
  invisible: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
