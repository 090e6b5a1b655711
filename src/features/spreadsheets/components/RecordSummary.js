import { useSelector } from 'react-redux';
import { sumByCurrency } from '../../../../server/src/domain/season';
import { SummaryCard, Text } from '../../../components';
import { formatCount } from '../../../utils/formatCount';
import { formatTotals } from '../../expenses/expenseLabels';
import { selectFamilyCurrency } from '../../expenses/selectors';

/** The number of `records` and the totals of the expenses or `entryFees`. */
export function RecordSummary({ label, collection, records, entryFees = [] }) {
  const familyCurrency = useSelector(selectFamilyCurrency);
  const totals = sumByCurrency(collection === 'expenses' ? records : entryFees, familyCurrency);
  return (
    <SummaryCard>
      <Text variant="overline">{label}</Text>
      <Text variant="title">{formatCount(records.length, collection)}</Text>
      {totals.length > 0 ? (
        <Text variant="subheading" color="accentText" isTabular>
          {formatTotals(totals, familyCurrency)}
          {entryFees.length > 0 ? ' in entry fees' : null}
        </Text>
      ) : null}
    </SummaryCard>
  );
}
