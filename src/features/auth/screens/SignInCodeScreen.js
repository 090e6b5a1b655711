import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { isConnectionError } from '../../../api/ApiError';
import { Button, Field, FormScreen, Input, Text } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { signIn } from '../../../store';
import { fonts, spacing, typography } from '../../../theme';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SignInBanner } from '../components/SignInBanner';
import { CODE_LENGTH, findCode, normalizeCodeInput, SIGN_IN_MESSAGES } from '../signInRules';

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const { clipboard, reportError } = useServices();
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState(null);
  const { startCall, isRunning, isOffline, error, errorMessage, clearError } = useServerCall(
    (completeCode) => dispatch(signIn({ email, code: completeCode })),
    { messages: SIGN_IN_MESSAGES },
  );
  const fieldError = inputError ?? (isConnectionError(error) ? null : errorMessage);

  function changeCode(text) {
    const nextCode = normalizeCodeInput(text);
    // A seventh digit changes nothing, and must not consume another attempt.
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setInputError(null);
    clearError();
    if (nextCode.length === CODE_LENGTH) {
      startCall(nextCode);
    }
  }

  async function pasteCode() {
    const pastedCode = findCode((await clipboard.getText().catch(reportError)) ?? '');
    if (pastedCode) {
      changeCode(pastedCode);
    } else {
      setInputError('No code to paste. Copy it from the e-mail first.');
    }
  }

  function submit() {
    const isComplete = code.length === CODE_LENGTH;
    setInputError(isComplete ? null : 'Enter all six digits');
    if (isComplete) {
      startCall(code);
    }
  }

  return (
    <FormScreen
      leading="back"
      saveLabel="Continue"
      isSaving={isRunning}
      isSaveDisabled={isOffline}
      onSave={submit}
    >
      <Text role="heading" variant="title">
        Check your e-mail
      </Text>
      <Text color="textMuted">
        We sent a six-digit code to <Text weight="semiBold">{email}</Text>. It works for 10 minutes.
      </Text>
      <SignInBanner errorMessage={isConnectionError(error) ? errorMessage : null} />
      <Field label="Code" error={fieldError}>
        <Input
          aria-label="Code"
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={submit}
          hasError={Boolean(fieldError)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        />
      </Field>
      <Button label="Paste code" icon="content-paste" variant="secondary" onPress={pasteCode} />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
