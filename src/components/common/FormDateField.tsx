import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateField } from './DateField';
import type { FieldProps } from './Field';
import type { ControlledFieldProps } from './FormTextField';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledFieldProps<Values, Output> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      ref={field.ref}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
