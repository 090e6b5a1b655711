import { screen, waitFor } from '@testing-library/react-native';
import { buildPlayer } from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderApp, renderScreen } from '../../../../dev/jest/render';
import { selectActivePlayer, selectPlayers } from '../../../store';

const maya = buildPlayer({ allergies: ['peanut', 'kiwi'] });
const leo = buildPlayer({ name: 'Leo', colorIndex: 1 });

const getButton = (name) => screen.getByRole('button', { name });

const renderNewForm = () => renderScreen('PlayerForm', { records: { players: [maya] } });

const renderEditForm = (players = [maya, leo]) =>
  renderScreen('PlayerForm', { params: { playerId: maya.id }, records: { players } });

async function fillRequiredFields(user, birthDate = '2016-05-02') {
  await user.paste(screen.getByLabelText('Name'), ' Ava ');
  await user.press(getButton(/^Date of birth,/));
  await pickDate(birthDate);
}

async function findRequestBody(api, method) {
  const findRequest = () => api.requests.find((request) => request.method === method);
  await waitFor(() => expect(findRequest()).toBeDefined());
  return findRequest().data;
}

test('opens the tabs once the first player is saved', async () => {
  const { user } = await renderApp();

  await fillRequiredFields(user);
  await user.press(getButton('Save player'));

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('sends the entered profile', async () => {
  const { user, api } = await renderNewForm();

  await fillRequiredFields(user);
  await user.press(screen.getByRole('radio', { name: 'Serve and volley' }));
  await user.press(screen.getByRole('radio', { name: 'Left' }));
  await user.press(screen.getByRole('checkbox', { name: 'Sesame' }));
  await user.press(screen.getByRole('radio', { name: 'Mint' }));
  await user.press(getButton('Save player'));

  expect(await findRequestBody(api, 'post')).toMatchObject({
    name: 'Ava',
    birthDate: '2016-05-02',
    playStyle: 'serve_and_volley',
    hand: 'left',
    allergies: ['sesame'],
    colorIndex: 3,
  });
});

test('makes a new player the active one', async () => {
  const { user, store } = await renderNewForm();

  await fillRequiredFields(user);
  await user.press(getButton('Save player'));

  await waitFor(() => expect(selectActivePlayer(store.getState()).name).toBe('Ava'));
});

test('preselects a color that no sibling has', async () => {
  await renderNewForm();

  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('shows an error on each missing field', async () => {
  const { user } = await renderNewForm();

  await user.press(getButton('Save player'));

  expect(await screen.findByText('Enter the player’s name')).toBeOnTheScreen();
  expect(screen.getByText('Add the date of birth')).toBeOnTheScreen();
});

test('rejects a birth date in the future', async () => {
  const { user } = await renderNewForm();

  await fillRequiredFields(user, `${new Date().getFullYear() + 2}-01-01`);
  await user.press(getButton('Save player'));

  expect(await screen.findByText('Date of birth can’t be in the future')).toBeOnTheScreen();
});

test('patches allergies as additions and removals', async () => {
  const { user, api } = await renderEditForm();

  await user.press(getButton('Remove kiwi'));
  await user.paste(screen.getByLabelText('Another allergy'), 'mango');
  await user.press(getButton('Add allergy'));
  await user.press(getButton('Save player'));

  expect(await findRequestBody(api, 'patch')).toEqual({
    addAllergies: ['mango'],
    removeAllergies: ['kiwi'],
  });
});

test('saves an allergy that was typed but not added', async () => {
  const { user, api } = await renderEditForm();

  await user.paste(screen.getByLabelText('Another allergy'), 'mango');
  await user.press(getButton('Save player'));

  expect((await findRequestBody(api, 'patch')).addAllergies).toEqual(['mango']);
});

test('deletes the player after confirmation', async () => {
  const { user, api } = await renderEditForm();

  await user.press(getButton('Delete player'));
  await user.press(getButton('Delete'));

  await waitFor(() => expect(api.list('players')).toEqual([leo]));
});

test('keeps the player when the deletion is cancelled', async () => {
  const { user, store } = await renderEditForm();

  await user.press(getButton('Delete player'));
  await user.press(getButton('Cancel'));

  expect(selectPlayers(store.getState())).toHaveLength(2);
});

test('asks for a first player again after the only one is deleted', async () => {
  const { user } = await renderEditForm([maya]);

  await user.press(getButton('Delete player'));
  await user.press(getButton('Delete'));

  expect(await screen.findByText('Who’s playing?')).toBeOnTheScreen();
});
