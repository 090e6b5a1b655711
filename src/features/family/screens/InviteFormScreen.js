import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { string } from 'yup';
import { normalizeEmail } from '../../../../server/src/domain/email.js';
import { INVITE_LIFETIME_DAYS } from '../../../../server/src/domain/invites.js';
import { describeApiError } from '../../../api/describeApiError';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { FormScreen, OfflineNote, SwitchField, TextField } from '../../../components';
import { useDiscardGuard } from '../../../forms/useDiscardGuard';
import { useServerCall } from '../../../hooks/useServerCall';
import { selectAccount } from '../../../store';
import { buildEmailSchema } from '../../auth/signInRules';
import { AccessSummary } from '../components/AccessSummary';
import { InviteResult } from '../components/InviteResult';
import { hasDefaultName } from '../familyRules';
import { INVITE_MESSAGES } from '../messages';
import { createInvite } from '../requests';

const emailSchema = buildEmailSchema('Enter their e-mail address');
const schemaWithName = emailSchema.shape({
  displayName: string().trim().required('Enter your name'),
});

function InviteForm({ initialEmail = '', onCreated }) {
  const dispatch = useDispatch();
  const { family, invites, user } = useSelector(selectAccount);
  const [isNameNeeded] = useState(hasDefaultName(user));
  const form = useForm({
    defaultValues: { email: initialEmail, isScheduleOnly: false, displayName: '' },
    resolver: yupResolver(isNameNeeded ? schemaWithName : emailSchema),
  });
  const { control, formState, handleSubmit, setError, setValue } = form;
  const [email, isScheduleOnly] = useWatch({ control, name: ['email', 'isScheduleOnly'] });
  const wasScheduleOnly = invites.some(
    (invite) => invite.email === normalizeEmail(email) && invite.isScheduleOnly,
  );
  const { startCall, isRunning, isOffline } = useServerCall(async (values) =>
    onCreated(await dispatch(createInvite(values))),
  );
  useDiscardGuard(formState.isDirty);

  // An address that is invited again keeps its restriction, whether it was typed or passed in.
  useEffect(() => {
    if (wasScheduleOnly) {
      setValue('isScheduleOnly', true);
    }
  }, [setValue, wasScheduleOnly]);

  const submit = handleSubmit(async (values) => {
    const { error } = await startCall(values);
    if (error) {
      setError('email', { message: describeApiError(error, INVITE_MESSAGES) });
    }
  });

  return (
    <FormScreen
      form={form}
      title="Invite someone"
      saveLabel="Send invite"
      isSaving={isRunning}
      isSaveDisabled={isOffline}
      onSave={submit}
    >
      {isNameNeeded ? (
        <TextField
          name="displayName"
          label="Your name"
          hint="So they know who the invite is from."
          icon="account-outline"
          maxLength={MAX_LENGTHS.User.displayName}
          autoComplete="name"
          autoCapitalize="words"
        />
      ) : null}
      <TextField
        name="email"
        label="Their e-mail"
        hint={`The invite works for ${INVITE_LIFETIME_DAYS} days, and only for this address.`}
        icon="email-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SwitchField
        name="isScheduleOnly"
        label="Schedule only"
        hint="For a coach or a hitting partner"
      />
      <OfflineNote action="send an invite" />
      <AccessSummary isSubscribed={family.subscriptionActive} isScheduleOnly={isScheduleOnly} />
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
