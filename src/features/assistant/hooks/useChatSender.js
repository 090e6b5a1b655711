import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServerCall } from '../../../hooks/useServerCall';
import { generateId } from '../../../store';
import { AI_ERROR_MESSAGES } from '../../ai/aiErrorMessages';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { isReferral, postMessage } from '../chatPages';

/** `outgoing` is the message that is being sent, or that failed. */
export function useChatSender({ playerId, setDraftText, onReply }) {
  const dispatch = useDispatch();
  const { requestConsent, consentSheet } = useAiConsent();
  const [outgoing, setOutgoing] = useState(null);

  // Reminders and referrals need no AI provider, so the server says when to ask.
  async function postWithConsent(message) {
    try {
      return await dispatch(postMessage(message));
    } catch (error) {
      if (error.code === 'ai_consent_required' && (await requestConsent())) {
        return dispatch(postMessage(message));
      }
      throw error;
    }
  }

  function handleReply(page) {
    const [reply] = page.messages;
    setOutgoing(null);
    onReply(page);
    if (isReferral(reply)) {
      // The keyboard would cover the emergency signs and the call button.
      Keyboard.dismiss();
    }
    AccessibilityInfo.announceForAccessibility(reply.text || 'The assistant replied');
  }

  async function deliverText(text) {
    // A retry keeps its ID, so that the server stores the message and its reminder once.
    const message = outgoing?.text === text ? outgoing : { id: generateId(), playerId, text };
    setOutgoing(message);
    setDraftText((current) => (current.trim() === text ? '' : current));
    try {
      handleReply(await postWithConsent(message));
    } catch (error) {
      setDraftText((current) => current || text);
      throw error;
    }
  }

  const { startCall, isRunning, errorMessage, clearError } = useServerCall(deliverText, {
    messages: AI_ERROR_MESSAGES,
  });

  return {
    sendText: startCall,
    isSending: isRunning,
    outgoing,
    errorMessage,
    clearError,
    consentSheet,
  };
}
