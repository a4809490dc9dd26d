import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/common/Field';
import { ProfileChips } from '../../../components/Diary/ProfileChips';
import { createPatientInput, type PatientInput } from '../../../shared/domain/reception/patient';
import { selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Picking a profile fills in its name and birth date. A single profile needs no choice. */
export function ProfileField({ onChange }: { onChange?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const { control, setValue, clearErrors } = useFormContext<PatientInput>();
  const { field, fieldState } = useController({ control, name: 'profileId' });

  function selectProfile(profileId: string): void {
    if (profileId === field.value) {
      return;
    }
    const input = createPatientInput(profiles.find(({ id }) => id === profileId));
    setValue('profileId', profileId);
    setValue('patientName', input.patientName);
    setValue('patientBirthDate', input.patientBirthDate);
    clearErrors(['profileId', 'patientName', 'patientBirthDate']);
    onChange?.();
  }

  return profiles.length > 1 ? (
    <Field label={t('reception.patient.profile')} error={fieldState.error?.message}>
      <ProfileChips value={field.value} onChange={selectProfile} />
    </Field>
  ) : null;
}
