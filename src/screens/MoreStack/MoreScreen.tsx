import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ConsoleSection } from '../ConsoleStack/components/more/ConsoleSection';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { DiarySection } from './components/DiarySection';
import { SettingsSection } from './components/SettingsSection';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.more')} hasBand>
      <ConsoleSection />
      <AccountSection />
      <DiarySection />
      <SettingsSection />
      <AboutSection />
    </Screen>
  );
}
