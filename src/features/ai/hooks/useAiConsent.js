import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectAccount } from '../../../store';
import { ConsentSheet } from '../components/ConsentSheet';

/**
 * `requestConsent()` resolves to whether the user allows AI requests, and asks if they have not
 * yet. The caller renders `consentSheet`.
 */
export function useAiConsent() {
  const store = useStore();
  const [prompt, setPrompt] = useState(null);

  async function requestConsent() {
    if (selectAccount(store.getState()).user.hasAiConsent) {
      return true;
    }
    const isAllowed = await new Promise((resolve) => setPrompt({ resolve }));
    setPrompt(null);
    return isAllowed;
  }

  const consentSheet = prompt ? (
    <ConsentSheet onAllow={() => prompt.resolve(true)} onDecline={() => prompt.resolve(false)} />
  ) : null;

  return { requestConsent, consentSheet };
}
