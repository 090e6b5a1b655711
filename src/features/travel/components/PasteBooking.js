import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Field } from '../../../components';
import { selectIsOffline } from '../../../store';
import { PasteSheet } from '../../ai/components/PasteSheet';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { getDraftValues } from '../travelForm';

const TEXTS = {
  title: 'Paste a confirmation',
  label: 'Confirmation e-mail or message',
  placeholder: 'For a flight, hotel or rental car',
  hint: 'This text goes to the AI provider. Leave out card numbers.',
  tooLong: 'That’s too long. Paste only the part with the booking.',
  offline: 'Reading a confirmation needs a connection.',
};

/** Fills `form` from a pasted confirmation. Nothing is saved until the user saves the form. */
export function PasteBooking({ form, initialDraft }) {
  const isOffline = useSelector(selectIsOffline);
  const { requestConsent, consentSheet } = useAiConsent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [appliedDraft, setAppliedDraft] = useState(null);

  async function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(await requestConsent());
  }

  function applyDraft(draft) {
    for (const [name, value] of Object.entries(getDraftValues(draft, appliedDraft))) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
    setAppliedDraft(draft);
    setIsSheetOpen(false);
  }

  const applyInitialDraft = useEffectEvent(applyDraft);
  useEffect(() => {
    if (initialDraft) {
      applyInitialDraft(initialDraft);
    }
  }, [initialDraft]);

  return (
    <>
      <Field hint={isOffline ? TEXTS.offline : undefined}>
        <Button
          isCompact
          variant="secondary"
          icon="creation-outline"
          label={TEXTS.title}
          isDisabled={isOffline}
          onPress={openSheet}
        />
      </Field>
      {appliedDraft ? (
        <Banner
          title="Filled in from your text"
          message="Check it before you save, time zones too."
        />
      ) : null}
      {consentSheet}
      {isSheetOpen ? (
        <PasteSheet
          url="/v1/assistant/booking-drafts"
          texts={TEXTS}
          onDraft={applyDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
