import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ChoiceField, RowCard, SwitchField, TextField } from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import { ChaperoneField } from '../../tournaments/components/ChaperoneField';
import { STATUS_LABELS } from '../../tournaments/tournamentLabels';
import { PinField } from '../../venue/components/PinField';
import { getCurrentPin } from '../tournamentForm';

function VenuePinField() {
  const [address, city] = useWatch({ name: ['address', 'city'] });
  const { value, onChange } = useController({ name: 'pin' }).field;
  return (
    <PinField
      pin={getCurrentPin({ pin: value, address, city })}
      onChange={(pin) => onChange(pin && { ...pin, address, city })}
    />
  );
}

const STATUS_OPTIONS = toOptions(STATUS_LABELS);

function StatusFields() {
  const status = useWatch({ name: 'status' });
  return (
    <>
      <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} />
      {status === 'entered' ? (
        <SwitchField
          name="isAlternate"
          label="On the alternate list"
          hint="Waiting for a spot in the draw"
        />
      ) : null}
    </>
  );
}

/** The rarely used fields. They unfold once one of them has a value, so none is saved unseen. */
export function MoreFields({ isNew }) {
  const [status, ...texts] = useWatch({ name: ['status', 'chaperoneName', 'sourceUrl', 'notes'] });
  const [isOpen, setIsOpen] = useState(!isNew);
  if (!isOpen && (status !== 'planned' || texts.some(Boolean))) {
    setIsOpen(true);
  }

  if (!isOpen) {
    return (
      <RowCard
        icon="plus"
        title="More details"
        subtitle="Status, going with, map pin, link and notes"
        aria-expanded={false}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <>
      <VenuePinField />
      <StatusFields />
      <ChaperoneField />
      <TextField
        name="sourceUrl"
        label="Tournament page"
        icon="link-variant"
        placeholder="Paste a link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Tournament.sourceUrl}
      />
      <TextField
        name="notes"
        label="Notes"
        placeholder="Doubles partner, check-in time, parking"
        multiline
        maxLength={MAX_LENGTHS.Tournament.notes}
      />
    </>
  );
}
