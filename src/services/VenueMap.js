import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../theme';

const VENUE_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
// The app never reads the phone's location, so a map without a pin shows the contiguous US.
const DEFAULT_REGION = { latitude: 39, longitude: -98, latitudeDelta: 30, longitudeDelta: 60 };

/** @param {import('./types').VenueMapProps} props */
export function VenueMap({ pin, onPinChange, style }) {
  const { isDark } = useTheme();
  const isInteractive = Boolean(onPinChange);
  const coordinate = pin ? { latitude: pin.lat, longitude: pin.lng } : null;
  const region = coordinate ? { ...coordinate, ...VENUE_SPAN } : DEFAULT_REGION;

  function movePin({ nativeEvent }) {
    const { latitude, longitude } = nativeEvent.coordinate;
    onPinChange({ lat: latitude, lng: longitude });
  }

  // An interactive map keeps the user's zoom when the pin moves. A tap on a labelled place, such
  // as the venue itself, fires `onPoiClick` instead of `onPress`.
  const mapProps = isInteractive
    ? { initialRegion: region, onPress: movePin, onPoiClick: movePin }
    : { region };

  return (
    <View style={[style, !isInteractive && styles.inert]}>
      <MapView
        {...mapProps}
        accessibilityLabel="Map"
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {coordinate ? (
          <Marker coordinate={coordinate} draggable={isInteractive} onDragEnd={movePin} />
        ) : null}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
