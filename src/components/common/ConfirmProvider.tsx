import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { navigationRef } from '../../routes/rootStack';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type PendingConfirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm requires a ConfirmProvider')),
);

/** Returns a function that asks the user in a bottom sheet. Closing the sheet answers no. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const confirm = useCallback<Confirm>(options => {
    // A sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    return new Promise(resolve => setQueue(pending => [...pending, { ...options, resolve }]));
  }, []);
  const current = queue[0];

  function submitAnswer(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    // A follow-up question is queued first and reuses the sheet: iOS does not present a modal while
    // it dismisses another.
    setTimeout(() => setQueue(pending => pending.filter(other => other !== current)), 0);
  }

  // A tapped notification or an expired session leaves the screen that asked.
  const cancelConfirmation = useEffectEvent(() => submitAnswer(false));
  useEffect(() => current && navigationRef.addListener('state', cancelConfirmation), [current]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {current && (
        <BottomSheet title={current.title} onClose={() => submitAnswer(false)}>
          <Text color="textMuted">{current.message}</Text>
          <Button
            label={current.confirmLabel}
            variant={current.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={current.cancelLabel ?? t('common.cancel')}
            variant="tonal"
            onPress={() => submitAnswer(false)}
          />
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
