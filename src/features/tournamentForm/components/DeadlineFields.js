import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner, Card, DateTimeField, Pill, PillRow, TimezoneField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { spacing } from '../../../theme';
import { useReminderHint } from '../hooks/useReminderHint';
import { toDeadlineFields } from '../tournamentForm';

export function DeadlineFields({ form, id }) {
  const { control } = form;
  const [entryDeadline, withdrawalDeadline, timezone, status, endDate] = useWatch({
    control,
    name: ['entryDeadline', 'withdrawalDeadline', 'timezone', 'status', 'endDate'],
  });
  useRevalidation(form, { name: 'withdrawalDeadline', dependency: `${endDate} ${timezone}` });
  const entryDate = entryDeadline?.split('T')[0];
  const hint = useReminderHint({
    id,
    status,
    ...toDeadlineFields({ entryDeadline, withdrawalDeadline, timezone }),
  });

  const copyEntryDeadline = () =>
    form.setValue('withdrawalDeadline', entryDeadline, { shouldDirty: true, shouldValidate: true });

  return (
    <Card style={styles.card}>
      <DateTimeField
        control={control}
        name="entryDeadline"
        label="Entry deadline"
        timezone={timezone}
      />
      <DateTimeField
        control={control}
        name="withdrawalDeadline"
        label="Withdrawal deadline"
        timezone={timezone}
        initialDate={entryDate}
      />
      {entryDeadline && entryDeadline !== withdrawalDeadline ? (
        <PillRow style={styles.shortcuts}>
          <Pill label="Same as entry" icon="content-copy" onPress={copyEntryDeadline} />
        </PillRow>
      ) : null}
      <TimezoneField control={control} name="timezone" date={entryDate} />
      {hint ? <Banner tone="accent" message={hint} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  shortcuts: { marginVertical: -spacing.xs },
});
