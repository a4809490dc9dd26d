import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useConfirmedAction } from '../hooks/useConfirmedAction';

interface ConfirmDeleteButtonProps {
  /** The section of the console's texts that has the wording. */
  subject: 'absences' | 'news' | 'forms';
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
}

export function ConfirmDeleteButton({
  subject,
  onDelete,
  onDeleted,
}: ConfirmDeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { startAction, isPending } = useConfirmedAction({
    confirmation: {
      title: t(`console.${subject}.delete.title`),
      message: t(`console.${subject}.delete.message`),
      confirmLabel: t('common.delete'),
    },
    performAction: onDelete,
    successMessage: t(`console.${subject}.delete.done`),
    onDone: () => onDeleted(),
  });
  return (
    <Button
      label={t(`console.${subject}.delete.label`)}
      icon="trash-outline"
      variant="dangerTonal"
      isLoading={isPending}
      onPress={startAction}
    />
  );
}
