import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const CENTER = { lat: 32.2226, lng: -110.9747 };
const SPAN_DEGREES = 0.02;

/**
 * A drawn street grid in place of the Google map. A press drops the pin near its center.
 *
 * @param {import('../../../src/services/types').VenueMapProps} props
 */
export function VenueMap({ pin, onPinChange, style }) {
  function handlePress({ currentTarget, clientX, clientY }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const center = pin ?? CENTER;
    onPinChange({
      lat: center.lat + (0.5 - (clientY - top) / height) * SPAN_DEGREES,
      lng: center.lng + ((clientX - left) / width - 0.5) * SPAN_DEGREES,
    });
  }

  return (
    <View style={style}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 200 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={200} height={200} fill="#E8EAED" />
        <Rect x={74} y={84} width={58} height={38} rx={3} fill="#C5E8C5" />
        <Path
          d="M0 78H200M0 128H200M0 30H200M0 176H200M68 0V200M138 0V200M20 0V200M184 0V200"
          stroke="#FFFFFF"
          strokeWidth={5}
        />
        {pin ? (
          <Circle cx={100} cy={100} r={6} fill="#C4261D" stroke="#FFFFFF" strokeWidth={2} />
        ) : null}
      </Svg>
      {onPinChange ? (
        <Pressable
          role="button"
          aria-label="Map"
          style={StyleSheet.absoluteFill}
          onPress={handlePress}
        />
      ) : null}
    </View>
  );
}
