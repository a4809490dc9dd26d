import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unlockApp } from '../../shared/redux/appLock/appLockThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { EmergencyCallButtons } from '../Emergency/EmergencyCallButtons';

/** It never prompts by itself: a prompt would stand between a helper and the emergency numbers. */
export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<'none' | 'pending' | 'refused' | 'failed'>('none');

  async function requestUnlock(): Promise<void> {
    setAttempt('pending');
    try {
      setAttempt((await dispatch(unlockApp())) ? 'none' : 'refused');
    } catch {
      setAttempt('failed');
    }
  }

  return (
    <Screen title={t('lock.appName')} hasBand>
      <EmptyState
        illustration={<Illustration icon="lock-closed" />}
        title={t('lock.locked.title')}
        message={t('lock.locked.message')}
      >
        {(attempt === 'refused' || attempt === 'failed') && (
          <Notice tone="danger" message={t(`lock.locked.${attempt}`)} />
        )}
        <Button
          label={t('lock.locked.unlock')}
          icon="lock-open"
          isLoading={attempt === 'pending'}
          onPress={requestUnlock}
        />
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
