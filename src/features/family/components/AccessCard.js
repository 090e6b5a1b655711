import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner, Button, SummaryCard, Text } from '../../../components';
import { spacing } from '../../../theme';
import { getOwnerName } from '../familyRules';

export function AccessCard({ account }) {
  const navigation = useNavigation();
  if (account.family.subscriptionActive) {
    return <Banner tone="success" title="Subscribed" message="Everyone has full access" />;
  }
  return (
    <SummaryCard>
      {account.role === 'owner' ? (
        <>
          <Text variant="heading" style={styles.title}>
            Members have view-only access until you subscribe
          </Text>
          <Button
            label="Subscribe"
            isCompact
            onPress={() => navigation.navigate('Paywall')}
            style={styles.button}
          />
        </>
      ) : (
        <>
          <Text variant="heading">You have view-only access</Text>
          <Text variant="secondary" color="textMuted">
            You see the calendar and get deadline reminders. The rest opens when{' '}
            {getOwnerName(account)} subscribes.
          </Text>
        </>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 280 },
  button: { alignSelf: 'flex-start', minWidth: 140, marginTop: spacing.sm + 2 },
});
