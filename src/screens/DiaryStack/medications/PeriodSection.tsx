import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormTextField } from '../../../components/common/FormTextField';
import { useFormatter } from '../../../hooks/useFormatter';
import { ExpandableSection } from '../components/ExpandableSection';
import type { MedicationFormValues } from './medicationForm';

export function PeriodSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { control, getValues } = useFormContext<MedicationFormValues>();
  const [{ startDate, endDate, rxcui }] = useState(() => getValues());
  return (
    <ExpandableSection
      icon="calendar"
      title={t('diary.medications.period')}
      summary={t('diary.medications.periodSummary', { date: formatDate(startDate) })}
      isInitiallyOpen={[endDate, rxcui].some(Boolean)}
    >
      <FormDateField control={control} name="startDate" label={t('diary.medications.startDate')} />
      <FormDateField
        control={control}
        name="endDate"
        label={t('diary.medications.endDate')}
        isOptional
      />
      <FormTextField
        control={control}
        name="rxcui"
        label={t('diary.medications.rxcui')}
        hint={t('diary.medications.rxcuiHint')}
        inputMode="numeric"
        isOptional
      />
    </ExpandableSection>
  );
}
