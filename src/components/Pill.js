import { View } from 'react-native';
import { createThemedStyles, layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{role?: 'button' | 'radio' | 'checkbox'}} props */
export function Pill({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textMuted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text
          variant="label"
          weight={isSelected ? 'bold' : 'medium'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={16} color={color} /> : null}
      </View>
    </Touchable>
  );
}

export function PillRow({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...viewProps} />;
}

/** A single choice among `options`, each `{ value, label, icon? }`. */
export function PillGroup({ label, options, value, onChange, style }) {
  return (
    <PillRow role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3 },
  pill: {
    ...layout.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
}));
