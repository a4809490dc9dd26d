import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { RESEND_DELAY_SECONDS } from '../../../shared/domain/reception/signIn';
import { useCountdown } from '../hooks/useCountdown';
import { useSendCode } from '../hooks/useSendCode';

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const { mutate: sendCode, isPending } = useSendCode();
  const isWaiting = remainingSeconds > 0;

  function resendCode(): void {
    sendCode(email, {
      onSuccess: () => {
        restart();
        onSent();
        showToast(t('auth.code.resent'));
      },
      onError: error => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <Button
      label={
        isWaiting ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')
      }
      variant="link"
      disabled={isWaiting}
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}
