import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { createThemedStyles, layout, radius, sizes, spacing } from '../../../theme';

const DIGIT_ROWS = ['01234', '56789'];

export function Keypad({ isDisabled, onDigit }) {
  const styles = useStyles();
  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => (
            <Touchable
              key={digit}
              isDisabled={isDisabled}
              onPress={() => onDigit(digit)}
              style={styles.key}
            >
              <Text variant="headline" isTabular>
                {digit}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: spacing.xs + 2 },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  key: {
    ...layout.center,
    flex: 1,
    minHeight: sizes.input,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
