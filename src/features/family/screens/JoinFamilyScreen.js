import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { formatInviteCode, parseInviteCode } from '../../../../server/src/domain/invites.js';
import { FormScreen, OfflineNote, Text, TextField } from '../../../components';
import { JoinError } from '../components/JoinError';
import { inviteCodeSchema } from '../familyRules';
import { useJoinFamily } from '../hooks/useJoinFamily';

export function JoinFamilyScreen({ route }) {
  const linkCode = route.params?.code;
  const form = useForm({
    // Unlike `defaultValues`, these follow a second link that arrives while the screen is open.
    values: { code: linkCode ? formatInviteCode(linkCode) : '' },
    resolver: yupResolver(inviteCodeSchema),
  });
  const { startCall, isRunning, isOffline, error, errorMessage } = useJoinFamily();
  const submit = form.handleSubmit(({ code }) => startCall(parseInviteCode(code)));

  return (
    <FormScreen
      form={form}
      title="Join a family"
      saveLabel="Join family"
      isSaving={isRunning}
      isSaveDisabled={isOffline}
      onSave={submit}
    >
      <Text color="textMuted">
        The code is in the e-mail or message that invited you. You can paste the link too.
      </Text>
      <TextField
        name="code"
        label="Invite code"
        icon="ticket-confirmation-outline"
        placeholder="XXXX-XXXX-XXXX"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <JoinError error={error} errorMessage={errorMessage} />
      <OfflineNote action="join a family" />
    </FormScreen>
  );
}
