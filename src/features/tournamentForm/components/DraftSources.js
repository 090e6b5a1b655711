import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Field } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { selectAccount, selectIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import { PasteSheet } from '../../ai/components/PasteSheet';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { NEXT_YEAR_NOTICE } from '../../tournaments/copies';
import { getDraftValues, omitConflictingTimezone, setFormValues } from '../draftValues';
import { LastYearSheet } from './LastYearSheet';

const MIN_BUTTON_WIDTH = 160;
const PASTE_TEXTS = {
  title: 'Paste its page',
  label: 'Text of the tournament’s page or e-mail',
  placeholder: 'Select all on the page, copy it and paste it here',
  hint: 'This text goes to the AI provider.',
  tooLong: 'That’s too long. Paste only the part with the dates and deadlines.',
  offline: 'Reading a page needs a connection.',
};

const describePaste = ({ entryDeadline }) =>
  entryDeadline
    ? 'Filled in from your text. Check it before you save, the deadlines above all.'
    : 'Filled in from your text. We found no entry deadline with a date, time and zone, so add it below.';

/** Fills `form` from a pasted page or last year's edition. Nothing is saved until the form is. */
export function DraftSources({ form, playerId }) {
  const { clipboard } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const familyTimezone = useSelector((state) => selectAccount(state).family.timezone);
  const { requestConsent, consentSheet } = useAiConsent();
  const [copiedText, setCopiedText] = useState(null);
  const [isLastYearOpen, setIsLastYearOpen] = useState(false);
  const [applied, setApplied] = useState(null);
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  async function openPasteSheet() {
    Keyboard.dismiss();
    if (await requestConsent()) {
      setCopiedText(await clipboard.getText());
    }
  }

  function openLastYearSheet() {
    Keyboard.dismiss();
    setIsLastYearOpen(true);
  }

  // An earlier draft is undone first, so that its deadlines do not stay under this one's name.
  function applyDraft(draft, notice) {
    setFormValues(form, applied?.replacedValues ?? {});
    const values = getDraftValues(omitConflictingTimezone(draft, form.getValues()), familyTimezone);
    const replacedValues = Object.fromEntries(
      Object.keys(values).map((name) => [name, form.getValues(name)]),
    );
    setFormValues(form, values);
    setApplied({ notice, replacedValues });
    setCopiedText(null);
  }

  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    style: [styles.button, { flexBasis }],
  };
  return (
    <>
      <Field hint={isOffline ? PASTE_TEXTS.offline : undefined}>
        <View style={styles.row}>
          <Button
            {...buttonProps}
            icon="clipboard-outline"
            label={PASTE_TEXTS.title}
            isDisabled={isOffline}
            onPress={openPasteSheet}
          />
          <Button
            {...buttonProps}
            icon="history"
            label="From last year"
            onPress={openLastYearSheet}
          />
        </View>
      </Field>
      {applied ? <Banner message={applied.notice} /> : null}
      {consentSheet}
      {copiedText === null ? null : (
        <PasteSheet
          url="/v1/assistant/tournament-drafts"
          texts={PASTE_TEXTS}
          initialText={copiedText}
          onDraft={(draft) => applyDraft(draft, describePaste(draft))}
          onClose={() => setCopiedText(null)}
        />
      )}
      {isLastYearOpen ? (
        <LastYearSheet
          playerId={playerId}
          onDraft={(draft) => applyDraft(draft, NEXT_YEAR_NOTICE)}
          onClose={() => setIsLastYearOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
