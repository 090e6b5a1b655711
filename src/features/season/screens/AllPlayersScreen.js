import { useSelector } from 'react-redux';
import {
  Avatar,
  ListRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  Text,
} from '../../../components';
import { selectPlayers } from '../../../store';
import { formatCount } from '../../../utils/formatCount';
import { TotalCard } from '../../expenses/components/TotalCard';
import { formatRowTotals } from '../../expenses/expenseLabels';
import { selectFamilyCurrency } from '../../expenses/selectors';
import { getBudgetStatus } from '../budgetRules';
import { CategoryChart } from '../components/CategoryChart';
import { MonthChart } from '../components/MonthChart';
import { useSeasonSummary } from '../hooks/useSeasonSummary';
import { selectBudget } from '../selectors';

function PlayerTotalRow({ player: { id, name, colorIndex }, season }) {
  const { totals, tournamentCount } = useSeasonSummary({ season, playerId: id });
  const budget = useSelector((state) => selectBudget(state, id, season));
  const familyCurrency = useSelector(selectFamilyCurrency);
  return (
    <ListRow
      accessible
      leading={<Avatar name={name} colorIndex={colorIndex} />}
      title={name}
      subtitle={
        budget ? getBudgetStatus(budget, totals).text : formatCount(tournamentCount, 'tournaments')
      }
      value={formatRowTotals(totals, familyCurrency)}
    />
  );
}

export function AllPlayersScreen({ route }) {
  const { season } = route.params;
  const players = useSelector(selectPlayers);
  const summary = useSeasonSummary({ season });

  return (
    <ScrollScreen header={<ScreenHeader title="All players" />}>
      <TotalCard label={`${season} family total`} totals={summary.totals}>
        <Text variant="secondary">
          {`${formatCount(players.length, 'players')} · ${formatCount(summary.tournamentCount, 'tournaments')}`}
        </Text>
        {summary.totals.length > 0 ? <MonthChart summary={summary} filter={{ season }} /> : null}
      </TotalCard>
      {summary.totals.length > 0 ? <CategoryChart summary={summary} filter={{ season }} /> : null}
      <Section title="By player">
        <RowGroup>
          {players.map((player) => (
            <PlayerTotalRow key={player.id} player={player} season={season} />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
