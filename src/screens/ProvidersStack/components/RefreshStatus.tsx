import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/common/Footnote';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { getErrorMessage } from '../../../services/api/getErrorMessage';

interface RefreshStatusProps {
  fetchedAt: string | null;
  error: unknown;
  onRetry: () => void;
}

/** Says how old the cached data is, and why it could not be refreshed. */
export function RefreshStatus({
  fetchedAt,
  error,
  onRetry,
}: RefreshStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();
  const lastUpdated =
    fetchedAt && t('providers.lastUpdated', { time: formatDateTime(fetchedAt, now) });

  if (!error) {
    return lastUpdated ? <Footnote text={lastUpdated} /> : null;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={lastUpdated ? getErrorMessage(error) : undefined}
      message={lastUpdated ?? getErrorMessage(error)}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
