import type { RootState } from '../rootReducer';
import type { LockStatus } from './appLockSlice';

export function selectLockStatus(state: RootState): LockStatus {
  return state.appLockSettings.isEnabled ? state.appLock.status : 'unlocked';
}

export function selectIsEmergencyCardHidden(state: RootState): boolean {
  return selectLockStatus(state) !== 'unlocked' && !state.appLockSettings.isEmergencyCardReadable;
}
