import { screen, waitFor } from '@testing-library/react-native';
import { buildPlayer, buildReminder, buildTournament } from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';

const NEXT_YEAR = new Date().getFullYear() + 1;
const maya = buildPlayer();
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });

const renderForm = (params, records) =>
  renderScreen('ReminderForm', { params, records: { players: [maya, leo], ...records } });

const pressSave = (user) => user.press(screen.getByRole('button', { name: 'Save reminder' }));

async function fillForm(user, date = `${NEXT_YEAR}-02-05`) {
  await user.paste(screen.getByLabelText('Remind us to'), 'Restring');
  await user.press(screen.getByRole('button', { name: /^When,/ }));
  await pickDate(date);
  await pickDate('18:00');
}

const expectSaved = (api, fields) =>
  waitFor(() => expect(api.list('reminders')).toMatchObject([fields]));

it("saves the time in the phone's zone", async () => {
  const { api, user } = await renderForm();

  await fillForm(user);
  await pressSave(user);

  await expectSaved(api, { title: 'Restring', fireAt: `${NEXT_YEAR}-02-06T02:00:00.000Z` });
});

it('saves for the chosen player', async () => {
  const { api, user } = await renderForm();

  await fillForm(user);
  await user.press(screen.getByRole('radio', { name: 'Leo' }));
  await pressSave(user);

  await expectSaved(api, { playerId: leo.id });
});

it("saves for the tournament's player", async () => {
  const tournament = buildTournament({ playerId: leo.id });
  const { api, user } = await renderForm(
    { tournamentId: tournament.id },
    { tournaments: [tournament] },
  );

  await fillForm(user);
  await pressSave(user);

  await expectSaved(api, { playerId: leo.id, tournamentId: tournament.id });
});

it('sends only the changed field of an edit', async () => {
  const reminder = buildReminder({ playerId: maya.id, fireAt: `${NEXT_YEAR}-02-06T02:00:00.000Z` });
  const { api, user } = await renderForm({ reminderId: reminder.id }, { reminders: [reminder] });

  await user.paste(screen.getByLabelText('Remind us to'), 'Buy grips');
  await pressSave(user);

  await waitFor(() =>
    expect(api.requests.find(({ method }) => method === 'patch')?.data).toEqual({
      title: 'Buy grips',
    }),
  );
});

it('names both missing fields', async () => {
  const { user } = await renderForm();

  await pressSave(user);

  expect(await screen.findByText('Say what to remind you of')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date and time')).toBeOnTheScreen();
});

it('rejects a time that has passed', async () => {
  const { user } = await renderForm();

  await fillForm(user, '2020-02-05');
  await pressSave(user);

  expect(await screen.findByText('Choose a time that’s still ahead')).toBeOnTheScreen();
});
