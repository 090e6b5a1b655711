import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** `action` is `{ label, onPress, 'aria-label'? }`; `detail` is text such as `4 of 11`. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="accentText" isTabular style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action ? <Button variant="text" isCompact style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.wrapRow,
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});
