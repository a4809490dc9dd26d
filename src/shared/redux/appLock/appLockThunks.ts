import { i18n } from '../../../locales/i18n';
import { MINUTE_MS } from '../../domain/durations';
import type { AppThunk } from '../store';
import { appLockSettingsChanged, type AppLockSettings } from './appLockSettingsSlice';
import { appLockChanged } from './appLockSlice';

export function coverApp(): AppThunk {
  return (dispatch, getState, { services }) => {
    if (getState().appLock.status === 'unlocked') {
      const coveredAtMs = services.clock.getNow().getTime();
      dispatch(appLockChanged({ status: 'covered', coveredAtMs }));
    }
  };
}

export function uncoverApp(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { appLock, appLockSettings } = getState();
    if (appLock.status === 'covered') {
      // A negative duration means that the clock was set back.
      const elapsedMs = services.clock.getNow().getTime() - appLock.coveredAtMs;
      const isWithinTimeout =
        elapsedMs >= 0 && elapsedMs < appLockSettings.timeoutMinutes * MINUTE_MS;
      dispatch(appLockChanged({ status: isWithinTimeout ? 'unlocked' : 'locked' }));
    }
  };
}

/** Resolves to false if the user cancels or is not recognised. */
export function unlockApp(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { authentication } }) => {
    // Removing the phone's screen lock takes its passcode. Without this case the diary would then
    // be unreachable.
    const isAuthenticated =
      !(await authentication.isAvailable()) ||
      (await authentication.authenticate({
        title: i18n.t('lock.prompt'),
        cancelLabel: i18n.t('common.cancel'),
      }));
    if (isAuthenticated) {
      dispatch(appLockChanged({ status: 'unlocked' }));
    }
    return isAuthenticated;
  };
}

/** Turning the lock on or off needs authentication. Rejects with nothing changed if saving fails. */
export function updateAppLockSettings(changes: Partial<AppLockSettings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushPersistedSlices }) => {
    if (changes.isEnabled !== undefined && !(await dispatch(unlockApp()))) {
      return;
    }
    const previousSettings = getState().appLockSettings;
    dispatch(appLockSettingsChanged(changes));
    try {
      await flushPersistedSlices();
    } catch (error) {
      dispatch(appLockSettingsChanged(previousSettings));
      throw error;
    }
  };
}
