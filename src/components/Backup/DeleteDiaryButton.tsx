import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEverything } from '../../shared/redux/diary/backupThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { showErrorToast, showToast } from '../common/toast';

interface DeleteDiaryButtonProps {
  /** Runs after the confirmation. Nothing is deleted if it resolves to false. */
  prepareDeletion?: () => Promise<boolean>;
  onDeleted?: () => void;
}

export function DeleteDiaryButton({
  prepareDeletion,
  onDeleted,
}: DeleteDiaryButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(deleteEverything()),
    onSuccess: () => {
      showToast(t('more.delete.done'));
      onDeleted?.();
    },
    onError: () => showErrorToast(t('more.delete.failed')),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('more.delete.question'),
      message: t('more.delete.warning'),
      confirmLabel: t('more.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (!prepareDeletion || (await prepareDeletion()))) {
      mutate();
    }
  }

  return (
    <Button
      label={t('more.delete.title')}
      icon="trash-outline"
      variant="dangerTonal"
      isLoading={isPending}
      onPress={confirmDeletion}
    />
  );
}
