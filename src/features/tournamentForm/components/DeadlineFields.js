import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Card, Pill, PillRow, TimezoneField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { spacing } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { selectTournaments } from '../../tournaments/selectors';
import { setFormValues } from '../draftValues';
import { listDeadlineTimes } from '../history';
import { useReminderHint } from '../hooks/useReminderHint';
import { hasTime, toDeadlineFields } from '../tournamentForm';
import { DeadlineField } from './DeadlineField';

export function DeadlineFields({ form, id }) {
  const [entryDeadline, withdrawalDeadline, timezone, status, startDate, circuit] = useWatch({
    name: ['entryDeadline', 'withdrawalDeadline', 'timezone', 'status', 'startDate', 'circuit'],
  });
  useRevalidation(form, { name: 'entryDeadline', dependency: timezone });
  useRevalidation(form, { name: 'withdrawalDeadline', dependency: timezone });
  const today = useToday(timezone);
  const tournaments = useSelector(selectTournaments);
  const offers = useMemo(() => listDeadlineTimes(tournaments, circuit), [tournaments, circuit]);
  const entryDate = entryDeadline?.split('T')[0];
  const hint = useReminderHint({
    id,
    status,
    ...toDeadlineFields({ entryDeadline, withdrawalDeadline, timezone }),
  });

  // The deadlines share one zone, so a time in another zone would move the other deadline.
  const listOffers = (otherDeadline) =>
    hasTime(otherDeadline) ? offers.filter((offer) => offer.timezone === timezone) : offers;

  return (
    <Card style={styles.card}>
      <TimezoneField name="timezone" date={entryDate} />
      <DeadlineField
        form={form}
        name="entryDeadline"
        label="Entry closes"
        timezone={timezone}
        offers={listOffers(withdrawalDeadline)}
        initialDate={startDate ?? today}
      />
      <DeadlineField
        form={form}
        name="withdrawalDeadline"
        label="Withdrawal closes"
        timezone={timezone}
        offers={listOffers(entryDeadline)}
        initialDate={entryDate ?? startDate ?? today}
      >
        {hasTime(entryDeadline) && entryDeadline !== withdrawalDeadline ? (
          <PillRow>
            <Pill
              label="Same as entry"
              icon="content-copy"
              onPress={() => setFormValues(form, { withdrawalDeadline: entryDeadline })}
            />
          </PillRow>
        ) : null}
      </DeadlineField>
      {hint ? <Banner tone="accent" message={hint} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md + 2 } });
