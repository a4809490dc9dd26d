import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormTextField } from '../../../components/common/FormTextField';
import type { PatientInput } from '../../../shared/domain/reception/patient';

export function PatientFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<PatientInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="patientName"
        label={t('reception.patient.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('patientBirthDate')}
      />
      <FormDateField
        control={control}
        name="patientBirthDate"
        label={t('reception.patient.birthDate')}
        isOptional
      />
      <FormTextField
        control={control}
        name="callbackPhone"
        label={t('reception.patient.phone')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
