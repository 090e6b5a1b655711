import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { sizes, spacing } from '../../../theme';

/** Checks `item`. The following item takes its position at once, so a toast offers Undo. */
export function NextItemCheckbox({ item: { id, label } }) {
  const saveWrites = useSaveWrites();
  const buildWrites = (done) => [buildUpdate('checklistItems', id, { done })];
  const onUndo = () => saveWrites(buildWrites(false));
  const checkItem = useDoubleTapGuard(() =>
    saveWrites(buildWrites(true), { toast: `${label} checked`, onUndo }),
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={`Up next, ${label}`}
      aria-checked={false}
      onPress={checkItem}
      style={styles.target}
    >
      <Icon name="circle-outline" size={28} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
