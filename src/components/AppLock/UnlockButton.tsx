import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unlockApp } from '../../shared/redux/appLock/appLockThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function UnlockButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
    <>
      {(attempt === 'refused' || attempt === 'failed') && (
        <Notice tone="danger" message={t(`lock.locked.${attempt}`)} />
      )}
      <Button
        label={t('lock.locked.unlock')}
        icon="lock-open"
        isLoading={attempt === 'pending'}
        onPress={requestUnlock}
      />
    </>
  );
}
