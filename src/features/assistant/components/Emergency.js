import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  EMERGENCY_SIGNS,
  EMERGENCY_SIGNS_TITLE,
} from '../../../../server/src/domain/emergencySigns';
import { Button, Sheet, Stack, Text, useOpenUrl } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { layout, spacing } from '../../../theme';
import { getEmergencyNumber } from '../emergencyNumber';

export function EmergencyCallButton(buttonProps) {
  const { locale } = useServices();
  const number = getEmergencyNumber(locale.getTimezone());
  const openUrl = useOpenUrl(`We couldn’t start the call. Dial ${number}.`);
  return (
    <Button
      variant="danger"
      icon="phone"
      label={`Call ${number}`}
      onPress={() => openUrl(`tel:${number}`)}
      {...buttonProps}
    />
  );
}

export function EmergencySigns() {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="bodyStrong" weight="bold" color="danger">
        {EMERGENCY_SIGNS_TITLE}
      </Text>
      {EMERGENCY_SIGNS.map((sign) => (
        <View key={sign} style={styles.sign}>
          <Text aria-hidden variant="secondary" weight="bold" color="danger">
            •
          </Text>
          <Text variant="secondary" color="text" weight="medium" style={styles.signText}>
            {sign}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

/** Shown when a message gets no answer, since nothing has judged whether it was urgent. */
export function EmergencyOffer() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.offer}>
      <Button isCompact variant="text" label="Signs of an emergency" onPress={openSheet} />
      <EmergencyCallButton isCompact />
      <Sheet
        isOpen={isSheetOpen}
        title="Is it an emergency?"
        onClose={() => setIsSheetOpen(false)}
        footer={<EmergencyCallButton />}
      >
        <EmergencySigns />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', gap: spacing.sm },
  signText: { flex: 1 },
  offer: { ...layout.wrapRow, justifyContent: 'space-between', columnGap: spacing.md },
});
