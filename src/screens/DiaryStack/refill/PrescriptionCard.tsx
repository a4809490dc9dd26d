import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '../../../components/common/InfoCard';
import type { Medication } from '../../../shared/domain/diary/medication';
import { RefillButton } from './RefillButton';

/** Offers a repeat prescription whether or not the stock is counted. */
export function PrescriptionCard({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  return (
    <InfoCard
      icon="receipt"
      title={t('daily.refill.repeatTitle')}
      text={t('daily.refill.repeatText')}
    >
      <RefillButton medication={medication} />
    </InfoCard>
  );
}
