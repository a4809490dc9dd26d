import { useState, type ReactElement } from 'react';
import type { TimeOfDay } from '../../shared/domain/calendarDate';
import { DatePicker } from './DatePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={fieldProps.label}
          value={`2000-01-01T${value}`}
          onChange={pickedValue => onChange(pickedValue.slice(11))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
