import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Icon, Touchable } from '../../../components';
import { createThemedStyles, layout, PLAYER_PALETTE, radius, sizes, spacing } from '../../../theme';

export function ColorField() {
  const styles = useStyles();
  const { field } = useController({ name: 'colorIndex' });
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.row}>
        {PLAYER_PALETTE.map(({ name, fill }, index) => {
          const isSelected = index === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(index)}
              style={[styles.target, isSelected && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: fill }]}>
                {isSelected ? <Icon name="check" color="onAccent" /> : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.text },
  swatch: { ...layout.center, flex: 1, borderRadius: radius.full },
}));
