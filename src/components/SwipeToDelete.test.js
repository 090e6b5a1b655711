import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/jest/render';
import { CheckRow } from './CheckRow';
import { SwipeToDelete } from './SwipeToDelete';

test('deletes through the screen-reader action of its row', async () => {
  const onDelete = jest.fn();
  await renderComponent(
    <SwipeToDelete label="Delete Grips" onDelete={onDelete}>
      <CheckRow title="Grips" isChecked={false} onChange={jest.fn()} />
    </SwipeToDelete>,
  );

  fireEvent(screen.getByRole('checkbox', { name: 'Grips' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
