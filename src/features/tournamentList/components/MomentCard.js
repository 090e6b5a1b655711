import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, SummaryCard, Text, Touchable } from '../../../components';
import { createThemedStyles, layout, radius, spacing } from '../../../theme';

const MAX_ACTION_COUNT = 3;

/**
 * The top card of a tournament day. Its text opens the tournament. `actions` are the props of its
 * buttons, or false for one that does not apply. The first three are shown, the first as primary.
 */
export function MomentCard({ tournament, overline, tag, actions, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SummaryCard style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
      >
        <View style={styles.header}>
          <Text variant="overline" numberOfLines={2} style={styles.overline}>
            {overline}
          </Text>
          {tag ? (
            <View style={styles.tag}>
              <Text variant="badge" weight="bold" color="onAccent" isTabular>
                {tag}
              </Text>
            </View>
          ) : null}
        </View>
        {children}
      </Touchable>
      <View style={styles.actions}>
        {actions
          .filter(Boolean)
          .slice(0, MAX_ACTION_COUNT)
          .map((action, index) => (
            <Button
              key={action.label}
              isCompact
              variant={index === 0 ? 'primary' : 'tonal'}
              style={styles.action}
              {...action}
            />
          ))}
      </View>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  summary: { gap: spacing.xs / 2 },
  header: { ...layout.wrapRow, gap: spacing.sm },
  overline: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  tag: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs + 1 },
}));
