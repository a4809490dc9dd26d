import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import { ExpandableSection } from '../components/ExpandableSection';
import { ProviderField } from '../components/ProviderField';
import type { MedicationFormValues } from './medicationForm';

export function RefillSection(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<MedicationFormValues>();
  const { stock, packSize, providerId, providerName } = getValues();
  return (
    <ExpandableSection
      icon="cube"
      title={t('diary.medications.refill')}
      summary={t('diary.medications.refillSummary')}
      isInitiallyOpen={[stock.units, packSize, providerId, providerName].some(Boolean)}
    >
      <FormTextField
        control={control}
        name="stock.units"
        label={t('diary.medications.stock')}
        hint={t('diary.medications.stockHint')}
        inputMode="decimal"
        isOptional
      />
      <FormTextField
        control={control}
        name="packSize"
        label={t('diary.medications.packSize')}
        inputMode="numeric"
        isOptional
      />
      <ProviderField label={t('diary.medications.prescriber')} />
    </ExpandableSection>
  );
}
