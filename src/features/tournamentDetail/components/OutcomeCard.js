import { useSelector } from 'react-redux';
import { SummaryCard, Text } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTotals } from '../../expenses/expenseLabels';
import { useFilteredExpenses } from '../../expenses/hooks/useFilteredExpenses';
import { getFinish } from '../../matches/finish';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';

/** The finish and the cost of a tournament that is over. Renders nothing without either. */
export function OutcomeCard({ tournament }) {
  const matches = useSelector((state) => selectTournamentMatches(state, tournament.id));
  const { totals, familyCurrency } = useFilteredExpenses({ tournamentId: tournament.id });
  const [headline, ...details] = [
    { label: 'Singles', value: getFinish(matches, 'singles')?.label },
    { label: 'Doubles', value: getFinish(matches, 'doubles')?.label },
    { label: 'Cost', value: totals.length > 0 && formatTotals(totals, familyCurrency) },
  ].filter(({ value }) => value);
  if (!headline) {
    return null;
  }
  return (
    <SummaryCard accessible>
      <Text variant="overline">{headline.label}</Text>
      <Text variant="hero" color="accentText">
        {headline.value}
      </Text>
      {details.length > 0 ? (
        <Text variant="bodyStrong">
          {joinDetails(details.map(({ label, value }) => `${label}: ${value}`))}
        </Text>
      ) : null}
    </SummaryCard>
  );
}
