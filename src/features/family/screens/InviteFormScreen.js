import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { INVITE_LIFETIME_DAYS } from '../../../../server/src/domain/invites.js';
import { describeApiError } from '../../../api/describeApiError';
import { FormScreen, OfflineNote, TextField } from '../../../components';
import { useDiscardGuard } from '../../../forms/useDiscardGuard';
import { useServerCall } from '../../../hooks/useServerCall';
import { selectAccount } from '../../../store';
import { buildEmailSchema } from '../../auth/signInRules';
import { AccessSummary } from '../components/AccessSummary';
import { InviteResult } from '../components/InviteResult';
import { INVITE_MESSAGES } from '../messages';
import { createInvite } from '../requests';

const resolver = yupResolver(buildEmailSchema('Enter their e-mail address'));

function InviteForm({ initialEmail = '', onCreated }) {
  const dispatch = useDispatch();
  const { family } = useSelector(selectAccount);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver,
  });
  const { startCall, isRunning, isOffline } = useServerCall(async (email) =>
    onCreated(await dispatch(createInvite(email))),
  );
  useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(async ({ email }) => {
    const { error } = await startCall(email);
    if (error) {
      setError('email', { message: describeApiError(error, INVITE_MESSAGES) });
    }
  });

  return (
    <FormScreen
      title="Invite someone"
      saveLabel="Send invite"
      isSaving={isRunning}
      isSaveDisabled={isOffline}
      onSave={submit}
    >
      <TextField
        control={control}
        name="email"
        label="Their e-mail"
        hint={`The invite works for ${INVITE_LIFETIME_DAYS} days, and only for this address.`}
        icon="email-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <OfflineNote action="send an invite" />
      <AccessSummary isSubscribed={family.subscriptionActive} />
    </FormScreen>
  );
}

export function InviteFormScreen({ route }) {
  const [invite, setInvite] = useState(null);
  return invite ? (
    <InviteResult invite={invite} />
  ) : (
    <InviteForm initialEmail={route.params?.email} onCreated={setInvite} />
  );
}
