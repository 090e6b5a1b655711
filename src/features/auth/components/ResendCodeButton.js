import { useDispatch } from 'react-redux';
import { Button, showToast } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { requestSignInCode } from '../../../store';
import { useCooldown } from '../hooks/useCooldown';
import { SIGN_IN_MESSAGES } from '../signInRules';

const RESEND_COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ email, onSent }) {
  const dispatch = useDispatch();
  const { remainingSeconds, restart } = useCooldown(RESEND_COOLDOWN_SECONDS);
  const { startCall, isRunning, isOffline } = useServerCall(
    async () => {
      await dispatch(requestSignInCode(email));
      restart();
      onSent();
      showToast('New code sent');
    },
    { messages: SIGN_IN_MESSAGES, hasErrorToast: true },
  );

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      isLoading={isRunning}
      isDisabled={isOffline || remainingSeconds > 0}
      onPress={() => startCall()}
    />
  );
}
