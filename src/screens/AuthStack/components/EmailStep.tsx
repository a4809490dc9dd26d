import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Footnote } from '../../../components/common/Footnote';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SendButton } from '../../../components/Reception/SendButton';
import { useZodForm } from '../../../hooks/useZodForm';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { signInSchema } from '../../../shared/domain/reception/signIn';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useSendCode } from '../hooks/useSendCode';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAppSelector(state => state.account.isSessionExpired);
  const { control, handleSubmit } = useZodForm(signInSchema, { email: initialEmail });
  const { mutate: sendCode, error, isPending } = useSendCode();

  const submitEmail = handleSubmit(({ email }) =>
    sendCode(email, { onSuccess: () => onCodeSent(email) }),
  );
  const errorMessage = hasErrorCode(error, 'validation_failed')
    ? t('common.validation.email')
    : error && getErrorMessage(error);

  return (
    <Screen
      title={t('auth.signIn')}
      hasBand
      footer={
        <SendButton
          label={t('auth.email.submit')}
          errorMessage={errorMessage}
          isLoading={isPending}
          onPress={submitEmail}
        />
      }
    >
      <Card>
        <StepHeading icon="key" title={t('auth.email.title')} message={t('auth.email.message')} />
        {isSessionExpired && <Notice tone="warning" message={t('auth.sessionExpired')} />}
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => !isPending && submitEmail()}
        />
        {hasErrorCode(error, 'rate_limited') && (
          <Button
            label={t('auth.email.enterCode')}
            variant="tonal"
            onPress={handleSubmit(({ email }) => onCodeSent(email))}
          />
        )}
      </Card>
      <Footnote icon="lock-closed" text={t('auth.email.privacy')} />
    </Screen>
  );
}
