import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { radius, spacing } from '../../../theme';

export function PinSheet({ initialPin, onConfirm, onClose }) {
  const { VenueMap } = useServices();
  const [pin, setPin] = useState(initialPin);
  const footer = <Button label="Use this pin" isDisabled={!pin} onPress={() => onConfirm(pin)} />;
  // `hasList` leaves out the sheet's scroll view, which would take the map's drags.
  return (
    <Sheet isOpen hasList title="Map pin" footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <Text color="textMuted">Zoom in, then tap where Directions should lead.</Text>
        <VenueMap pin={pin} onPinChange={setPin} style={styles.map} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  map: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
});
