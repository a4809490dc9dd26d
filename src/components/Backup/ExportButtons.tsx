import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportBackup } from '../../shared/redux/diary/backupThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { showToast } from '../common/toast';

export function ExportButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: (destination: 'save' | 'share') => dispatch(exportBackup(destination)),
    onSuccess: result => {
      if (result === 'completed') {
        showToast(t('more.backup.exported'));
      }
    },
  });
  return (
    <>
      {isError && <Notice tone="danger" message={t('more.backup.exportFailed')} />}
      <Button
        label={t('more.backup.save')}
        icon="download-outline"
        disabled={isPending}
        isLoading={isPending && variables === 'save'}
        onPress={() => mutate('save')}
      />
      <Button
        label={t('more.backup.share')}
        icon="share-outline"
        variant="tonal"
        disabled={isPending}
        isLoading={isPending && variables === 'share'}
        onPress={() => mutate('share')}
      />
    </>
  );
}
