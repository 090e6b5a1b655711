import { useForm } from 'react-hook-form';
import { Button, FormScreen, TextField } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { RequestStatus } from './RequestStatus';

export function PasteStep({ flow }) {
  const { clipboard } = useServices();
  const form = useForm({
    defaultValues: { text: flow.source?.text ?? '' },
  });

  async function pasteClipboardText() {
    const text = await clipboard.getText();
    if (text.trim()) {
      form.setValue('text', text, { shouldValidate: true });
    } else {
      form.setError('text', {
        message: 'Nothing is copied. Copy the rows in your spreadsheet first',
      });
    }
  }

  function submitText({ text }) {
    return text.trim()
      ? flow.submitText(text)
      : form.setError('text', { message: 'Paste some rows' });
  }

  return (
    <FormScreen
      form={form}
      title="Paste rows"
      leading="back"
      saveLabel="Continue"
      isSaving={flow.isRunning}
      isSaveDisabled={flow.isOffline}
      onSave={form.handleSubmit(submitText)}
    >
      <RequestStatus errorMessage={flow.errorMessage} isOffline={flow.isOffline} />
      <TextField
        name="text"
        label="Rows"
        hint="Copy them from Excel, Numbers or Google Sheets, with the header row if there is one."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label="Paste what I copied"
        icon="content-paste"
        variant="secondary"
        onPress={pasteClipboardText}
      />
    </FormScreen>
  );
}
