import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { SummaryCard, Text } from '../../../components';
import { formatTotals } from '../expenseLabels';
import { selectFamilyCurrency } from '../selectors';

const MAX_DISPLAY_LENGTH = 9;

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
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
        <Text variant={mainText.length > MAX_DISPLAY_LENGTH ? 'hero' : 'display'} isTabular>
          {mainText}
        </Text>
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
