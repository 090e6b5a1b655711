import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CurrencySheet, Pill } from '../../../components';

/** Shows and changes the form's `currency`. */
export function CurrencyPill({ control }) {
  const { field } = useController({ control, name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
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
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
