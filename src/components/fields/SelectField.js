import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from './PickerField';

export function SelectField({ name, options, placeholder = 'Choose', ...fieldProps }) {
  const controller = useController({ name });
  const { value, onChange } = controller.field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      controller={controller}
      text={options.find((option) => option.value === value)?.label}
      placeholder={placeholder}
      hasChevron
      onOpen={() => setIsOpen(true)}
      {...fieldProps}
    >
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
