import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../../components/common/languageOptions';
import { ListCard } from '../../../components/common/ListCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { GLUCOSE_UNITS } from '../../../shared/domain/diary/vitalReading';
import { AppLockRow } from './AppLockRow';
import { SettingRow } from './SettingRow';

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  const systemOption = { value: 'system', label: t('more.settings.system') } as const;
  return (
    <>
      <SectionHeader title={t('more.settings.title')} />
      <ListCard>
        <SettingRow
          name="language"
          icon="language-outline"
          label={t('more.settings.language')}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
        />
        <SettingRow
          name="theme"
          icon="contrast-outline"
          label={t('more.settings.theme')}
          options={[
            systemOption,
            { value: 'light', label: t('more.settings.light') },
            { value: 'dark', label: t('more.settings.dark') },
          ]}
        />
        <SettingRow
          name="glucoseUnit"
          icon="water-outline"
          label={t('more.settings.glucoseUnit')}
          options={GLUCOSE_UNITS.map(unit => ({ value: unit, label: unit }))}
        />
        <AppLockRow />
      </ListCard>
    </>
  );
}
