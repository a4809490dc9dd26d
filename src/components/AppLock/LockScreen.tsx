import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { EmergencyCallButtons } from '../Emergency/EmergencyCallButtons';
import { UnlockButton } from './UnlockButton';

/** It never prompts by itself: a prompt would cover the emergency numbers. */
export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('more.appName')} hasBand>
      <EmptyState
        illustration={<Illustration icon="lock-closed" />}
        title={t('lock.locked.title')}
        message={t('lock.locked.message')}
      >
        <UnlockButton />
      </EmptyState>
      <SectionHeader title={t('lock.locked.emergency')} />
      <EmergencyCallButtons />
      <Button
        label={t('lock.locked.openEmergency')}
        icon="medkit"
        variant="outline"
        onPress={() => navigation.navigate('EmergencyFromLock')}
      />
    </Screen>
  );
}
