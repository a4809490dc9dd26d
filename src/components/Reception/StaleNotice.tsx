import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/getErrorMessage';

interface StaleNoticeProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Above loaded content: says so while the device is offline or after a refresh has failed. */
export function StaleNotice({ error, onRetry }: StaleNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !error) {
    return null;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isOnline ? getErrorMessage(error) : t('common.noConnection')}
      message={t('reception.outdated')}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
