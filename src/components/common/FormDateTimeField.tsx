import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';
import type { ControlledFieldProps } from './FormTextField';

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledFieldProps<Values, Output> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
