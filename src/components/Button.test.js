import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

test('ignores a press while it is loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
