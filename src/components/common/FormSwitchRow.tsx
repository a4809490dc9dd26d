import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from './FormTextField';
import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps {
  label: string;
  description?: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledFieldProps<Values, Output> & FormSwitchRowProps): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
