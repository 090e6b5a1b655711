import { screen } from '@testing-library/react-native';
import { buildExpense, buildPlayer } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

const maya = buildPlayer({ name: 'Maya/Jo' });
const leo = buildPlayer({ name: 'Leo' });
const expenses = [maya, leo].map(({ id }) =>
  buildExpense({ playerId: id, date: '2020-03-04', amountCents: 5000 }),
);

async function renderExport() {
  const app = await renderScreen('Export', { records: { players: [maya, leo], expenses } });
  app.api.on('post', '/v1/exports', () => ({ base64: 'Y3N2' }));
  const choose = (name) => app.user.press(screen.getByRole('radio', { name }));
  const share = () => app.user.press(screen.getByRole('button', { name: 'Share CSV file' }));
  return { ...app, choose, share };
}

it('cannot share a season that has no records', async () => {
  await renderExport();
  expect(screen.getByRole('button', { name: 'Share CSV file' })).toBeDisabled();
});

it('shows the count and the total of the chosen season', async () => {
  const { choose } = await renderExport();
  await choose('2020');
  await choose('All players');
  expect(screen.getByText('2 expenses')).toBeOnTheScreen();
  expect(screen.getByText('$100')).toBeOnTheScreen();
});

it('hands the share sheet a CSV file with a safe name', async () => {
  const { choose, share, services } = await renderExport();
  await choose('Maya/Jo');
  await choose('2020');
  await share();
  expect(services.share.shareFile).toHaveBeenCalledWith({
    fileName: 'Maya-Jo-2020-expenses.csv',
    mimeType: 'text/csv',
    base64: 'Y3N2',
  });
});

it('says so when the server cannot be reached', async () => {
  const { api, choose, share } = await renderExport();
  api.failNext('post', '/v1/exports', 'unreachable');
  await choose('2020');
  await share();
  expect(await screen.findByText(/couldn’t reach Changeover/)).toBeOnTheScreen();
});
