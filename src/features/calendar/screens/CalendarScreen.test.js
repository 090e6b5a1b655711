import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildAccount,
  buildFlight,
  buildMatch,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderApp, renderScreen } from '../../../../dev/jest/render';

const maya = buildPlayer({ name: 'Maya' });
const leo = buildPlayer({ name: 'Leo', colorIndex: 1 });
const desertOpen = buildTournament({ playerId: maya.id, name: 'Desert Open', city: 'Tucson, AZ' });
const harborCup = buildTournament({ playerId: leo.id, name: 'Harbor Cup', city: 'Carlsbad, CA' });
const viewOnlyAccount = buildAccount({ role: 'member', access: 'calendar' });

const renderCalendar = (tournaments, { records, ...options } = {}) =>
  renderScreen('Calendar', {
    records: { players: [maya, leo], tournaments, ...records },
    ...options,
  });
const getButton = (name) => screen.getByRole('button', { name });

// In Los Angeles it is still January 10.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T02:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('is the first tab of a view-only member', async () => {
  await renderApp({ account: viewOnlyAccount });

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

it("selects the phone's today at first", async () => {
  await renderCalendar([]);

  expect(getButton('Sunday, January 10. Today')).toBeSelected();
});

it("names every player's tournament in a day's label", async () => {
  await renderCalendar([desertOpen, { ...harborCup, startDate: '2027-01-24', city: '' }]);

  expect(getButton('Sunday, January 24. Maya: Desert Open. Leo: Harbor Cup')).toBeVisible();
});

it('lists the tournament of the pressed day', async () => {
  const { user } = await renderCalendar([desertOpen]);

  await user.press(getButton(/^Sunday, January 24/));

  expect(screen.getByText('Maya · Day 2 of 3 · Tucson, AZ')).toBeVisible();
});

it("lists a deadline in the phone's zone and the tournament's", async () => {
  const deadline = { entryDeadline: '2027-01-14T16:59:00.000Z', timezone: 'America/New_York' };
  const { user } = await renderCalendar([{ ...desertOpen, ...deadline }]);

  await user.press(getButton('Thursday, January 14. Entry closes for Maya: Desert Open'));

  expect(screen.getByText('Maya · Entry closes at 8:59 AM (11:59 AM EST)')).toBeVisible();
});

it('lists a withdrawn tournament with its status', async () => {
  const { user } = await renderCalendar([{ ...desertOpen, status: 'withdrawn' }]);

  await user.press(getButton('Saturday, January 23'));

  expect(getButton(/^Maya: Desert Open.*Withdrawn$/)).toBeVisible();
});

it('lists the next tournaments on an empty day', async () => {
  await renderCalendar([desertOpen]);

  expect(getButton('Maya: Desert Open, Jan 23–25 · Tucson, AZ')).toBeVisible();
});

it('does not offer a view-only member to add a tournament', async () => {
  await renderCalendar([], { account: viewOnlyAccount });

  expect(screen.queryByRole('button', { name: /^Add tournament/ })).toBeNull();
});

