import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CurrencySheet, Pill } from '../../../components';

/** Shows and changes the form's `currency`. `onChange` is called after a change. */
export function CurrencyPill({ onChange }) {
  const { field } = useController({ name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(currency) {
    field.onChange(currency);
    onChange?.(currency);
  }

  return (
    <>
      <Pill
        label={field.value}
        aria-label={`Currency, ${field.value}`}
        trailingIcon="chevron-down"
        onPress={handleOpen}
      />
      <CurrencySheet
        isOpen={isOpen}
        value={field.value}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
