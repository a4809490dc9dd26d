import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormTextField } from '../../../components/common/FormTextField';
import type { PatientInput } from '../../../shared/domain/reception/patient';
import { selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

export function PatientFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<PatientInput>();
  const profileId = useWatch({ control, name: 'profileId' });
  const profile = useAppSelector(selectProfiles).find(({ id }) => id === profileId);
  return (
    <>
      <FormTextField
        control={control}
        name="patientName"
        label={t('reception.patient.name')}
        hint={profile?.name === '' ? t('reception.patient.nameHint') : undefined}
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
