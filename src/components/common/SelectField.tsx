import { useState, type ReactElement } from 'react';
import type { FieldProps } from './Field';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
