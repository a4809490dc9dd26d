import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { showErrorToast } from '../../../components/common/toast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useDevice } from '../../../services/device/DeviceContext';
import type { Provider } from '../../../shared/domain/practice/provider';
import { formatContactText } from './formatContactText';

export function ShareContactButton({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useDevice();

  function shareContact(): void {
    const text = formatContactText(provider.details, provider.schedule?.hours ?? [], formatter);
    sharing.shareText(text).catch(() => showErrorToast(t('errors.unexpected')));
  }

  return (
    <IconButton icon="share-outline" label={t('providers.contact.share')} onPress={shareContact} />
  );
}
