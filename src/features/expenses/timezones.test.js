/** @jest-environment ./dev/jest/TimezoneEnvironment.js */
/* global setProcessTimezone */
import { screen, waitFor } from '@testing-library/react-native';
import { buildExpense, buildPlayer } from '../../../dev/jest/builders';
import { createFakeServices } from '../../../dev/jest/createFakeServices';
import { renderScreen } from '../../../dev/jest/render';

const player = buildPlayer();

afterEach(() => jest.restoreAllMocks());

// At each local time, the date in UTC is in the other year.
describe.each([
  { timezone: 'America/Los_Angeles', today: '2026-12-31', time: '17:31-08:00', offset: 480 },
  { timezone: 'Pacific/Auckland', today: '2027-01-01', time: '06:31+13:00', offset: -780 },
])('with the phone in $timezone', ({ timezone, today, time, offset }) => {
  beforeAll(() => setProcessTimezone(timezone));

  function renderAt(now, screenName, expenses = []) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    const locale = { ...createFakeServices({}).locale, getTimezone: () => timezone };
    return renderScreen(screenName, {
      records: { players: [player], expenses },
      services: { locale },
    });
  }

  const renderNewYearExpense = () =>
    renderAt('2027-06-01T12:00Z', 'Season', [
      buildExpense({ playerId: player.id, date: '2027-01-01' }),
    ]);

  it('runs the process in that zone', () => {
    expect(new Date('2027-01-01').getTimezoneOffset()).toBe(offset);
  });

  it('shows an expense dated 2027-01-01 as Jan 1', async () => {
    await renderNewYearExpense();

    expect(screen.getByText(/^Jan 1(, 2027)?$/)).toBeOnTheScreen();
  });

  it('counts an expense dated 2027-01-01 in season 2027', async () => {
    await renderNewYearExpense();

    expect(screen.getByRole('button', { name: 'Season, 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Season total, $50' })).toBeOnTheScreen();
  });

  it(`dates a new expense ${today} at ${time}`, async () => {
    const { api, user } = await renderAt(`${today}T${time}`, 'ExpenseForm');

    await user.paste(screen.getByLabelText('Amount'), '12');
    await user.press(screen.getByRole('button', { name: 'Save expense' }));

    await waitFor(() => expect(api.list('expenses')).toMatchObject([{ date: today }]));
  });
});
