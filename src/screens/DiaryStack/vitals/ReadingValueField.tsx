import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/common/TextField';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVitalUnit } from '../../../locales/vitalFormatter';
import type { ReadingFormValues } from './readingForm';

interface ReadingValueFieldProps extends TextFieldProps {
  name: 'value1' | 'value2';
}

/** The form shows the error at full width below both values, so the field only turns red. */
export function ReadingValueField({ name, ...props }: ReadingValueFieldProps): ReactElement {
  const formatter = useFormatter();
  const unit = useWatch<ReadingFormValues, 'unit'>({ name: 'unit' });
  const { field, fieldState } = useController<ReadingFormValues, typeof name>({
    name,
    rules: { deps: ['value1', 'value2'] },
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      isInvalid={fieldState.invalid}
      unit={formatVitalUnit(unit, formatter)}
      inputMode="decimal"
      isLarge
    />
  );
}
