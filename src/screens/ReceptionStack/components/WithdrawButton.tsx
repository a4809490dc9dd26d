import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { updateRequest } from '../../../services/api/generated/api';
import type { RequestResponse } from '../../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { invalidateRequest } from '../../../services/api/invalidateRequest';

export function WithdrawButton({ request }: { request: RequestResponse }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const withdrawal = useMutation({
    mutationFn: () => updateRequest(request.id, { status: 'withdrawn' }),
    onSuccess: () => showToast(t('reception.requests.withdrawn')),
    onError: error => showErrorToast(getErrorMessage(error)),
    // After a conflict this shows the status that won.
    onSettled: () => invalidateRequest(queryClient, request.id),
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reception.requests.withdrawTitle'),
      message: t('reception.requests.withdrawMessage', { practiceName: request.practiceName }),
      confirmLabel: t('reception.requests.withdraw'),
      cancelLabel: t('reception.requests.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate();
    }
  }

  return (
    <Button
      label={t('reception.requests.withdraw')}
      variant="outline"
      disabled={!isOnline}
      isLoading={withdrawal.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
