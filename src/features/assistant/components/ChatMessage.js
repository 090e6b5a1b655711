import { memo } from 'react';
import { View } from 'react-native';
import { Banner, Card, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { DraftCard } from './DraftCard';
import { ReminderCard } from './ReminderCard';

// A pasted page would otherwise fill several screens.
const MAX_USER_LINE_COUNT = 12;

function getNotice(actions, playerName) {
  const notices = {
    disclaimer: { message: `General tips, not a replacement for ${playerName}’s coach.` },
    medical: { tone: 'warning', icon: 'medical-bag', message: 'Please ask a professional.' },
    emergency: { tone: 'danger', icon: 'phone-alert', title: 'This may be an emergency.' },
  };
  return actions.map(({ type }) => notices[type]).find(Boolean);
}

export function UserMessage({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.userBubble}>
      <Text selectable weight="medium" color="onAccent" numberOfLines={MAX_USER_LINE_COUNT}>
        {text}
      </Text>
    </View>
  );
}

function AssistantMessage({ message: { text, actions, playerId }, playerName }) {
  const styles = useStyles();
  const notice = getNotice(actions, playerName);
  const { draft } = actions.find(({ type }) => type === 'tournament_draft') ?? {};
  const { reminder } = actions.find(({ type }) => type === 'reminder') ?? {};
  return (
    <View style={styles.reply}>
      {text ? (
        <Card style={styles.replyText}>
          <Text selectable>{text}</Text>
          {notice ? <Banner {...notice} /> : null}
        </Card>
      ) : null}
      {draft ? <DraftCard draft={draft} playerId={playerId} /> : null}
      {reminder ? <ReminderCard reminder={reminder} /> : null}
    </View>
  );
}

export const ChatMessage = memo(function ChatMessage({ message, playerName }) {
  return message.role === 'user' ? (
    <UserMessage text={message.text} />
  ) : (
    <AssistantMessage message={message} playerName={playerName} />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs + 2,
    backgroundColor: colors.accent,
  },
  reply: { gap: spacing.sm, marginRight: spacing.xxl },
  replyText: { gap: spacing.sm, paddingVertical: spacing.md },
}));
