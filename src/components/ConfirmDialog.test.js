import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/jest/render';
import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';

function Trigger({ onAnswer }) {
  const confirm = useConfirm();
  const openDialog = () => confirm({ title: 'Delete it?', confirmLabel: 'Delete' });
  return <Button label="Open" onPress={() => openDialog().then(onAnswer)} />;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('closes on %s and resolves to %s', async (name, expectedAnswer) => {
  const onAnswer = jest.fn();
  const { user } = await renderComponent(<Trigger onAnswer={onAnswer} />);

  await user.press(screen.getByRole('button', { name: 'Open' }));
  await user.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  expect(screen.queryByText('Delete it?')).not.toBeOnTheScreen();
});
