import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBackupError } from '../../shared/domain/backup/BackupError';
import { pickBackup } from '../../shared/redux/diary/backupThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RestoreSheet } from './RestoreSheet';

/** Picks a backup file, then shows its preview or the reason why it was refused. */
export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // `gcTime` releases the parsed file, which can be large, as soon as the sheet closes.
  const {
    mutate,
    reset,
    isPending,
    error,
    data: preview,
  } = useMutation({ mutationFn: () => dispatch(pickBackup()), gcTime: 0 });
  return (
    <>
      {error && <Notice tone="danger" message={describeBackupError(error, t)} />}
      <Button
        label={t('more.restore.pick')}
        icon="folder-open-outline"
        variant="outline"
        isLoading={isPending}
        onPress={mutate}
      />
      {preview && <RestoreSheet preview={preview} onClose={reset} />}
    </>
  );
}
