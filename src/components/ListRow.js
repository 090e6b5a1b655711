import { PixelRatio, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXTS_WIDTH = 110;
const TITLE_LETTER_WIDTH = 9;
// The row's padding, and a leading icon or avatar with its gap.
const LEADING_WIDTH = 72;
const WORD_BOUNDARY = /[\s-]/;

/** An estimate, because React Native's layout has no `min-content`. */
function getLongestWordWidth(title) {
  const wordLengths = String(title)
    .split(WORD_BOUNDARY)
    .map((word) => word.length);
  return Math.max(...wordLengths) * TITLE_LETTER_WIDTH * PixelRatio.getFontScale();
}

/**
 * `trailing` is display-only content inside the row. `action` is a second control, rendered beside
 * the row because screen readers cannot reach a control that is nested in another. Either moves
 * below the title when a word of the title would otherwise break.
 */
export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  icon,
  tone,
  leading = icon ? <IconSquare icon={icon} tone={tone} /> : null,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing && !action,
  children,
  textsStyle,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const wordWidth = value || trailing || action ? getLongestWordWidth(title) : 0;
  const hasLongWord = wordWidth > MIN_TEXTS_WIDTH;
  const texts = (
    <View style={[styles.texts, hasLongWord && { flexBasis: wordWidth }, textsStyle]}>
      <Text variant="bodyStrong" color={titleColor}>
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      {children}
    </View>
  );
  const main = (
    <Container
      onPress={onPress}
      style={[
        styles.main,
        action && styles.mainBeforeAction,
        action && hasLongWord && { flexBasis: LEADING_WIDTH + wordWidth },
        style,
      ]}
      {...containerProps}
    >
      {leading}
      {value || trailing ? (
        <View style={styles.columns}>
          {texts}
          {value ? (
            <Text variant="bodyStrong" weight="bold" isTabular>
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
      ) : (
        texts
      )}
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : null}
    </Container>
  );
  if (!action) {
    return main;
  }
  return (
    <View style={styles.row}>
      {main}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrapRow, justifyContent: 'flex-end' },
  main: {
    ...layout.row,
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  mainBeforeAction: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingRight: spacing.xs },
  // A wide value wraps below the title when the title would get less than its `flexBasis`.
  columns: { ...layout.wrapRow, flex: 1, columnGap: spacing.md, rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXTS_WIDTH, minWidth: 0 },
  action: { ...layout.row, paddingRight: spacing.md },
});
