import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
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
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { mutate: sendCode, isPending } = useSendCode();

  function resendCode(): void {
    sendCode(email, {
      onSuccess: () => {
        restartCountdown();
        onSent();
        showToast(t('auth.code.resent'));
      },
      onError: error => showErrorToast(getErrorMessage(error)),
    });
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="secondary" color="textMuted">
        {t('auth.code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="link"
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}
