import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitchRow } from '../../../components/common/FormSwitchRow';
import { FormTextField } from '../../../components/common/FormTextField';
import { ExpandableSection } from '../components/ExpandableSection';
import { DoseTimesField } from './DoseTimesField';
import { suggestDoseTime, type MedicationFormValues } from './medicationForm';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleSection(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, formState } = useFormContext<MedicationFormValues>();
  const hasDoseTimes = useWatch({ control, name: 'doseTimes' }).length > 0;
  const hasError = !!(formState.errors.weekdays ?? formState.errors.unitsPerDose);
  return (
    <ExpandableSection
      icon="alarm"
      title={t('diary.medications.times')}
      summary={t('diary.medications.timesSummary')}
      isInitiallyOpen={hasDoseTimes}
      onOpen={() => setValue('doseTimes', [suggestDoseTime([])], { shouldDirty: true })}
    >
      <DoseTimesField />
      {(hasDoseTimes || hasError) && (
        <>
          <WeekdaysField />
          <FormTextField
            control={control}
            name="unitsPerDose"
            label={t('diary.medications.unitsPerDose')}
            hint={t('diary.medications.unitsPerDoseHint')}
            inputMode="decimal"
          />
          <FormSwitchRow
            control={control}
            name="isReminderEnabled"
            label={t('diary.medications.remind')}
          />
        </>
      )}
    </ExpandableSection>
  );
}
