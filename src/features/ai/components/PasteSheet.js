import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Banner, Button, Field, Input, Pill, PillRow, Sheet } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { callApi } from '../../../store';
import { AI_ERROR_MESSAGES } from '../aiErrorMessages';

/**
 * Posts the user's text to `url` and passes the response to `onDraft`.
 *
 * @param {{url: string, initialText?: string, onDraft: (draft: object) => void, onClose: () => void,
 *   texts: Record<'title' | 'label' | 'placeholder' | 'hint' | 'tooLong' | 'offline', string>}} props
 */
export function PasteSheet({ url, texts, initialText = '', onDraft, onClose }) {
  const dispatch = useDispatch();
  const { clipboard } = useServices();
  const [text, setText] = useState(initialText);
  const [abortController] = useState(() => new AbortController());
  const isTooLong = text.length > MAX_LENGTHS.PastedText.text;

  const { startCall, isRunning, isOffline, errorMessage } = useServerCall(
    async () => {
      const request = { method: 'post', url, data: { text } };
      onDraft(await dispatch(callApi({ ...request, signal: abortController.signal })));
    },
    { messages: AI_ERROR_MESSAGES },
  );

  // A late response must not overwrite what the user types after closing the sheet.
  function abortAndClose() {
    abortController.abort();
    onClose();
  }

  const message = isOffline ? texts.offline : errorMessage;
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
    <Sheet isOpen title={texts.title} footer={footer} onClose={abortAndClose}>
      <Field label={texts.label} hint={texts.hint} error={isTooLong ? texts.tooLong : undefined}>
        <Input
          multiline
          aria-label={texts.label}
          placeholder={texts.placeholder}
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
