import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { selectIsBackupDue, selectIsDiaryEmpty } from '../../shared/redux/diary/backupSelectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { RestoreButton } from './RestoreButton';

/** Offers Restore in an empty diary, and asks for a backup file when one is due. */
export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isDiaryEmpty = useAppSelector(selectIsDiaryEmpty);
  const isBackupDue = useAppSelector(state => selectIsBackupDue(state, now));

  if (isDiaryEmpty) {
    return (
      <Card>
        <Text variant="secondary" color="textMuted">
          {t('more.restore.offer')}
        </Text>
        <RestoreButton />
      </Card>
    );
  }
  if (isBackupDue) {
    return (
      <Notice
        tone="warning"
        icon="archive"
        message={t('more.backup.prompt')}
        action={{
          label: t('more.backup.promptAction'),
          onPress: () => navigation.navigate('Backup'),
        }}
      />
    );
  }
  return null;
}
