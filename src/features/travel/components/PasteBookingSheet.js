import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Banner, Button, Field, Input, Pill, PillRow, Sheet } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { callApi } from '../../../store';
import { AI_ERROR_MESSAGES } from '../../ai/aiErrorMessages';

export const OFFLINE_MESSAGE = 'Reading a confirmation needs a connection.';
const LABEL = 'Confirmation e-mail or message';

export function PasteBookingSheet({ onDraft, onClose }) {
  const dispatch = useDispatch();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [abortController] = useState(() => new AbortController());
  const isTooLong = text.length > MAX_LENGTHS.PastedText.text;

  const { startCall, isRunning, isOffline, errorMessage } = useServerCall(
    async () => {
      const request = { method: 'post', url: '/v1/assistant/booking-drafts', data: { text } };
      onDraft(await dispatch(callApi({ ...request, signal: abortController.signal })));
    },
    { messages: AI_ERROR_MESSAGES },
  );

  // A late response must not overwrite what the user types after closing the sheet.
  function abortAndClose() {
    abortController.abort();
    onClose();
  }

  const message = isOffline ? OFFLINE_MESSAGE : errorMessage;
  const footer = (
    <>
      {message ? <Banner tone={isOffline ? 'warning' : 'danger'} message={message} /> : null}
      <Button
        label="Fill in the form"
        isLoading={isRunning}
        isDisabled={isOffline || isTooLong || !text.trim()}
        onPress={() => startCall()}
      />
    </>
  );

  return (
    <Sheet isOpen title="Paste a confirmation" footer={footer} onClose={abortAndClose}>
      <Field
        label={LABEL}
        hint="This text goes to the AI provider. Leave out card numbers."
        error={isTooLong ? 'That’s too long. Paste only the part with the booking.' : undefined}
      >
        <Input
          multiline
          aria-label={LABEL}
          placeholder="For a flight, hotel or rental car"
          autoCorrect={false}
          hasError={isTooLong}
          value={text}
          onChangeText={setText}
        />
      </Field>
      <PillRow>
        <Pill
          label="Paste from clipboard"
          icon="content-paste"
          onPress={async () => setText(await clipboard.getText())}
        />
      </PillRow>
    </Sheet>
  );
}
