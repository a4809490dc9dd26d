import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../locales/formatter';
import { DatePicker } from './DatePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  /** An ISO 8601 instant, shown in the device's time zone. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={capitalize(formatDateTime(value, now))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="datetime"
          title={fieldProps.label}
          value={moment(value).format('YYYY-MM-DDTHH:mm')}
          onChange={pickedValue => onChange(moment(pickedValue).toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
