import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import { healthDataConsentGiven } from '../../../shared/redux/account/accountSlice';
import { useAppStore } from '../../../shared/redux/hooks';

interface Submission {
  /** Why the last attempt failed, or null. */
  error: unknown;
  clearError(): void;
  /** Runs `send` after sign-in and, where needed, consent. Never rejects. */
  runSubmission(send: () => Promise<void>): Promise<void>;
}

export function useSubmission({ hasHealthData }: { hasHealthData: boolean }): Submission {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useAppStore();
  const runSignedIn = useRunSignedIn();
  const [error, setError] = useState<unknown>(null);

  async function requireConsent(): Promise<boolean> {
    if (!hasHealthData || store.getState().account.hasHealthDataConsent) {
      return true;
    }
    const isGiven = await confirm({
      title: t('reception.consent.title'),
      message: t('reception.consent.message'),
      confirmLabel: t('reception.consent.confirm'),
    });
    if (isGiven) {
      store.dispatch(healthDataConsentGiven());
    }
    return isGiven;
  }

  return {
    error,
    clearError: () => setError(null),
    runSubmission: async send => {
      Keyboard.dismiss();
      setError(null);
      await runSignedIn(async () => (await requireConsent()) && send()).catch(setError);
    },
  };
}
