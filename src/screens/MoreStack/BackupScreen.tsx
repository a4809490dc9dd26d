import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '../../components/Backup/ExportButtons';
import { RestoreButton } from '../../components/Backup/RestoreButton';
import { useLastBackupText } from '../../components/Backup/useLastBackupText';
import { Badge } from '../../components/common/Badge';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useNow } from '../../hooks/useNow';
import { selectIsBackupDue } from '../../shared/redux/diary/backupSelectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { InfoCard } from '../../components/common/InfoCard';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isBackupDue = useAppSelector(state => selectIsBackupDue(state, now));
  const lastBackupText = useLastBackupText();
  return (
    <Screen title={t('more.backup.title')} hasBand>
      <InfoCard
        icon="archive"
        title={t('more.backup.exportTitle')}
        text={t('more.backup.exportText')}
      >
        <Badge label={lastBackupText} tone={isBackupDue ? 'warning' : 'neutral'} />
        <Notice tone="info" icon="eye" message={t('more.backup.readableByAnyone')} />
        <ExportButtons />
      </InfoCard>
      <InfoCard icon="phone-portrait" title={t('more.restore.title')} text={t('more.restore.text')}>
        <RestoreButton />
      </InfoCard>
    </Screen>
  );
}
