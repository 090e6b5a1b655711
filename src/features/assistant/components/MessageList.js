import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner, Button } from '../../../components';
import { spacing } from '../../../theme';
import { ChatMessage, UserMessage } from './ChatMessage';
import { TypingIndicator } from './TypingIndicator';

function EarlierMessagesButton({ olderCall: { startCall, isRunning, isOffline, errorMessage } }) {
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={isOffline ? 'Earlier messages need a connection' : 'Show earlier messages'}
        variant="text"
        isCompact
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => startCall()}
      />
    </>
  );
}

function PendingExchange({ text }) {
  return (
    <View style={styles.pending}>
      <UserMessage text={text} />
      <TypingIndicator />
    </View>
  );
}

/** The list is inverted: its header is at the bottom and its footer at the top. */
export function MessageList({ history, pendingText, playerName, olderCall }) {
  const listRef = useRef(null);
  const renderItem = useCallback(
    ({ item, index }) => (
      <ChatMessage message={item} playerName={playerName} isLatest={index === 0} />
    ),
    [playerName],
  );

  useEffect(() => {
    if (pendingText) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [pendingText]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={history?.messages}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={pendingText ? <PendingExchange text={pendingText} /> : null}
      ListFooterComponent={
        history?.hasMore ? <EarlierMessagesButton olderCall={olderCall} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  pending: { gap: spacing.md },
});
