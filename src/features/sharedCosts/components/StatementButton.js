import { useState } from 'react';
import { useSelector } from 'react-redux';
import { IconButton, OptionSheet, useShareText } from '../../../components';
import { selectCollection } from '../../../store';
import { formatMonth } from '../../../utils/months';
import { selectFamilyCurrency, selectTournamentsById } from '../../expenses/selectors';
import { selectLedgerEntries, selectLedgerMonths } from '../selectors';
import { buildStatement } from '../statement';

/** Shares a month's statement. It asks which month unless there is only one. */
export function StatementButton({ agreement }) {
  const shareText = useShareText();
  const entries = useSelector(selectLedgerEntries);
  const months = useSelector(selectLedgerMonths).map(({ month }) => month);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const tournaments = useSelector(selectTournamentsById);
  const familyCurrency = useSelector(selectFamilyCurrency);
  const [isOpen, setIsOpen] = useState(false);

  const shareStatement = (month) =>
    shareText(buildStatement(entries, { month, agreement, players, tournaments, familyCurrency }));

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share a statement"
        onPress={() => (months.length > 1 ? setIsOpen(true) : shareStatement(months[0]))}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Share a statement"
        options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
        onSelect={shareStatement}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
