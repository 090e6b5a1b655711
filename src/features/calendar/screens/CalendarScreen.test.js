import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../dev/jest/builders';
import { renderApp } from '../../../../dev/jest/render';

it('opens on the calendar for a view-only member', async () => {
  await renderApp({ account: buildAccount({ role: 'member', access: 'calendar' }) });

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
