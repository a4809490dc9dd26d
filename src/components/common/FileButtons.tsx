import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { showErrorToast, showToast } from './toast';
import { useDevice } from '../../services/device/DeviceContext';
import type { LocalFile } from '../../services/device/Files';

interface FileButtonsProps {
  getFile: () => LocalFile | Promise<LocalFile>;
  shareVariant?: 'primary' | 'tonal';
}

export function FileButtons({ getFile, shareVariant = 'primary' }: FileButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (method: 'shareFile' | 'saveFile') => sharing[method](await getFile()),
    onSuccess: (result, method) => {
      if (method === 'saveFile' && result === 'completed') {
        showToast(t('common.saved'));
      }
    },
    onError: () => showErrorToast(t('daily.shareFailed')),
  });
  return (
    <ButtonRow>
      <Button
        label={t('common.save')}
        icon="download-outline"
        variant="tonal"
        disabled={isPending}
        isLoading={isPending && variables === 'saveFile'}
        onPress={() => mutate('saveFile')}
      />
      <Button
        label={t('common.share')}
        icon="share-outline"
        variant={shareVariant}
        disabled={isPending}
        isLoading={isPending && variables === 'shareFile'}
        onPress={() => mutate('shareFile')}
      />
    </ButtonRow>
  );
}
