import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from './FormTextField';
import { SelectField, type SelectFieldProps } from './SelectField';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledFieldProps<Values, Output> &
  Omit<SelectFieldProps<unknown>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
