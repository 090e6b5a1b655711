import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { IconButton, Input, Text } from '../../../components';
import { radius, sizes, spacing } from '../../../theme';

const MAX_TEXT_LENGTH = MAX_LENGTHS.ChatMessageCreate.text;
const LINE_HEIGHT = sizes.touchTarget + 2;

function getBlockedReason({ isOffline, text }) {
  if (isOffline) {
    return 'The assistant needs a connection.';
  }
  return text.length > MAX_TEXT_LENGTH
    ? 'That’s too long to send. Paste only the tournament’s details.'
    : null;
}

export function Composer({
  inputRef,
  playerName,
  text,
  onChangeText,
  onSend,
  isSending,
  isOffline,
}) {
  const { fontScale } = useWindowDimensions();
  const blockedReason = getBlockedReason({ isOffline, text });
  // A long placeholder must not make the empty field grow.
  const heightStyle = text ? null : { maxHeight: LINE_HEIGHT * fontScale };
  return (
    <>
      {blockedReason ? (
        <Text variant="secondary" color="textMuted" align="center">
          {blockedReason}
        </Text>
      ) : null}
      <View style={styles.row}>
        <Input
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder={`Ask about ${playerName}’s season`}
          value={text}
          onChangeText={onChangeText}
          frameStyle={styles.frame}
          style={[styles.input, heightStyle]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          isDisabled={Boolean(blockedReason) || isSending || !text.trim()}
          onPress={() => onSend(text.trim())}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: { flex: 1, borderRadius: radius.card + spacing.xs },
  input: { minHeight: LINE_HEIGHT, maxHeight: 3 * LINE_HEIGHT, paddingHorizontal: spacing.lg },
  send: { marginBottom: 2 },
});
