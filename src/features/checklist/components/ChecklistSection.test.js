import { screen } from '@testing-library/react-native';
import { buildChecklistItem, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { ChecklistSection } from './ChecklistSection';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id });
const checklistItems = ['Shoes', 'Grips'].map((label, sortOrder) =>
  buildChecklistItem({ tournamentId: tournament.id, label, sortOrder }),
);

async function checkNextItem() {
  const { user } = await renderComponent(<ChecklistSection tournament={tournament} />, {
    records: { players: [player], tournaments: [tournament], checklistItems },
  });
  await user.press(screen.getByRole('checkbox', { name: 'Up next, Shoes' }));
  await screen.findByText('1 of 2');
  return user;
}

afterEach(() => jest.restoreAllMocks());

it('shows the following item once the next one is checked', async () => {
  await checkNextItem();

  expect(screen.getByRole('checkbox', { name: 'Up next, Grips' })).toBeOnTheScreen();
});

it('unchecks the item with Undo', async () => {
  const user = await checkNextItem();

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

it('checks one item on a double tap', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const user = await checkNextItem();

  await user.press(screen.getByRole('checkbox', { name: 'Up next, Grips' }));

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
