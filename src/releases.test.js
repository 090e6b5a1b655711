import { act, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../dev/jest/createMemoryStorage';
import { createTestDevice } from '../dev/jest/createTestDevice';
import { renderScreen } from '../dev/jest/render';
import { listReleases } from '../dev/releases';
import { selectCollection } from './store';

describe.each(listReleases())('offline, after an update from release $version', (release) => {
  function renderOffline(name) {
    jest.setSystemTime(new Date(release.recordedAt));
    const device = createTestDevice({
      services: { storage: createMemoryStorage(release.storedValues) },
    });
    device.api.isReachable = false;
    return renderScreen(name, { device, params: {} });
  }

  it.each([
    ['Tournaments', 'Mesa Challenger'],
    ['Calendar', 'Desert Winter Open'],
    ['Expenses', 'Fuel for both'],
    ['Expenses', 'Parking for both'],
    ['Season', 'Shared costs'],
    ['Assistant', 'How do I improve a second serve?'],
    ['Players', 'Noor'],
    ['Reminders', 'Buy grips'],
    ['Meals', 'Banana and orange slices'],
    ['Family', 'Coach Rivera'],
    ['Settings', 'Dana K'],
    ['RejectedWrites', 'Canyon Invitational'],
  ])('%s shows "%s"', async (name, text) => {
    await renderOffline(name);

    expect(screen.getAllByText(text, { exact: false })[0]).toBeVisible();
  });

  it('reopens a rejected tournament in its form', async () => {
    const { user } = await renderOffline('RejectedWrites');

    await user.press(screen.getByRole('button', { name: /^Edit: .*Canyon Invitational/ }));

    expect(screen.getByDisplayValue('Canyon Invitational')).toBeVisible();
  });

  it.each([
    ['cached', 'Desert Winter Open', 'Foothills Inn'],
    ['queued', 'Lakeside Open', 'Sunway Rentals'],
  ])('opens a %s tournament with its bookings', async (_source, name, bookingName) => {
    const { navigation, store } = await renderOffline('Tournaments');
    const tournaments = Object.values(selectCollection(store.getState(), 'tournaments'));
    const { id } = tournaments.find((tournament) => tournament.name === name);

    await act(async () => navigation.navigate('TournamentDetail', { tournamentId: id }));

    expect(screen.getAllByText(bookingName, { exact: false })[0]).toBeVisible();
  });
});
