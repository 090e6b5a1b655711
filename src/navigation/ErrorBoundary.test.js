import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/jest/render';
import { Text } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('offers a way back after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failure');
  });
  const { user } = await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Tournaments</Text>);

  await user.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Tournaments')).toBeOnTheScreen();
});
