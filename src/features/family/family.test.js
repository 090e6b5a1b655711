import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildPlayer } from '../../../dev/jest/builders';
import { createProblem } from '../../../dev/jest/createFakeApi';
import { renderApp, renderScreen } from '../../../dev/jest/render';
import { pullChanges } from '../../store';

const CODE = 'AB01CD23EF45';
const expiresAt = new Date(Date.now() + 5 * 24 * 60 * 60 * 1000).toISOString();
const records = { players: [buildPlayer()] };
const sentInvite = {
  id: 'invite',
  email: 'nana@example.com',
  code: CODE,
  url: `https://api.test/invites/${CODE}`,
  status: 'pending',
  isScheduleOnly: false,
  expiresAt,
};
const receivedInvite = {
  id: 'invite',
  code: CODE,
  ownerName: 'Pat',
  ownerEmail: 'pat@example.com',
  expiresAt,
};

const getButton = (name) => screen.getByRole('button', { name });

const expectRequest = (api, request) =>
  waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining(request)));

describe('the Family screen', () => {
  it('opens the paywall from the banner', async () => {
    const { user } = await renderScreen('Family', { records });

    await user.press(getButton('Subscribe'));

    expect(await screen.findByText('Changeover Family')).toBeOnTheScreen();
  });

  it('revokes an invite after asking', async () => {
    const account = buildAccount({ invites: [sentInvite] });
    const { api, user } = await renderScreen('Family', { records, account });
    api.on('delete', '/v1/invites/invite', () => null);

    await user.press(screen.getByText('nana@example.com'));
    await user.press(getButton('Revoke invite'));
    await user.press(getButton('Revoke'));

    await expectRequest(api, { method: 'delete', url: '/v1/invites/invite' });
  });

  it('makes a member schedule-only after asking', async () => {
    const account = buildAccount();
    account.members.push({ userId: 'coach', displayName: 'Rivera', role: 'member' });
    const { api, user } = await renderScreen('Family', { records, account });
    api.on('patch', '/v1/members/coach', () => null);

    await user.press(screen.getByText('Rivera'));
    await user.press(getButton(/^Make schedule only/));
    await user.press(getButton('Share only the schedule'));

    await expectRequest(api, { url: '/v1/members/coach', data: { isScheduleOnly: true } });
  });

  it('disables inviting while offline', async () => {
    const { services } = await renderScreen('Family', { records });

    await act(async () => services.connectivity.emit(false));

    expect(getButton('Invite someone')).toBeDisabled();
  });

  it('lets a member leave after asking', async () => {
    const account = buildAccount({ role: 'member', access: 'calendar' });
    const { api, user } = await renderScreen('Family', { records, account });
    api.on('delete', '/v1/me/membership', () => null);

    await user.press(getButton('Leave family'));
    await user.press(getButton('Leave'));

    await expectRequest(api, { method: 'delete', url: '/v1/me/membership' });
  });
});

describe('the invite form', () => {
  async function submitInvite(respond, account) {
    const context = await renderScreen('InviteForm', { records, account });
    context.api.on('post', '/v1/invites', respond);
    await context.user.paste(screen.getByLabelText('Their e-mail'), 'nana@example.com');
    await context.user.press(getButton('Send invite'));
    return context;
  }

  it('shares the link of the new invite', async () => {
    const { services, user } = await submitInvite(() => ({ ...sentInvite, isMailSent: true }));

    await user.press(await screen.findByRole('button', { name: 'Share link' }));

    expect(services.share.shareText.mock.calls[0][0].message).toContain(sentInvite.url);
  });

  it('keeps schedule-only for an address that is invited again', async () => {
    const account = buildAccount({ invites: [{ ...sentInvite, isScheduleOnly: true }] });

    const { api } = await submitInvite(() => sentInvite, account);

    await expectRequest(api, { data: { email: sentInvite.email, isScheduleOnly: true } });
  });

  it("saves the owner's name before the first invite", async () => {
    const account = buildAccount({
      user: { email: 'jsmith82@example.com', displayName: 'jsmith82' },
    });
    const { api, user } = await submitInvite(() => sentInvite, account);

    await user.paste(screen.getByLabelText('Your name'), 'Jo Smith');
    await user.press(getButton('Send invite'));

    expect(api.requests.filter(({ method }) => method !== 'get')).toMatchObject([
      { url: '/v1/me', data: { displayName: 'Jo Smith' } },
      { url: '/v1/invites' },
    ]);
  });

  it('says when the mail was not sent', async () => {
    await submitInvite(() => ({ ...sentInvite, isMailSent: false }));

    expect(await screen.findByText('Send the link yourself')).toBeOnTheScreen();
  });

  it('shows a rejection beside the field', async () => {
    await submitInvite(() => Promise.reject(createProblem(409, 'already_member')));

    expect(await screen.findByText('They’re already in your family.')).toBeOnTheScreen();
  });
});

it.each(['Tournaments', 'Season', 'Assistant', 'More', 'Family', 'Reminders'])(
  'offers a schedule-only member no subscription on %s',
  async (screenName) => {
    const account = buildAccount({ role: 'member', access: 'calendar', isScheduleOnly: true });

    await renderScreen(screenName, { records, account });

    expect(screen.queryByText(/subscri/i)).toBeNull();
  },
);

it('lists no meals or college path for a schedule-only member', async () => {
  const account = buildAccount({ role: 'member', access: 'calendar', isScheduleOnly: true });

  await renderScreen('More', { records, account });

  expect(screen.queryByText(/^(Meals|College)$/)).toBeNull();
});

it('tells a removed member why the app is empty, also after a relaunch', async () => {
  const account = buildAccount({ role: 'member' });
  const { api, device, stop, store } = await renderApp({ account });
  api.setAccount(buildAccount({ user: account.user }));
  await act(() => store.dispatch(pullChanges()));
  await stop();
  screen.unmount();

  await renderApp({ device });

  expect(screen.getByText(/You’re no longer in Pat’s family/)).toBeOnTheScreen();
});

describe('joining', () => {
  it('offers a pending invite before Create Player', async () => {
    await renderApp({ account: buildAccount({ receivedInvites: [receivedInvite] }) });

    expect(await screen.findByText('Join Pat’s family')).toBeOnTheScreen();
  });

  it('offers an invite that arrives during Create Player', async () => {
    const account = buildAccount();
    const { api, store } = await renderApp({ account });

    api.setAccount({ ...account, receivedInvites: [receivedInvite] });
    await act(() => store.dispatch(pullChanges()));

    expect(await screen.findByText('Join Pat’s family')).toBeOnTheScreen();
  });

  it('sends a typed code in its normal form', async () => {
    const { api, user } = await renderScreen('JoinFamily');
    api.on('post', '/v1/invites/accept', () => null);

    await user.paste(screen.getByLabelText('Invite code'), 'abo1-cd23 ef45');
    await user.press(getButton('Join family'));

    await expectRequest(api, { url: '/v1/invites/accept', data: { code: CODE } });
  });

  it.each([
    ['invite_expired', /has expired/],
    ['invite_used', /already been used/],
    ['invite_revoked', /was cancelled/],
    ['invite_wrong_address', /different address than dana@example.com/],
    ['family_has_players', /delete your players first/],
  ])('explains %s for a link', async (code, message) => {
    const { api, services, user } = await renderApp({ records });
    api.on('post', '/v1/invites/accept', () => Promise.reject(createProblem(409, code)));

    await act(async () => services.links.emit(`changeover://invites/${CODE}`));
    await user.press(getButton('Join family'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
