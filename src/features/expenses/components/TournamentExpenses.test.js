import { screen } from '@testing-library/react-native';
import { buildExpense, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id });

function renderDetail(fieldsList) {
  const expenses = fieldsList.map((fields) =>
    buildExpense({ playerId: player.id, tournamentId: tournament.id, ...fields }),
  );
  return renderScreen('TournamentDetail', {
    params: { tournamentId: tournament.id },
    records: { players: [player], tournaments: [tournament], expenses },
  });
}

it("totals the tournament's own expenses, net of refunds", async () => {
  await renderDetail([
    { amountCents: 5000 },
    { amountCents: 4000, refundCents: 1000 },
    { amountCents: 2000, tournamentId: null },
  ]);

  expect(screen.getByText('$80')).toBeOnTheScreen();
});

it('says how much of an expense was refunded', async () => {
  await renderDetail([{ amountCents: 4000, refundCents: 1000 }]);

  expect(screen.getByText('$10 of $40 refunded')).toBeOnTheScreen();
});

it('opens the whole list when it is long', async () => {
  const { user } = await renderDetail(Array(6).fill({ note: 'Lunch' }));

  await user.press(screen.getByRole('button', { name: /See all 6 expenses/ }));

  expect(screen.getAllByRole('button', { name: /Lunch/ })).toHaveLength(6);
});
