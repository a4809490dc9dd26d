import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/common/Footnote';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SwitchRow } from '../../components/common/SwitchRow';
import { showErrorToast } from '../../components/common/toast';
import { useDevice } from '../../services/device/DeviceContext';
import {
  LOCK_TIMEOUTS_MINUTES,
  type AppLockSettings,
} from '../../shared/redux/appLock/appLockSettingsSlice';
import { updateAppLockSettings } from '../../shared/redux/appLock/appLockThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';

export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { authentication } = useDevice();
  const settings = useAppSelector(state => state.appLockSettings);
  const [isSaving, setIsSaving] = useState(false);
  // As a query it is read again when the user returns from the system settings.
  const { data: isAvailable } = useQuery({
    queryKey: ['deviceAuthenticationAvailability'],
    queryFn: () => authentication.isAvailable(),
  });

  async function saveSettings(changes: Partial<AppLockSettings>): Promise<void> {
    setIsSaving(true);
    try {
      await dispatch(updateAppLockSettings(changes));
    } catch {
      showErrorToast(t('lock.settings.saveFailed'));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen title={t('lock.title')}>
      {isAvailable === false && (
        <Notice
          tone="warning"
          title={t('lock.settings.unavailableTitle')}
          message={t('lock.settings.unavailable')}
        />
      )}
      <ListCard>
        <SwitchRow
          label={t('lock.settings.enable')}
          description={t('lock.settings.enableDescription')}
          value={settings.isEnabled}
          disabled={isSaving || !(isAvailable || settings.isEnabled)}
          onChange={isEnabled => saveSettings({ isEnabled })}
        />
        {settings.isEnabled && (
          <SwitchRow
            label={t('lock.settings.emergencyCard')}
            description={t('lock.settings.emergencyCardDescription')}
            value={settings.isEmergencyCardReadable}
            onChange={isEmergencyCardReadable => saveSettings({ isEmergencyCardReadable })}
          />
        )}
      </ListCard>
      {settings.isEnabled && (
        <>
          <SectionHeader title={t('lock.settings.timeout')} />
          <ListCard>
            {LOCK_TIMEOUTS_MINUTES.map(timeoutMinutes => (
              <OptionRow
                key={timeoutMinutes}
                role="radio"
                label={t(`lock.settings.timeouts.${timeoutMinutes}`)}
                isChecked={timeoutMinutes === settings.timeoutMinutes}
                onPress={() => saveSettings({ timeoutMinutes })}
              />
            ))}
          </ListCard>
        </>
      )}
      <Footnote text={t('lock.settings.appSwitcher')} />
    </Screen>
  );
}
