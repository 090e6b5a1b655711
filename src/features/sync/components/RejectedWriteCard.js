import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner, Button, Card, ListRow, Stack, Text, useConfirm } from '../../../components';
import { useQueueUpdate } from '../../../hooks/useSaveWrites';
import {
  discardRejectedWrite,
  retryRejectedWrite,
  selectAccess,
  selectCollection,
  selectParentName,
  selectRejectedRecord,
} from '../../../store';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectCostAgreement } from '../../expenses/selectors';
import { describeRejectedWrite } from '../describeRejectedWrite';
import { getFormRoute, hasForm } from '../formRoute';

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
  const updateQueue = useQueueUpdate();
  const confirm = useConfirm();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const record = useSelector((state) => selectRejectedRecord(state, write.key), shallowEqual);
  const agreement = useSelector(selectCostAgreement);
  const context = {
    parentName: useSelector((state) => selectParentName(state, record)),
    timeFormat: useTimeFormat(),
    recordCurrency: record?.currency,
    players: useSelector((state) => selectCollection(state, 'players')),
    tournaments: useSelector((state) => selectCollection(state, 'tournaments')),
    // Another family has other payers.
    agreement: problem.code === 'family_changed' ? undefined : agreement,
  };
  const { icon, title, subtitle, values, reason, dependentTitles } = describeRejectedWrite(
    rejected,
    context,
  );
  const isEditable = hasFullAccess && Boolean(record) && hasForm(write.collection);
  const relatedText = `${formatCount(dependents.length, 'changes')} made after it`;

  async function discard() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message:
        dependents.length > 0 ? `This also discards ${relatedText}.` : 'You can’t undo this.',
      confirmLabel: 'Yes, discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateQueue(discardRejectedWrite(write.key));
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
      {values.length > 0 ? (
        <Stack gap="xs">
          {values.map(({ label, text }) => (
            <Text key={label} selectable variant="secondary" color="text">
              <Text variant="secondary">{`${label}: `}</Text>
              {text}
            </Text>
          ))}
        </Stack>
      ) : null}
      <Banner tone="danger" message={reason} />
      {dependents.length > 0 ? (
        <Text variant="secondary">Also on hold: {dependentTitles.join(', ')}</Text>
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
              updateQueue(retryRejectedWrite(write.key)),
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
