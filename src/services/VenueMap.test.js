import { fireEvent, render, screen } from '@testing-library/react-native';
import { VenueMap } from './VenueMap';

// The library ships no mock.
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { lat: 0, lng: 32.58 };
const MAP_EVENT = { nativeEvent: { coordinate: { latitude: 28.38, longitude: -81.28 } } };

const getMap = () => screen.getByLabelText('Map');
const queryMarker = () => screen.UNSAFE_queryByType('Marker');

test('centers a non-interactive map on its pin', () => {
  render(<VenueMap pin={PIN} />);

  expect(getMap().props.region).toMatchObject({ latitude: 0, longitude: 32.58 });
});

test('shows no marker without a pin', () => {
  render(<VenueMap pin={null} onPinChange={jest.fn()} />);

  expect(queryMarker()).toBeNull();
});

test.each(['press', 'poiClick'])('moves the pin on a %s event', (eventName) => {
  const onPinChange = jest.fn();
  render(<VenueMap pin={null} onPinChange={onPinChange} />);

  fireEvent(getMap(), eventName, MAP_EVENT);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 28.38, lng: -81.28 });
});

test('moves the pin when the marker is dragged', () => {
  const onPinChange = jest.fn();
  render(<VenueMap pin={PIN} onPinChange={onPinChange} />);

  fireEvent(queryMarker(), 'dragEnd', MAP_EVENT);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 28.38, lng: -81.28 });
});
