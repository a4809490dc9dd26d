import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useDevice } from '../../services/device/DeviceContext';
import { getLocalDate, parseTypedDate } from '../../shared/domain/calendarDate';
import { DatePicker } from './DatePicker';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface DateFieldProps extends FieldProps {
  ref?: Ref<TextInput>;
  /** A calendar date, null if empty, or the typed text if it is no date, for validation to refuse. */
  value: string | null;
  onChange: (value: string | null) => void;
}

function convertTextToValue(text: string): string | null {
  return text.trim() === '' ? null : (parseTypedDate(text) ?? text);
}

/** A calendar date that can be typed or picked. */
export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { formatDate } = useFormatter();
  const [typedText, setTypedText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseTypedDate(value ?? '');
  const formattedValue = date ? formatDate(date, 'numeric') : (value ?? '');
  return (
    <>
      <TextField
        {...fieldProps}
        placeholder={t('common.date.placeholder')}
        inputMode="decimal"
        value={convertTextToValue(typedText) === value ? typedText : formattedValue}
        onChangeText={text => {
          setTypedText(text);
          onChange(convertTextToValue(text));
        }}
        onBlur={() => setTypedText(formattedValue)}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('common.date.pick', { label: fieldProps.label })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={fieldProps.label}
          value={`${date ?? getLocalDate(clock.getNow())}T12:00`}
          onChange={pickedValue => onChange(pickedValue.slice(0, 10))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
