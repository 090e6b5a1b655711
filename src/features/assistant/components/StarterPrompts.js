import { ScrollView, StyleSheet } from 'react-native';
import { ListRow, RowGroup, Stack, Text, useListContentStyle } from '../../../components';
import { spacing } from '../../../theme';

// A prompt with a `prefix` starts a message for the parent to finish; the others are sent as they are.
const PROMPTS = [
  {
    icon: 'magnify',
    title: 'Find a tournament',
    subtitle: 'By name, or paste its page',
    prefix: 'Find ',
  },
  {
    icon: 'bell-plus-outline',
    title: 'Set a reminder',
    subtitle: '“Friday 6pm to restring”',
    prefix: 'Remind me ',
  },
  { icon: 'timer-outline', title: 'Which deadlines are next?' },
  { icon: 'calendar-month-outline', title: 'What’s this weekend?' },
  { icon: 'tennis', title: 'Any tips for the second serve?' },
];

export function StarterPrompts({ playerName, onStart, onSend }) {
  const contentStyle = useListContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      <Stack gap="sm">
        <Text role="heading" variant="title">
          How can I help?
        </Text>
        <Text color="textMuted">
          I can look up tournaments, set reminders, find your bookings and costs, and give tips that
          suit {playerName}’s age and game.
        </Text>
      </Stack>
      <RowGroup>
        {PROMPTS.map(({ prefix, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => (prefix ? onStart(prefix) : onSend(row.title))}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: spacing.xl } });
