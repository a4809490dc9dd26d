import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/common/toast';
import { useDevice } from '../services/device/DeviceContext';

interface ContactActions {
  callPhone(phoneNumber: string): void;
  openRoute(address: string): void;
}

/** If no app can handle an action, the user is shown the number or the address. */
export function useContactActions(): ContactActions {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  return {
    callPhone: phoneNumber => {
      externalApps
        .callPhone(phoneNumber)
        .catch(() => showErrorToast(t('common.callFailed', { phoneNumber })));
    },
    openRoute: address => {
      externalApps
        .openRoute(address)
        .catch(() => showErrorToast(t('common.routeFailed', { address })));
    },
  };
}
