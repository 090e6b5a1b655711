import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { Banner, Screen, Skeleton } from '../../../components';
import { selectIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import { useChatHistory } from '../hooks/useChatHistory';
import { useChatSender } from '../hooks/useChatSender';
import { Composer } from './Composer';
import { EmergencyOffer } from './Emergency';
import { MessageList } from './MessageList';
import { StarterPrompts } from './StarterPrompts';

/** A chat stays mounted while another player is active, so that it keeps its draft and its request. */
export function Chat({ header, player, isActive }) {
  const [draftText, setDraftText] = useState('');
  const inputRef = useRef(null);
  const isOffline = useSelector(selectIsOffline);
  const { history, hasLoadFailed, loadLatest, showLatestPage, olderCall } = useChatHistory(
    player.id,
    isActive,
  );
  const { sendText, isSending, outgoing, errorMessage, clearError, consentSheet } = useChatSender({
    playerId: player.id,
    setDraftText,
    onReply: showLatestPage,
  });

  if (!isActive) {
    return null;
  }

  function startMessage(text) {
    setDraftText(text);
    inputRef.current.focus();
  }

  function renderContent() {
    if (isSending || history?.messages.length > 0) {
      const pendingText = isSending ? outgoing?.text : null;
      return (
        <MessageList
          history={history}
          pendingText={pendingText}
          playerName={player.name}
          olderCall={olderCall}
        />
      );
    }
    if (!history && !isOffline && !hasLoadFailed) {
      return <Skeleton style={styles.skeleton} />;
    }
    return (
      <StarterPrompts
        playerName={player.name}
        onStart={startMessage}
        onSend={isOffline ? startMessage : sendText}
      />
    );
  }

  const footer = (
    <>
      {hasLoadFailed && !isOffline ? (
        <Banner
          tone="warning"
          message="We couldn’t load the latest messages."
          action={{ label: 'Reload', onPress: loadLatest }}
        />
      ) : null}
      {errorMessage ? (
        <Banner
          tone="danger"
          message={errorMessage}
          action={
            isOffline ? undefined : { label: 'Retry', onPress: () => sendText(outgoing.text) }
          }
          onDismiss={clearError}
        />
      ) : null}
      {errorMessage || (isOffline && draftText) ? <EmergencyOffer /> : null}
      <Composer
        inputRef={inputRef}
        playerName={player.name}
        text={draftText}
        onChangeText={setDraftText}
        onSend={sendText}
        isSending={isSending}
        isOffline={isOffline}
      />
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header} footer={footer}>
        {renderContent()}
      </Screen>
      {consentSheet}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  skeleton: { padding: spacing.lg },
});
