import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAccount, buildPlayer } from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../../dev/jest/render';

const maya = buildPlayer({ name: 'Maya' });
const feed = { id: 'feed', playerId: null, url: 'https://example.com/calendars/s/changeover.ics' };

const renderLinks = (account = buildAccount()) =>
  renderScreen('CalendarFeed', { account, records: { players: [maya] } });
const getButton = (name) => screen.getByRole('button', { name });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the ways to subscribe once the link is created', async () => {
  const account = buildAccount();
  const { api, user } = await renderLinks(account);
  api.on('post', '/v1/calendar-feeds', () => api.setAccount({ ...account, calendarFeeds: [feed] }));

  await user.press(getButton('Create my link'));

  expect(await screen.findByRole('button', { name: 'Add to Outlook' })).toBeVisible();
});

it('says so when the link cannot be created', async () => {
  const { api, user } = await renderLinks();
  api.failNext('post', '/v1/calendar-feeds', createProblem(500, 'internal_error'));

  await user.press(getButton('Create my link'));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

it('shares the link with the steps for Google Calendar on a computer', async () => {
  const { services, user } = await renderLinks(buildAccount({ calendarFeeds: [feed] }));

  await user.press(getButton(/^Add to Google Calendar/));
  await user.press(getButton('Send link'));

  const [{ message }] = services.share.shareText.mock.lastCall;
  expect(message).toContain('On a computer');
  expect(message).toContain(feed.url);
});

it('offers Apple Calendar only on iOS', async () => {
  await renderLinks(buildAccount({ calendarFeeds: [feed] }));

  const appleRow = screen.queryByRole('button', { name: 'Add to Apple Calendar' });
  expect(appleRow !== null).toBe(Platform.OS === 'ios');
});

it('keeps the link when turning it off is cancelled', async () => {
  const { api, user } = await renderLinks(buildAccount({ calendarFeeds: [feed] }));

  await user.press(getButton('Turn off my link'));
  await user.press(getButton('Cancel'));

  expect(api.requests.filter(({ method }) => method === 'delete')).toEqual([]);
});

it("offers a player's link to nobody but the owner", async () => {
  await renderLinks(buildAccount({ role: 'member', access: 'full' }));

  expect(screen.queryByRole('button', { name: 'Create link for Maya' })).toBeNull();
});

it('disables creating a link while offline', async () => {
  const { services } = await renderLinks();

  await act(async () => services.connectivity.emit(false));

  expect(getButton('Create my link')).toBeDisabled();
});
