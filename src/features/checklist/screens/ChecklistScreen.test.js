import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildChecklistItem,
  buildChecklistTemplate,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id });
const grips = buildChecklistItem({ tournamentId: tournament.id, label: 'Grips', sortOrder: 7 });
const hat = buildChecklistItem({ tournamentId: tournament.id, label: 'Sun hat', done: true });

const getButton = (name) => screen.getByRole('button', { name });

const renderChecklist = (records) =>
  renderScreen('Checklist', {
    params: { tournamentId: tournament.id },
    records: {
      players: [player],
      tournaments: [tournament],
      checklistItems: [grips, hat],
      ...records,
    },
  });

async function typeNewItem(user, label) {
  await user.press(getButton('Add to Equipment'));
  await user.type(screen.getByLabelText('Item'), label);
}

it('counts a checked item', async () => {
  const { user } = await renderChecklist();

  await user.press(screen.getByRole('checkbox', { name: /Grips/ }));

  expect(await screen.findByText('2 of 2 done')).toBeOnTheScreen();
});

it('adds an item after the others', async () => {
  const { user, api } = await renderChecklist();
  await typeNewItem(user, ' Towel ');

  await user.press(getButton('Add item'));

  await waitFor(() =>
    expect(api.list('checklistItems')).toContainEqual(
      expect.objectContaining({ label: 'Towel', category: 'equipment', sortOrder: 8 }),
    ),
  );
});

it.each([
  [' ', 'Enter what to remember'],
  ['grips', 'That’s already on the list'],
])('rejects the label “%s”', async (label, expectedMessage) => {
  const { user } = await renderChecklist();
  await typeNewItem(user, label);

  await user.press(getButton('Add item'));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('asks before it drops a typed label', async () => {
  const { user } = await renderChecklist();
  await typeNewItem(user, 'Towel');

  await user.press(getButton('Close'));

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('restores a deleted item with Undo', async () => {
  const { user } = await renderChecklist();
  fireEvent(screen.getByRole('checkbox', { name: /Sun hat/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('0 of 1 done');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('checkbox', { name: /Sun hat/ })).toBeChecked();
});

it('does not restore a deleted item that was added again', async () => {
  const { user } = await renderChecklist();
  fireEvent(screen.getByRole('checkbox', { name: /Sun hat/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('0 of 1 done');
  await typeNewItem(user, 'Sun hat');
  await user.press(getButton('Add item'));
  await screen.findByText('0 of 2 done');

  await user.press(getButton('Undo'));

  expect(screen.getAllByRole('checkbox', { name: /Sun hat/ })).toHaveLength(1);
});

it('keeps an item once on a double tap', async () => {
  const { api } = await renderChecklist();
  const pin = getButton('Keep Sun hat for future tournaments');

  fireEvent.press(pin);
  fireEvent.press(pin);

  await waitFor(() => expect(api.list('checklistTemplates')).toHaveLength(1));
  expect(screen.getAllByRole('button', { name: /^Remove Sun hat/ })).toHaveLength(1);
});

it('keeps a custom item for future tournaments', async () => {
  const { user, api } = await renderChecklist();

  await user.press(getButton('Keep Sun hat for future tournaments'));

  await waitFor(() =>
    expect(api.list('checklistTemplates')).toMatchObject([
      { category: 'equipment', label: 'Sun hat' },
    ]),
  );
});

it('does not offer to keep a default item', async () => {
  await renderChecklist();

  expect(screen.queryByRole('button', { name: /^Keep Grips/ })).toBeNull();
});

it('stops keeping an item that this checklist does not have', async () => {
  const checklistTemplates = [buildChecklistTemplate({ label: 'Cooler' })];
  const { user, api } = await renderChecklist({ checklistTemplates });

  await user.press(getButton('Remove Cooler from future tournaments'));

  await waitFor(() => expect(api.list('checklistTemplates')).toEqual([]));
});

it('mounts only the first rows of a long checklist', async () => {
  const checklistItems = Array.from({ length: 100 }, (_, sortOrder) =>
    buildChecklistItem({ tournamentId: tournament.id, label: `Item ${sortOrder}`, sortOrder }),
  );

  await renderChecklist({ checklistItems });

  expect(screen.getAllByRole('checkbox', { name: /^Item/ }).length).toBeLessThan(20);
});
