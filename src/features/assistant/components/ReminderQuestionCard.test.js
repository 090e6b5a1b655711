import { act, screen, waitFor } from '@testing-library/react-native';
import { buildChatMessage, buildPlayer } from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';
import { generateId } from '../../../store';

const PAST = '2020-01-17T02:00:00.000Z';
const FRIDAY_6AM = '2038-01-15T14:00:00.000Z';
const FRIDAY_6PM = '2038-01-16T02:00:00.000Z';

const player = buildPlayer();
const question = { id: generateId(), title: 'Restring', choices: [PAST, FRIDAY_6AM, FRIDAY_6PM] };

const getButton = (name) => screen.getByRole('button', { name });

async function openQuestion({ laterMessages = [] } = {}) {
  const actions = [{ type: 'reminder_question', question }];
  const message = buildChatMessage({ playerId: player.id, text: 'Is that a.m. or p.m.?', actions });
  const context = await renderScreen('More', { records: { players: [player] } });
  context.api.on('get', '/v1/assistant/messages', () => ({
    messages: [...laterMessages, message],
    hasMore: false,
  }));
  await context.user.press(screen.getByRole('tab', { name: 'Assistant' }));
  await screen.findByText(message.text);
  return context;
}

async function pickTime(user, date, time) {
  await user.press(getButton('Pick a time'));
  await pickDate(date);
  await pickDate(time);
}

it('sets the reminder with one tap on a choice', async () => {
  const { api, user } = await openQuestion();

  await user.press(getButton(/6:00 PM/));

  const expected = { id: question.id, playerId: player.id, title: 'Restring', fireAt: FRIDAY_6PM };
  await waitFor(() => expect(api.list('reminders')).toMatchObject([expected]));
});

it('replaces the choices with the reminder and its Undo, offline too', async () => {
  const { services, user } = await openQuestion();
  await act(async () => services.connectivity.emit(false));

  await user.press(getButton(/6:00 AM/));

  expect(await screen.findByRole('button', { name: 'Undo reminder: Restring' })).toBeOnTheScreen();
  expect(screen.queryByText('Pick a time')).toBeNull();
});

it('sets the reminder at a picked time', async () => {
  const { api, user } = await openQuestion();

  await pickTime(user, '2038-01-15', '18:00');

  await waitFor(() => expect(api.list('reminders')).toMatchObject([{ fireAt: FRIDAY_6PM }]));
});

it('says so when the picked time has passed', async () => {
  const { user } = await openQuestion();

  await pickTime(user, '2020-01-16', '18:00');

  expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
});

it('omits a choice that has passed', async () => {
  await openQuestion();

  expect(screen.getAllByRole('button', { name: /6:00/ })).toHaveLength(2);
});

it('shows no choices once the chat has moved on', async () => {
  await openQuestion({ laterMessages: [buildChatMessage({ playerId: player.id })] });

  expect(screen.queryByText('Pick a time')).toBeNull();
});
