import { useState } from 'react';
import { Banner, Button, PillGroup, Sheet } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatDate } from '../../../utils/dates';
import { describeTournamentError } from '../tournamentForm';
import { RangeCalendar } from './RangeCalendar';

const ORDER_ERROR = describeTournamentError({ field: 'endDate', code: 'before_start' });

const formatBound = (label, date) => (date ? `${label} ${formatDate(date)}` : label);

/** One tap picks the first day. The next picks the last day and closes the sheet. */
export function DateRangeSheet({ range, onChange, onClose }) {
  const { startDate, endDate } = range;
  const today = useToday();
  // A start alone, as from a calendar day, most likely needs its last day.
  const [bound, setBound] = useState(startDate && !(endDate > startDate) ? 'end' : 'start');
  const isReversed = Boolean(startDate && endDate) && endDate < startDate;

  function selectStart(date) {
    onChange({ startDate: date, endDate: endDate > date && !isReversed ? endDate : date });
    setBound('end');
  }

  function selectEnd(date) {
    onChange({ startDate: startDate ?? date, endDate: date });
    if (!startDate || date >= startDate) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={bound === 'start' ? 'Choose the first day' : 'Choose the last day'}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      {isReversed ? (
        <Banner
          tone="danger"
          message={ORDER_ERROR.message}
          action={{
            label: formatBound('Start on', endDate),
            onPress: () => selectStart(endDate),
          }}
        />
      ) : null}
      <PillGroup
        label="Day to choose"
        options={[
          { value: 'start', label: formatBound('Starts', startDate) },
          { value: 'end', label: formatBound('Ends', endDate) },
        ]}
        value={bound}
        onChange={setBound}
      />
      <RangeCalendar
        range={range}
        today={today}
        onSelect={bound === 'start' ? selectStart : selectEnd}
      />
    </Sheet>
  );
}
