import { StyleSheet } from 'react-native';
import { Card } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** A still map that acts as a button. Renders nothing without a `pin` or a Maps key. */
export function MapPreview({ pin, label, onPress }) {
  const { VenueMap } = useServices();
  if (!VenueMap || !pin) {
    return null;
  }
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <VenueMap pin={pin} style={styles.map} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 150 },
});
