import { memo } from 'react';
import { View } from 'react-native';
import { Banner, Card, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { isReferral } from '../chatPages';
import { BookingCard } from './BookingCard';
import { DraftCard } from './DraftCard';
import { LinkCard } from './LinkCard';
import { ReferralCard } from './ReferralCard';
import { ReminderCard } from './ReminderCard';
import { ReminderQuestionCard } from './ReminderQuestionCard';

// A pasted page would otherwise fill several screens.
const MAX_USER_LINE_COUNT = 12;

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

function ReplyText({ text, actions, playerName }) {
  const styles = useStyles();
  const hasAction = (type) => actions.some((action) => action.type === type);
  if (isReferral({ actions })) {
    return <ReferralCard text={text} isEmergency={hasAction('emergency')} />;
  }
  return (
    <Card style={styles.replyText}>
      <Text selectable>{text}</Text>
      {hasAction('disclaimer') ? (
        <Banner
          message={`General tips, not a replacement for ${playerName}’s coach. See a doctor about pain or illness.`}
        />
      ) : null}
    </Card>
  );
}

function AssistantMessage({ message: { text, actions, playerId }, playerName, isLatest }) {
  const styles = useStyles();
  const links = actions.flatMap(({ link }) => link ?? []);
  const { booking } = actions.find(({ type }) => type === 'booking_draft') ?? {};
  const { draft } = actions.find(({ type }) => type === 'tournament_draft') ?? {};
  const { reminder } = actions.find(({ type }) => type === 'reminder') ?? {};
  const { question } = actions.find(({ type }) => type === 'reminder_question') ?? {};
  return (
    <View style={styles.reply}>
      {text ? <ReplyText text={text} actions={actions} playerName={playerName} /> : null}
      {links.length > 0 ? <LinkCard links={links} /> : null}
      {booking ? <BookingCard booking={booking} /> : null}
      {draft ? <DraftCard draft={draft} playerId={playerId} /> : null}
      {reminder ? <ReminderCard reminder={reminder} /> : null}
      {question ? (
        <ReminderQuestionCard question={question} playerId={playerId} isLatest={isLatest} />
      ) : null}
    </View>
  );
}

export const ChatMessage = memo(function ChatMessage({ message, playerName, isLatest }) {
  return message.role === 'user' ? (
    <UserMessage text={message.text} />
  ) : (
    <AssistantMessage message={message} playerName={playerName} isLatest={isLatest} />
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
