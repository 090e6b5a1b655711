import { createEventBuffer } from './eventBuffer';

test('delivers the latest held event to the first listener', () => {
  const buffer = createEventBuffer();
  const listener = jest.fn();
  buffer.emit('first');
  buffer.emit('second');

  buffer.subscribe(listener);

  expect(listener.mock.calls).toEqual([['second']]);
});

test('does not deliver a held event twice', () => {
  const buffer = createEventBuffer();
  const laterListener = jest.fn();
  buffer.emit('event');
  buffer.subscribe(jest.fn());

  buffer.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('stops calling a listener that unsubscribed', () => {
  const buffer = createEventBuffer();
  const listener = jest.fn();
  const unsubscribe = buffer.subscribe(listener);

  unsubscribe();
  buffer.emit('event');

  expect(listener).not.toHaveBeenCalled();
});
