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

/** `dismissed` means that the sheet closed without a press on either button. */
type Answer = 'confirmed' | 'declined' | 'dismissed';
type AskQuestion = (options: ConfirmOptions) => Promise<Answer>;
type PendingConfirmation = ConfirmOptions & { resolve: (answer: Answer) => void };

const ConfirmContext = createContext<AskQuestion>(() =>
  Promise.reject(new Error('useConfirm requires a ConfirmProvider')),
);

/** Returns a function that asks the user in a bottom sheet. Closing the sheet answers no. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const askQuestion = useAskQuestion();
  return async options => (await askQuestion(options)) === 'confirmed';
}

/** Like `useConfirm`, for a question where declining has an effect too. */
export function useAskQuestion(): AskQuestion {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const askQuestion = useCallback<AskQuestion>(options => {
    // A sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    return new Promise(resolve => setQueue(pending => [...pending, { ...options, resolve }]));
  }, []);
  const current = queue[0];

  function submitAnswer(answer: Answer): void {
    current?.resolve(answer);
    // A follow-up question is queued first and reuses the sheet: iOS does not present a modal while
    // it dismisses another.
    setTimeout(() => setQueue(pending => pending.filter(other => other !== current)), 0);
  }

  // A tapped notification or an expired session leaves the screen that asked.
  const dismissQuestion = useEffectEvent(() => submitAnswer('dismissed'));
  useEffect(() => current && navigationRef.addListener('state', dismissQuestion), [current]);

  return (
    <ConfirmContext value={askQuestion}>
      {children}
      {current && (
        <BottomSheet title={current.title} onClose={() => submitAnswer('dismissed')}>
          <Text color="textMuted">{current.message}</Text>
          <Button
            label={current.confirmLabel}
            variant={current.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer('confirmed')}
          />
          <Button
            label={current.cancelLabel ?? t('common.cancel')}
            variant="tonal"
            onPress={() => submitAnswer('declined')}
          />
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
