import { createContext } from 'react';
import type { LockStatus } from '../../shared/redux/appLock/appLockSlice';

/** The status that applies to the surrounding screen: always `unlocked` in an exempt screen. */
export const LockStatusContext = createContext<LockStatus>('unlocked');
