import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner, Button, Stack } from '../../../components';
import { spacing } from '../../../theme';
import { isReferral } from '../chatPages';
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
    <Stack gap="md">
      <UserMessage text={text} />
      <TypingIndicator />
    </Stack>
  );
}

/** The list is inverted: its header is at the bottom and its footer at the top. */
export function MessageList({ history, pendingText, playerName, olderCall }) {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(0);
  const [latestHeight, setLatestHeight] = useState(0);
  const renderItem = ({ item, index }) => (
    <View onLayout={({ nativeEvent }) => index === 0 && setLatestHeight(nativeEvent.layout.height)}>
      <ChatMessage message={item} playerName={playerName} isLatest={index === 0} />
    </View>
  );

  useEffect(() => {
    if (pendingText) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [pendingText]);

  // A referral that is taller than the list opens at its start, where the emergency signs are.
  const latestMessage = history?.messages[0];
  const hasNewReferral = !pendingText && Boolean(latestMessage) && isReferral(latestMessage);
  useEffect(() => {
    if (hasNewReferral && listHeight > 0) {
      const offset = Math.max(latestHeight + spacing.md - listHeight, 0);
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }, [hasNewReferral, latestHeight, listHeight]);

  return (
    <FlatList
      ref={listRef}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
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
});
