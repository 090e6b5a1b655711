import { StyleSheet, View } from 'react-native';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { IconButton, Input, Text } from '../../../components';
import { radius, sizes, spacing } from '../../../theme';

const MAX_TEXT_LENGTH = MAX_LENGTHS.ChatMessageCreate.text;
const MAX_PLACEHOLDER_NAME_LENGTH = 7;
const MIN_INPUT_HEIGHT = sizes.touchTarget + 2;

function getDisabledReason({ isOffline, text }) {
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
  const disabledReason = getDisabledReason({ isOffline, text });
  const subject = playerName.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'the' : `${playerName}’s`;
  return (
    <>
      {disabledReason ? (
        <Text variant="secondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <View style={styles.row}>
        <Input
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder={`Ask about ${subject} season`}
          numberOfLines={text ? undefined : 1}
          value={text}
          onChangeText={onChangeText}
          frameStyle={styles.frame}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          isDisabled={Boolean(disabledReason) || isSending || !text.trim()}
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
  input: {
    minHeight: MIN_INPUT_HEIGHT,
    maxHeight: 3 * MIN_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  send: { marginBottom: 2 },
});
