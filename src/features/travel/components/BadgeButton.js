import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';

/** A badge inside a full-size touch target. */
export function BadgeButton({ label, icon, tone, ...touchableProps }) {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
});
