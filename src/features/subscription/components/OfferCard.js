import { View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { createThemedStyles, layout, spacing } from '../../../theme';

export function OfferCard({ offer }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="check-circle" size={24} color="accentText" />
      <View style={styles.texts}>
        <Text variant="heading" isTabular>
          {offer.price} a {offer.period}
        </Text>
        <Text variant="secondary">Renews every {offer.period} until you cancel in the store.</Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...layout.row, gap: spacing.md, borderWidth: 2, borderColor: colors.accentText },
  texts: { flex: 1 },
}));
