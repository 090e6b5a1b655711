import { StyleSheet, View } from 'react-native';
import { Avatar, BallLogo, Text } from '../../../components';
import { spacing } from '../../../theme';

const MAX_AVATAR_COUNT = 5;
const AVATAR_SIZE = 48;

export function PaywallHero({ members, title, message }) {
  return (
    <View style={styles.hero}>
      <View style={styles.avatars}>
        <BallLogo size={AVATAR_SIZE} />
        {members.slice(1, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
          <Avatar key={userId} name={displayName} colorIndex={index + 1} size={AVATAR_SIZE} />
        ))}
      </View>
      <Text variant="overline" color="accentText" align="center">
        Changeover Family
      </Text>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs + 2, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  avatars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    marginBottom: spacing.md,
  },
});
