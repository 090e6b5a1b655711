import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { object, string } from 'yup';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { FormScreen, TextField } from '../../../components';
import { useDiscardGuard } from '../../../forms/useDiscardGuard';
import { selectAccount } from '../../../store';
import { useSaveSetting } from '../hooks/useSaveSetting';

const resolver = yupResolver(object({ displayName: string().trim().required('Enter your name') }));

export function DisplayNameScreen({ navigation }) {
  const { user } = useSelector(selectAccount);
  const saveSetting = useSaveSetting('user');
  const form = useForm({
    defaultValues: { displayName: user.displayName },
    resolver,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (fields) => {
    if (await saveSetting(fields)) {
      allowLeaving();
      navigation.popTo('Settings');
    }
  });

  return (
    <FormScreen
      form={form}
      title="Your name"
      saveLabel="Save name"
      isSaving={form.formState.isSubmitting}
      onSave={submit}
    >
      <TextField
        name="displayName"
        label="Name"
        hint="Your family sees it, and so does anyone you invite."
        maxLength={MAX_LENGTHS.User.displayName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </FormScreen>
  );
}
