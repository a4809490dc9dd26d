import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { AboutSection } from './components/AboutSection';
import { DiarySection } from './components/DiarySection';
import { SettingsSection } from './components/SettingsSection';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.more')} hasBand>
      <DiarySection />
      <SettingsSection />
      <AboutSection />
    </Screen>
  );
}
