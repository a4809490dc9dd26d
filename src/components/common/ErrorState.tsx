import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Illustration } from './Illustration';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration icon="cloud-offline" tone="neutral" />}
      title={t('common.loadFailed')}
      message={message}
    >
      <Button label={t('common.retry')} icon="refresh" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
