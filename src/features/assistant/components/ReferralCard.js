import { EMERGENCY_SIGNS_TEXT } from '../../../../server/src/domain/emergencySigns';
import { Card, Text } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { EmergencyCallButton, EmergencySigns } from './Emergency';

export function ReferralCard({ text, isEmergency }) {
  const styles = useStyles();
  if (isEmergency) {
    return (
      <Card style={[styles.card, styles.emergency]}>
        <Text role="heading" variant="heading" color="danger">
          This may be an emergency
        </Text>
        <Text selectable>{text}</Text>
        <EmergencyCallButton />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <EmergencySigns />
      <EmergencyCallButton isCompact />
      <Text selectable>{text.replace(EMERGENCY_SIGNS_TEXT, '').trim()}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  emergency: { borderWidth: 2, borderColor: colors.danger },
}));
