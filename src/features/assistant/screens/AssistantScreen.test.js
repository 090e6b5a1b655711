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
import { EMERGENCY_SIGNS_TEXT } from '../../../../server/src/domain/emergencySigns';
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
    expect(screen.getByText(/not a replacement for Maya’s coach. See a doctor/)).toBeOnTheScreen();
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

describe('emergencies', () => {
  const SIGN = 'Trouble breathing or speaking';
  const buildReferral = (type, text) => buildReply({ text, actions: [{ type }] });

  it.each([
    ['a referral', `${EMERGENCY_SIGNS_TEXT}\n\nAsk a doctor.`],
    ['a referral that was stored without them', 'Ask a doctor.'],
  ])('lists the signs once in %s', async (_description, text) => {
    await openAssistant({ messages: [buildReferral('medical', text)] });

    expect(await screen.findByText('Ask a doctor.')).toBeOnTheScreen();
    expect(screen.getAllByText(new RegExp(SIGN))).toHaveLength(1);
  });

  it.each(['medical', 'emergency'])('dials the region’s number from a %s reply', async (type) => {
    const { services, user } = await openAssistant({ messages: [buildReferral(type, 'Call.')] });

    await user.press(await screen.findByRole('button', { name: 'Call 911' }));

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:911');
  });

  it('reports a call that cannot start', async () => {
    const messages = [buildReferral('emergency', 'Call.')];
    const { services, user } = await openAssistant({ messages });
    services.links.openUrl.mockRejectedValueOnce(new Error('No dialer'));

    await user.press(await screen.findByRole('button', { name: 'Call 911' }));

    expect(services.reportError).toHaveBeenCalledWith(new Error('No dialer'));
  });

  it.each([
    [503, 'ai_unavailable'],
    [429, 'rate_limited'],
    [502, 'ai_failed'],
  ])('offers the signs and the call after the error %i %s', async (status, code) => {
    const { api, user } = await openAssistant();
    api.failNext('post', URL, createProblem(status, code));
    await sendText(user, 'She looks strange');

    await user.press(await screen.findByRole('button', { name: 'Signs of an emergency' }));

    expect(screen.getByText(SIGN)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Call 911' })[0]).toBeEnabled();
  });

  it('offers the call when the user declines AI requests', async () => {
    const { api, user } = await openAssistant();
    api.failNext('post', URL, createProblem(403, 'ai_consent_required'));
    await sendText(user, 'She looks strange');

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  });
});

describe('records', () => {
  const tournament = buildTournament({
    playerId: player.id,
    startDate: '2027-01-23',
    endDate: '2027-01-25',
  });
  const link = { target: 'tournament', title: 'Our trip', tournamentId: tournament.id };
  const linkReply = buildReply({ text: 'Foothills Inn', actions: [{ type: 'link', link }] });

  function openBookingDraft(fields) {
    const booking = { type: 'hotel', name: 'Foothills Inn', confirmation: 'HX48213', ...fields };
    const messages = [buildReply({ text: '', actions: [{ type: 'booking_draft', booking }] })];
    return openAssistant({ messages, records: { tournaments: [tournament] } });
  }

  it('opens the tournament behind an answer', async () => {
    const records = { tournaments: [tournament] };
    const { user } = await openAssistant({ messages: [linkReply], records });

    await user.press(await screen.findByRole('button', { name: 'Our trip' }));

    expect(await screen.findByText(tournament.name)).toBeOnTheScreen();
  });

  it('shows no link to a deleted tournament', async () => {
    await openAssistant({ messages: [linkReply] });

    await screen.findByText('Foothills Inn');
    expect(screen.queryByText('Our trip')).not.toBeOnTheScreen();
  });

  it('opens a booking draft in the travel form of the tournament on its dates', async () => {
    const { user } = await openBookingDraft({ checkIn: '2027-01-22', checkOut: '2027-01-25' });

    await user.press(await screen.findByRole('button', { name: 'Add this booking' }));

    expect(await screen.findByDisplayValue('HX48213')).toBeOnTheScreen();
  });

  it('asks for the tournament when none is on the booking’s dates', async () => {
    const { user } = await openBookingDraft({ checkIn: '2027-03-01' });

    await user.press(await screen.findByRole('button', { name: 'Add this booking' }));

    expect(screen.getByText('Which tournament?')).toBeOnTheScreen();
  });
});

describe('switching player during a reply', () => {
  const sibling = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });

  async function sendAndSwitch() {
    const { api, store, user } = await openAssistant({ records: { players: [player, sibling] } });
    const switchTo = ({ id }) => act(async () => store.dispatch(setActivePlayerId(id)));
    const response = {};
    api.on('post', URL, (request) => {
      return new Promise((resolve, reject) => {
        response.succeed = () => act(async () => resolve(answerWithTip(request)));
        response.fail = () => act(async () => reject(createProblem(503, 'ai_busy')));
      });
    });
    await sendText(user, 'Serve tips?');
    await switchTo(sibling);
    return { response, switchTo };
  }

  it('shows the reply that arrives after switching back', async () => {
    const { response, switchTo } = await sendAndSwitch();
    await switchTo(player);

    await response.succeed();

    expect(await screen.findByText('Aim higher.')).toBeOnTheScreen();
  });

  it('keeps a failed message out of the sibling’s box', async () => {
    const { response } = await sendAndSwitch();

    await response.fail();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps a failed message in its own chat, with Retry', async () => {
    const { response, switchTo } = await sendAndSwitch();
    await response.fail();

    await switchTo(player);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Serve tips?');
    expect(getButton('Retry')).toBeOnTheScreen();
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
