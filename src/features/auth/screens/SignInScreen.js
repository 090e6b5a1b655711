import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { BallLogo, Button, CourtLines, Text, TextField } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { requestSignInCode } from '../../../store';
import { createThemedStyles, layout, sizes, spacing } from '../../../theme';
import { SessionEndBanner } from '../components/SessionEndBanner';
import { SignInBanner } from '../components/SignInBanner';
import { buildEmailSchema, SIGN_IN_MESSAGES } from '../signInRules';

const COURT_SIZE = 680;
const emailSchema = buildEmailSchema('Enter your e-mail address');

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [logoAreaHeight, setLogoAreaHeight] = useState(0);
  const dispatch = useDispatch();
  const form = useForm({
    defaultValues: { email: '' },
    resolver: yupResolver(emailSchema),
  });
  const { startCall, isRunning, isOffline, errorMessage } = useServerCall(
    async ({ email }) => {
      await dispatch(requestSignInCode(email));
      navigation.navigate('SignInCode', { email });
    },
    { messages: SIGN_IN_MESSAGES },
  );
  const submit = () => form.handleSubmit(startCall)();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {/* The court ends where the text begins, at any screen and text size. */}
      <CourtLines
        size={COURT_SIZE}
        style={[styles.court, { top: top + logoAreaHeight - COURT_SIZE }]}
      />
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        <View
          onLayout={({ nativeEvent }) => setLogoAreaHeight(nativeEvent.layout.height)}
          style={styles.logo}
        >
          <BallLogo size={60} />
        </View>
        <Text variant="overline" color="accentText">
          Changeover
        </Text>
        <Text role="heading" variant="hero">
          The whole season, under control.
        </Text>
        <Text color="textMuted" style={styles.introduction}>
          Deadlines, travel and costs for your junior player, shared with the whole family.
        </Text>
        <SessionEndBanner />
        <SignInBanner errorMessage={errorMessage} />
        <FormProvider {...form}>
          <TextField
            name="email"
            label="E-mail"
            icon="email-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </FormProvider>
        <Button label="Sign in" isLoading={isRunning} isDisabled={isOffline} onPress={submit} />
        <Text variant="caption" align="center">
          We send you a code. No password needed.
        </Text>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  court: { left: -56 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xxl },
  logo: { ...layout.center, flexGrow: 1, minHeight: 120 },
  introduction: { marginBottom: spacing.md },
}));
