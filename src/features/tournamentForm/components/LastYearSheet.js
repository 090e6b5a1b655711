import { useSelector } from 'react-redux';
import { formatLevel } from '../../../../server/src/domain/circuits.js';
import { OptionSheet, Sheet, Text } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { selectTournaments } from '../../tournaments/selectors';
import { listNextEditions } from '../history';

const TITLE = 'From last year';

const describeDraft = (draft) =>
  joinDetails([formatDateRange(draft.startDate, draft.endDate), formatLevel(draft), draft.city]);

export function LastYearSheet({ playerId, onDraft, onClose }) {
  const today = useToday();
  const editions = listNextEditions(useSelector(selectTournaments), { playerId, today });

  if (editions.length === 0) {
    return (
      <Sheet isOpen title={TITLE} onClose={onClose}>
        <Text color="textMuted">
          Nothing to repeat yet. Once a tournament is over, it’s offered here for next year, with
          its venue and level.
        </Text>
      </Sheet>
    );
  }

  return (
    <OptionSheet
      isOpen
      title={TITLE}
      options={editions.map(({ id, draft }) => ({
        value: id,
        label: draft.name,
        description: describeDraft(draft),
      }))}
      onSelect={(selectedId) => onDraft(editions.find(({ id }) => id === selectedId).draft)}
      onClose={onClose}
    />
  );
}
