import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { applyLanguage } from '../../locales/i18n';
import { useDevice } from '../../services/device/DeviceContext';
import type { AppStore, StoreLoader } from '../../shared/redux/store';
import { FailureScreen } from './FailureScreen';

interface StoreProviderProps {
  loadStore: StoreLoader;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the stored settings have been read. */
export function StoreProvider({ loadStore, children }: StoreProviderProps): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const [store, setStore] = useState<AppStore | 'loading' | 'failed'>('loading');

  const startLoading = useCallback(() => {
    loadStore().then(setStore, () => {
      applyLanguage('system', device.getPreferredLanguages());
      setStore('failed');
    });
  }, [loadStore, device]);
  useEffect(startLoading, [startLoading]);

  if (store === 'loading') {
    return null;
  }
  if (store === 'failed') {
    return (
      <FailureScreen
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={startLoading}
      />
    );
  }
  return <Provider store={store}>{children}</Provider>;
}
