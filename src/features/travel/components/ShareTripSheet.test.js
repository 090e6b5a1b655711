import { screen } from '@testing-library/react-native';
import { buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { ShareTripSheet } from './ShareTripSheet';

const player = buildPlayer({ allergies: ['peanut'] });
const tournament = buildTournament({ playerId: player.id });

const renderSheet = () =>
  renderComponent(<ShareTripSheet tournament={tournament} onClose={jest.fn()} />, {
    records: { players: [player], tournaments: [tournament] },
  });

it('shares no allergies unless the parent includes them', async () => {
  const { user, services } = await renderSheet();

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.share.shareText).toHaveBeenCalledWith({
    title: tournament.name,
    message: expect.not.stringContaining('peanut'),
  });
});

it('says so when sharing fails', async () => {
  const { user, services } = await renderSheet();
  services.share.shareText.mockRejectedValue(new Error('No activity found'));

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(screen.getByText(/^We couldn’t open sharing/)).toBeOnTheScreen();
});
