import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { CourtDrawing } from './CourtDrawing';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** Shows the court drawing unless it has an `icon`. `children` are its buttons. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.drawing}>
        {icon ? <IconSquare icon={icon} tone={tone} size={64} /> : <CourtDrawing />}
      </View>
      <Text role="heading" variant="headline" weight="extraBold" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  drawing: { alignItems: 'center', marginBottom: spacing.lg },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
