import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** The row that every header is laid out in. */
export function HeaderBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

/** @param {{leading?: 'back' | 'close' | 'none'}} props */
export function ScreenHeader({ title, leading = 'back', right }) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={styles.side}>
        {leading === 'none' ? null : (
          <IconButton {...LEADING_BUTTONS[leading]} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{right}</View>
    </HeaderBar>
  );
}

/** The header of a tab that has no player switcher. */
export function TitleHeader({ title, right }) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {right}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { flexDirection: 'row', gap: spacing.sm, minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
