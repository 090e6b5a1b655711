import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isForeground %s', (state, expected) => {
  const listener = jest.fn();
  lifecycle.onChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
