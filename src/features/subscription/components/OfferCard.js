import { View } from 'react-native';
import { Banner, Card, Icon, Skeleton, Text } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';

export function OfferCard({ status, offer, reload }) {
  const styles = useStyles();
  if (status === 'loading') {
    return <Skeleton rowCount={1} />;
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message="We couldn’t get the price from the store."
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Banner
        title="Subscriptions aren’t available yet"
        message="You keep full access, and members still see the calendar."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Icon name="check-circle" size={24} color="accentText" />
      <View style={styles.texts}>
        <Text variant="heading" isTabular>
          {offer.price} a {offer.period}
        </Text>
        <Text variant="secondary" color="textMuted">
          Renews every {offer.period} until you cancel in the store.
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  texts: { flex: 1 },
}));
