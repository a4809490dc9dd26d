import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { EmergencyCallButtons } from '../../components/Emergency/EmergencyCallButtons';
import { EmergencyLinks } from './components/EmergencyLinks';
import { OpenNowSection } from './components/OpenNowSection';
import { OpenSavedProviders } from './components/OpenSavedProviders';

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.emergency')}>
      <EmergencyCallButtons />
      <EmergencyLinks />
      <OpenSavedProviders />
      <OpenNowSection />
    </Screen>
  );
}
