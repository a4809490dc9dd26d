import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import { Field } from '../../../../components/common/Field';
import { FormTextField } from '../../../../components/common/FormTextField';
import { useGetConsoleSummary } from '../../../../services/api/generated/api';
import { SLOT_LENGTHS_MINUTES } from '../../../../shared/domain/console/slotSchemas';
import { usePracticeId } from '../../hooks/usePracticeId';

interface SlotFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** The length and the label of new slots. */
export function SlotFields<Values extends { minutes: number; label: string }, Output>({
  control,
}: SlotFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const knownLabels = useGetConsoleSummary(usePracticeId()).data?.slotLabels ?? [];
  const { field: minutesField } = useController({ control, name: 'minutes' as FieldPath<Values> });
  const { field: labelField } = useController({ control, name: 'label' as FieldPath<Values> });
  return (
    <Card>
      <Field label={t('console.slot.length')}>
        <ChipGroup<number | string>
          label={t('console.slot.length')}
          options={SLOT_LENGTHS_MINUTES.map(value => ({ value, label: String(value) }))}
          value={minutesField.value}
          onChange={minutesField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name={labelField.name}
        label={t('console.slot.label')}
        hint={t('console.slot.labelHint')}
        isOptional
        autoCapitalize="words"
      />
      {knownLabels.length > 0 && (
        <ChipGroup<number | string>
          label={t('console.slot.label')}
          options={knownLabels.map(value => ({ value, label: value }))}
          value={labelField.value}
          onChange={labelField.onChange}
        />
      )}
    </Card>
  );
}
