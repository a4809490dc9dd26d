import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { describeBackupError } from '../../shared/domain/backup/BackupError';
import { COLLECTION_NAMES } from '../../shared/domain/diary/collections';
import { syncAccount } from '../../shared/redux/account/syncAccount';
import { selectIsDiaryEmpty } from '../../shared/redux/diary/backupSelectors';
import { restoreBackup, type BackupPreview } from '../../shared/redux/diary/backupThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { requestPermissionIfRemindersExist } from '../../shared/redux/reminders/reminderThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { showToast } from '../common/toast';

interface RestoreSheetProps {
  preview: BackupPreview;
  onClose: () => void;
}

export function RestoreSheet({
  preview: { backup, counts },
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const dispatch = useAppDispatch();
  const isDiaryEmpty = useAppSelector(selectIsDiaryEmpty);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => dispatch(restoreBackup(backup)),
    onSuccess: () => {
      // A booking may have been cancelled since the backup was made.
      void dispatch(syncAccount());
      void dispatch(requestPermissionIfRemindersExist());
      onClose();
      showToast(t('more.restore.done'));
    },
  });
  return (
    <BottomSheet title={t('more.restore.question')} onClose={onClose}>
      <Text color="textMuted">
        {t('more.restore.createdAt', { time: formatDateTime(backup.exportedAt, now) })}
      </Text>
      <Column gap="xs">
        {COLLECTION_NAMES.filter(name => counts[name] > 0).map(name => (
          <Row key={name} accessible wrap justify="space-between">
            <Text>{t(`records.collections.${name}`)}</Text>
            <Text weight="bold">{counts[name]}</Text>
          </Row>
        ))}
      </Column>
      {!isDiaryEmpty && <Notice tone="warning" message={t('more.restore.warning')} />}
      {error && <Notice tone="danger" message={describeBackupError(error, t)} />}
      <Button
        label={isDiaryEmpty ? t('more.restore.confirm') : t('more.restore.confirmReplace')}
        variant={isDiaryEmpty ? 'primary' : 'danger'}
        isLoading={isPending}
        onPress={mutate}
      />
    </BottomSheet>
  );
}
