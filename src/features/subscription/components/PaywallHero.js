import { StyleSheet, View } from 'react-native';
import { Avatar, BallLogo, SummaryCard, Text } from '../../../components';
import { spacing } from '../../../theme';

const MAX_AVATAR_COUNT = 5;
const AVATAR_SIZE = 40;

export function PaywallHero({ members, title, message }) {
  return (
    <SummaryCard style={styles.card}>
      <View style={styles.avatars}>
        <BallLogo size={AVATAR_SIZE} />
        {members.slice(1, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
          <Avatar key={userId} name={displayName} colorIndex={index + 1} size={AVATAR_SIZE} />
        ))}
      </View>
      <Text variant="overline" color="accentText">
        Changeover Family
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs + 2, padding: spacing.xl },
  avatars: { flexDirection: 'row', gap: spacing.xs + 2, marginBottom: spacing.md },
});
