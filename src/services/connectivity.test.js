import NetInfo from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports a radio state of %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability probe', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
