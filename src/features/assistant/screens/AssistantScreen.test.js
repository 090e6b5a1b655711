import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildChatMessage,
  buildPlayer,
  buildReminder,
  buildTournament,
} from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../../dev/jest/render';
import { setActivePlayerId } from '../../../store';

const URL = '/v1/assistant/messages';
const player = buildPlayer();
const draft = {
  name: 'Valley Spring Open',
  startDate: '2027-04-10',
  endDate: '2027-04-12',
  sourceUrl: 'https://playtennis.usta.com/valley',
};

const buildReply = (fields) => buildChatMessage({ playerId: player.id, ...fields });
const buildPage = (messages, hasMore = false) => ({ messages, hasMore });
const getButton = (name) => screen.getByRole('button', { name });
const listPosts = (api) =>
  api.requests.filter(({ method, url }) => method === 'post' && url === URL);

function answerWithTip({ data }) {
  const reply = buildReply({ text: 'Aim higher.', actions: [{ type: 'disclaimer' }] });
  return buildPage([reply, buildReply({ id: data.id, role: 'user', text: data.text })]);
}

async function openAssistant({
  messages = [],
  getPage = () => buildPage(messages),
  records,
  account,
} = {}) {
  const context = await renderScreen('More', {
    account,
    records: { players: [player], ...records },
  });
  context.api.on('get', URL, getPage);
  context.api.on('post', URL, answerWithTip);
  await context.user.press(screen.getByRole('tab', { name: 'Assistant' }));
  return context;
}

async function sendText(user, text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await user.press(getButton('Send'));
}

describe('sending', () => {
  it('shows a coaching answer with the disclaimer', async () => {
    const { user } = await openAssistant();

    await sendText(user, 'Serve tips?');

    expect(await screen.findByText('Aim higher.')).toBeOnTheScreen();
    expect(screen.getByText('General tips, not a replacement for Maya’s coach.')).toBeOnTheScreen();
  });

  it('sends a starter prompt with the phone’s zone', async () => {
    const { api, user } = await openAssistant();

    await user.press(await screen.findByRole('button', { name: /Which deadlines are next/ }));

    await screen.findByText('Aim higher.');
    expect(listPosts(api)[0].data).toMatchObject({
      text: 'Which deadlines are next?',
      timezone: 'America/Los_Angeles',
    });
  });

  it('shows the typing state until the reply arrives', async () => {
    const { api, user } = await openAssistant();
    api.on('post', URL, () => new Promise(() => {}));

    await sendText(user, 'Serve tips?');

    expect(screen.getByRole('progressbar', { name: 'The assistant is typing' })).toBeOnTheScreen();
  });

  it('keeps the text after a failure', async () => {
    const { api, user } = await openAssistant();
    api.failNext('post', URL, createProblem(503, 'ai_busy'));

    await sendText(user, 'Serve tips?');

    expect(await screen.findByText(/The assistant is busy/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Serve tips?');
  });

  it('retries with the same message ID', async () => {
    const { api, user } = await openAssistant();
    api.failNext('post', URL, 'lost_response');
    await sendText(user, 'Serve tips?');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByText('Aim higher.');
    const [first, second] = listPosts(api);
    expect(second.data.id).toBe(first.data.id);
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await openAssistant();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Serve tips?');

    await act(async () => services.connectivity.emit(false));

    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText('The assistant needs a connection.')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  async function openConsentSheet() {
    const context = await openAssistant();
    context.api.failNext('post', URL, createProblem(403, 'ai_consent_required'));
    await sendText(context.user, 'Serve tips?');
    await screen.findByText('Allow AI features?');
    return context;
  }

  it('sends the message once the user allows it', async () => {
    const { api, user } = await openConsentSheet();

    await user.press(getButton('Allow'));

    expect(await screen.findByText('Aim higher.')).toBeOnTheScreen();
    expect(api.requests).toContainEqual(
      expect.objectContaining({ url: '/v1/me', data: { hasAiConsent: true } }),
    );
  });

  it('keeps the text unsent when the user declines', async () => {
    const { api, user } = await openConsentSheet();

    await user.press(getButton('Not now'));

    expect(await screen.findByDisplayValue('Serve tips?')).toBeOnTheScreen();
    expect(listPosts(api)).toHaveLength(1);
  });
});

describe('cards', () => {
  const draftReply = buildReply({ text: '', actions: [{ type: 'tournament_draft', draft }] });

  it('says that a draft has no entry deadline', async () => {
    await openAssistant({ messages: [draftReply] });

    expect(await screen.findByText('Entry deadline not found')).toBeOnTheScreen();
  });

  it('opens a draft’s source', async () => {
    const { services, user } = await openAssistant({ messages: [draftReply] });

    await user.press(await screen.findByRole('link', { name: 'playtennis.usta.com' }));

    expect(services.links.openUrl).toHaveBeenCalledWith(draft.sourceUrl);
  });

  it('does not offer to add a tournament that is on the list', async () => {
    const tournaments = [buildTournament({ playerId: player.id, ...draft })];

    await openAssistant({ messages: [draftReply], records: { tournaments } });

    expect(await screen.findByRole('button', { name: 'Open tournament' })).toBeOnTheScreen();
    expect(screen.queryByText('Add this tournament')).not.toBeOnTheScreen();
  });

  it('cancels a reminder on Undo', async () => {
    const reminder = buildReminder({ playerId: player.id });
    const messages = [buildReply({ text: '', actions: [{ type: 'reminder', reminder }] })];
    const { api, user } = await openAssistant({ messages, records: { reminders: [reminder] } });

    await user.press(await screen.findByRole('button', { name: /^Undo/ }));

    expect(await screen.findByText('Reminder cancelled')).toBeOnTheScreen();
    expect(api.list('reminders')).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('history', () => {
  it('loads earlier messages on request', async () => {
    const getPage = ({ params }) =>
      params.beforeId
        ? buildPage([buildReply({ text: 'Older' })])
        : buildPage([buildReply()], true);
    const { user } = await openAssistant({ getPage });

    await user.press(await screen.findByRole('button', { name: 'Show earlier messages' }));

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  it('shows each player’s own cached page offline', async () => {
    const sibling = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });
    const messages = [buildReply({ text: 'For Maya' })];
    const { services, store } = await openAssistant({
      messages,
      records: { players: [player, sibling] },
    });
    await screen.findByText('For Maya');
    await act(async () => services.connectivity.emit(false));

    await act(async () => store.dispatch(setActivePlayerId(sibling.id)));
    expect(screen.queryByText('For Maya')).not.toBeOnTheScreen();
    await act(async () => store.dispatch(setActivePlayerId(player.id)));

    expect(screen.getByText('For Maya')).toBeOnTheScreen();
  });

  it('shows a view-only member no chat', async () => {
    await openAssistant({ account: buildAccount({ access: 'calendar', role: 'member' }) });

    expect(screen.getByText(/You’ll see the assistant once/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});
