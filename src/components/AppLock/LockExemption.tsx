import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../common/ConfirmProvider';
import { LockStatusContext } from './LockStatusContext';

/** Lets `children` show sheets and confirmations while the app is locked. */
export function LockExemption({ children }: { children: ReactNode }): ReactElement {
  return (
    <LockStatusContext value="unlocked">
      <ConfirmProvider>{children}</ConfirmProvider>
    </LockStatusContext>
  );
}
