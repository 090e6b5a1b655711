import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPlayer, buildTournament } from '../../../dev/jest/builders';
import { renderScreen } from '../../../dev/jest/render';

const player = buildPlayer();
const pin = { lat: 32.2226, lng: -110.9747 };

const getButton = (name) => screen.getByRole('button', { name });

function renderTournament(routeName, fields, services) {
  const tournament = buildTournament({ playerId: player.id, ...fields });
  return renderScreen(routeName, {
    params: { tournamentId: tournament.id },
    records: { players: [player], tournaments: [tournament] },
    services,
  });
}

describe('the detail screen', () => {
  it('opens directions in the platform’s maps app', async () => {
    const { user, services } = await renderTournament('TournamentDetail', { address: '12 Main' });

    await user.press(getButton('Directions'));

    const expectedHost = Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com';
    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  it('disables Directions without a pin or an address', async () => {
    await renderTournament('TournamentDetail');

    expect(getButton('Directions')).toBeDisabled();
  });

  it('shows the map when there is a pin', async () => {
    const { user } = await renderTournament('TournamentDetail', pin);

    await user.press(getButton(/^Details/));

    expect(getButton('Open in maps')).toBeOnTheScreen();
  });

  it.each([
    ['a pin', { address: '12 Main' }, undefined],
    ['a Maps key', pin, { VenueMap: null }],
  ])('shows no map without %s', async (_missing, fields, services) => {
    const { user } = await renderTournament('TournamentDetail', fields, services);

    await user.press(getButton(/^Details/));

    expect(screen.queryByLabelText('Map')).toBeNull();
  });
});

describe('the form', () => {
  it('saves a dropped pin', async () => {
    const { user, api } = await renderTournament('TournamentForm');

    await user.press(getButton('Drop a pin'));
    fireEvent(screen.getByLabelText('Map'), 'pinChange', pin);
    await user.press(getButton('Use this pin'));
    await user.press(getButton('Save tournament'));

    await waitFor(() => expect(api.list('tournaments')).toMatchObject([pin]));
  });

  it('removes a pin', async () => {
    const { user, api } = await renderTournament('TournamentForm', pin);

    await user.press(getButton('Remove pin'));
    await user.press(getButton('Save tournament'));

    await waitFor(() => expect(api.list('tournaments')).toMatchObject([{ lat: null, lng: null }]));
  });

  it('offers no pin without a Maps key', async () => {
    await renderTournament('TournamentForm', {}, { VenueMap: null });

    expect(screen.queryByText('Map pin')).toBeNull();
  });
});
