import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { selectLastBackupAt } from '../../shared/redux/diary/backupSelectors';
import { useAppSelector } from '../../shared/redux/hooks';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  return lastBackupAt === null
    ? t('more.backup.never')
    : t('more.backup.last', { time: formatDateTime(lastBackupAt, now) });
}
