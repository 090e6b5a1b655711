import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Banner, Button, Card, ListRow, Text, useConfirm } from '../../../components';
import {
  discardRejectedWrite,
  retryRejectedWrite,
  selectAccess,
  selectRejectedRecord,
} from '../../../store';
import { spacing } from '../../../theme';
import { describeRejectedWrite } from '../describeRejectedWrite';
import { formatChangeCount } from '../formatChangeCount';
import { getFormRoute, hasForm } from '../formRoutes';
import { reportStorageFailure } from '../hooks/useSaveWrites';

// The same write would get the same answer.
const FINAL_CODES = [
  'family_changed',
  'not_found',
  'validation_failed',
  'body_too_large',
  'duplicate_id',
];

export const RejectedWriteCard = memo(function RejectedWriteCard({ rejected }) {
  const { write, problem, dependents } = rejected;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const record = useSelector((state) => selectRejectedRecord(state, write.key), shallowEqual);
  const { icon, title, subtitle, notes, reason } = describeRejectedWrite(rejected);
  const isEditable = hasFullAccess && Boolean(record) && hasForm(write.collection);
  const relatedText = `${formatChangeCount(dependents.length)} made after it`;

  async function discard() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message:
        dependents.length > 0 ? `This also discards ${relatedText}.` : 'You can’t undo this.',
      confirmLabel: 'Yes, discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportStorageFailure(dispatch(discardRejectedWrite(write.key)));
    }
  }

  const renderButton = (label, variant, onPress) => (
    <Button
      isCompact
      label={label}
      aria-label={`${label}: ${title}`}
      variant={variant}
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <Card style={styles.card}>
      <ListRow icon={icon} tone="neutral" title={title} subtitle={subtitle} style={styles.row} />
      {notes ? (
        <Text selectable variant="secondary">
          {notes}
        </Text>
      ) : null}
      <Banner tone="danger" message={reason} />
      {dependents.length > 0 ? (
        <Text variant="secondary" color="textMuted">
          Also on hold: {relatedText}.
        </Text>
      ) : null}
      <View style={styles.buttons}>
        {isEditable
          ? renderButton('Edit', 'secondary', () =>
              navigation.navigate(...getFormRoute(write, record)),
            )
          : null}
        {FINAL_CODES.includes(problem.code)
          ? null
          : renderButton('Try again', 'secondary', () =>
              reportStorageFailure(dispatch(retryRejectedWrite(write.key))),
            )}
        {renderButton('Discard', 'danger', discard)}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
