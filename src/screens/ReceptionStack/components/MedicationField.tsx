import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Field } from '../../../components/common/Field';
import { FormTextField } from '../../../components/common/FormTextField';
import { OptionRow } from '../../../components/common/OptionRow';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getMedicationLabel } from '../../../shared/domain/diary/medication';
import type { RequestInput } from '../../../shared/domain/reception/request';
import { toggleItem } from '../../../shared/domain/toggleItem';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Offers the chosen profile's medications that have not ended, and a field for any other. */
export function MedicationField(): ReactElement {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<RequestInput>();
  const { field } = useController({ control, name: 'medications' });
  const profileId = useWatch({ control, name: 'profileId' });
  const medications = useAppSelector(state =>
    selectProfileRecords(state, 'medications', profileId ?? ''),
  );
  const today = getLocalDate(useNow());
  const activeNames = medications
    .filter(({ active, endDate }) => active && (endDate === null || endDate >= today))
    .map(getMedicationLabel);
  const names = [...new Set([...activeNames, ...field.value])].sort((first, second) =>
    first.localeCompare(second),
  );
  const label = t('reception.request.medication');

  function toggleMedication(name: string): void {
    field.onChange(toggleItem(field.value, name));
    clearErrors('typedMedication');
  }

  return (
    <>
      {names.length > 0 && (
        <Field label={label}>
          <Column role="group" aria-label={label}>
            {names.map(name => (
              <OptionRow
                key={name}
                role="checkbox"
                label={name}
                isChecked={field.value.includes(name)}
                onPress={() => toggleMedication(name)}
              />
            ))}
          </Column>
        </Field>
      )}
      <FormTextField
        control={control}
        name="typedMedication"
        label={names.length > 0 ? t('reception.request.otherMedication') : label}
        placeholder={t('reception.request.medicationPlaceholder')}
        autoCorrect={false}
      />
    </>
  );
}
