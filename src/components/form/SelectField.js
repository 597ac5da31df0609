import { useState } from 'react';

import { OptionSheet } from '../OptionSheet';
import { PressableField } from './PressableField';

/** A field whose value is chosen from `options` in an OptionSheet. */
export function SelectField({ options, value, onChange, placeholder = 'Choose', ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...fieldProps}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
