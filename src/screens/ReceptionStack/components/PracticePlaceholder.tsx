import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import type { PracticeResult } from '../../../hooks/usePractice';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import { UnavailableState } from './UnavailableState';

interface PracticePlaceholderProps extends Omit<PracticeResult, 'practice'> {
  title: string;
}

/** Stands in for a screen whose practice is not loaded. */
export function PracticePlaceholder({
  title,
  isRemoved,
  error,
  refresh,
}: PracticePlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {isRemoved ? (
        <UnavailableState message={t('errors.codes.practice_not_found')} />
      ) : (
        <LoadingPlaceholder error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
