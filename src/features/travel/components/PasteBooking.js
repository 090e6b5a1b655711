import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Field } from '../../../components';
import { selectAccount, selectIsOffline } from '../../../store';
import { PasteSheet } from '../../ai/components/PasteSheet';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { useItinerary } from '../hooks/useItinerary';
import { omitCancelled } from '../itinerary';
import { getDraftValues, omitSavedBookings } from '../pastedBooking';

const TEXTS = {
  title: 'Paste a confirmation',
  label: 'Confirmation e-mail or message',
  placeholder: 'For a flight, hotel or rental car',
  hint: 'This text goes to the AI provider. Leave out card numbers.',
  tooLong: 'That’s too long. Paste only the part with the booking.',
  offline: 'Reading a confirmation needs a connection.',
};

/** Fills `form` from a pasted confirmation. Nothing is saved until the user saves the form. */
export function PasteBooking({ form, tournament, initialDraft }) {
  const savedItems = omitCancelled(useItinerary(tournament));
  const familyCurrency = useSelector((state) => selectAccount(state).family.currency);
  const isOffline = useSelector(selectIsOffline);
  const { requestConsent, consentSheet } = useAiConsent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [appliedDraft, setAppliedDraft] = useState(null);
  const [isAlreadySaved, setIsAlreadySaved] = useState(false);

  async function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(await requestConsent());
  }

  function applyDraft(pastedDraft) {
    const draft = omitSavedBookings(pastedDraft, savedItems);
    setIsSheetOpen(false);
    setIsAlreadySaved(!draft);
    if (!draft) {
      return;
    }
    const values = getDraftValues(draft, { previousDraft: appliedDraft, familyCurrency });
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
    setAppliedDraft(draft);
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
      {isAlreadySaved ? (
        <Banner title="Already on this trip" message="To change it, open it under Travel." />
      ) : null}
      {appliedDraft && !isAlreadySaved ? (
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