it('announces the next month to a screen reader', async () => {
  const { user } = await renderCalendar([]);

  await user.press(getButton('Next month'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2027');
});

it('returns to today from another month', async () => {
  const { user } = await renderCalendar([]);
  await user.press(getButton('Previous month'));

  await user.press(getButton('Today'));

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

it('warns when siblings are in different cities on the pressed day', async () => {
  const { user } = await renderCalendar([desertOpen, harborCup]);

  await user.press(getButton(/^Saturday, January 23\. Schedule conflict/));

  expect(screen.getByText(/Two cities at once/)).toBeVisible();
});

it('unmarks every day of a dismissed conflict', async () => {
  const { user } = await renderCalendar([desertOpen, harborCup]);
  await user.press(getButton(/^Saturday, January 23/));

  await user.press(getButton('Dismiss'));

  expect(screen.queryAllByRole('button', { name: /Schedule conflict/ })).toEqual([]);
});

it('ends a conflict once each sibling has a different adult', async () => {
  const { user } = await renderCalendar([{ ...desertOpen, chaperoneName: 'Dana' }, harborCup]);
  await user.press(getButton(/^Saturday, January 23/));
  await user.press(getButton('Who’s going to Harbor Cup?'));

  await user.type(screen.getByLabelText('With Leo at Harbor Cup'), 'Grandpa');
  await user.press(getButton('Save'));

  expect(screen.queryAllByRole('button', { name: /Schedule conflict/ })).toEqual([]);
});

it('saves an offered adult with one tap', async () => {
  const { api, user } = await renderCalendar([{ ...desertOpen, chaperoneName: 'Nana' }, harborCup]);
  await user.press(getButton(/^Saturday, January 23/));
  await user.press(getButton('Who’s going to Harbor Cup?'));

  await user.press(screen.getByRole('radio', { name: 'Nana' }));

  expect(api.list('tournaments')).toContainEqual({ ...harborCup, chaperoneName: 'Nana' });
});

it('shows a failed save of the adult inside the sheet', async () => {
  const tournaments = [{ ...desertOpen, chaperoneName: 'Nana' }, harborCup];
  const { services, user } = await renderCalendar(tournaments);
  await user.press(getButton(/^Saturday, January 23/));
  await user.press(getButton('Who’s going to Harbor Cup?'));
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await user.press(screen.getByRole('radio', { name: 'Nana' }));

  const sheet = within(screen.getByLabelText('Who’s going?'));
  expect(sheet.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

it('tells a view-only member who is going, without asking', async () => {
  const tournaments = [{ ...desertOpen, chaperoneName: 'Nana' }, harborCup];
  const { user } = await renderCalendar(tournaments, { account: viewOnlyAccount });

  await user.press(getButton(/^Saturday, January 23/));

  expect(screen.getByText(/With Nana$/)).toBeVisible();
  expect(screen.queryByText('Who’s going?')).toBeNull();
});

it("lists a day's match under its tournament", async () => {
  const match = buildMatch({
    tournamentId: desertOpen.id,
    time: '09:00',
    round: 'round_of_32',
    court: '4',
  });
  const { user } = await renderCalendar([desertOpen], { records: { matches: [match] } });

  await user.press(getButton(/^Saturday, January 23/));

  expect(screen.getByText('9:00 AM, Round of 32 · Court 4')).toBeVisible();
});

describe('a match outside its tournament’s dates', () => {
  const buildMatchOn = (date) => buildMatch({ tournamentId: desertOpen.id, date });

  it.each([
    ['2027-01-22', 'Friday, January 22'],
    ['2027-01-26', 'Tuesday, January 26'],
  ])('marks %s once', async (date, dayName) => {
    await renderCalendar([desertOpen], { records: { matches: [date, date].map(buildMatchOn) } });

    expect(getButton(`${dayName}. Match for Maya: Desert Open`)).toBeVisible();
  });

  it('marks no day after a withdrawal', async () => {
    const records = { matches: [buildMatchOn('2027-01-22')] };

    await renderCalendar([{ ...desertOpen, status: 'withdrawn' }], { records });

    expect(getButton('Friday, January 22')).toBeVisible();
  });
});

describe('a flight', () => {
  const flight = buildFlight({ tournamentId: desertOpen.id });

  it('is listed on its travel day', async () => {
    const { user } = await renderCalendar([desertOpen], { records: { travelItems: [flight] } });

    await user.press(getButton('Friday, January 22. Travel day'));

    expect(getButton('Maya: Southwest WN 1482, Departs SAN at 4:10 PM')).toBeVisible();
  });

  it.each([
    ['for a view-only member', { account: viewOnlyAccount }],
    ['once cancelled', { isCancelled: true }],
    ['after a withdrawal', { status: 'withdrawn' }],
  ])(
    'marks no day %s',
    async (_description, { account, isCancelled = false, status = 'entered' }) => {
      const records = { travelItems: [{ ...flight, isCancelled }] };

      await renderCalendar([{ ...desertOpen, status }], { account, records });

      expect(getButton('Friday, January 22')).toBeVisible();
    },
  );
});
