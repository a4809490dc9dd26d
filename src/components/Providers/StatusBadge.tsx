import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenStatus } from '../../shared/domain/practice/openStatus';
import { Badge } from '../common/Badge';

export function StatusBadge({ status }: { status: OpenStatus }): ReactElement {
  const { t } = useTranslation();
  if (status.state === 'unknown') {
    return <Badge label={t('providers.status.unknown')} />;
  }
  if (status.state === 'open') {
    return <Badge label={t('providers.status.open')} tone="success" hasDot />;
  }
  if (status.coverName) {
    const label = t('providers.status.cover', { name: status.coverName });
    return <Badge label={label} tone="warning" hasDot />;
  }
  return <Badge label={t('providers.status.closed')} hasDot />;
}
