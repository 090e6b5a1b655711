import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { SummaryCard, Text } from '../../../components';
import { formatTotals } from '../expenseLabels';
import { selectFamilyCurrency } from '../selectors';
import { HeadlineAmount } from './HeadlineAmount';

/** The first of `totals` in large type, and the other currencies below it. */
export function TotalCard({ label, totals, children }) {
  const familyCurrency = useSelector(selectFamilyCurrency);
  const mainText = formatTotals(totals.slice(0, 1), familyCurrency);
  return (
    <SummaryCard>
      <View
        accessible
        role="heading"
        aria-label={`${label}, ${formatTotals(totals, familyCurrency)}`}
      >
        <Text variant="overline">{label}</Text>
        <HeadlineAmount text={mainText} />
        {totals.length > 1 ? (
          <Text variant="headline" color="accentText" isTabular>
            {`+ ${formatTotals(totals.slice(1), familyCurrency)}`}
          </Text>
        ) : null}
      </View>
      {children}
    </SummaryCard>
  );
}
