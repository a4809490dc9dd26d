import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/common/TextField';
import { SendButton } from '../../../components/Reception/SendButton';
import { verifyCode } from '../../../services/api/generated/api';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { CODE_LENGTH, extractCode } from '../../../shared/domain/reception/signIn';
import { startSession } from '../../../shared/redux/account/sessionThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate: signIn, isPending } = useMutation({
    mutationFn: async (completeCode: string) =>
      dispatch(startSession(await verifyCode({ email, code: completeCode }))),
    onSuccess: onSignedIn,
    onError: error => setErrorMessage(getErrorMessage(error)),
  });

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
    } else if (!isPending) {
      signIn(enteredCode);
    }
  }

  function changeCode(text: string): void {
    const newCode = extractCode(text);
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  return (
    <Screen
      title={t('auth.signIn')}
      hasBand
      footer={
        <SendButton
          label={t('auth.signIn')}
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <StepHeading
          icon="mail-unread"
          title={t('auth.code.title')}
          message={t('auth.code.message', { email })}
        />
        <TextField
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          error={errorMessage}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode(code)}
          isLarge
          autoFocus
          selectTextOnFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <Row wrap justify="space-between">
          <ResendCodeButton email={email} onSent={() => changeCode('')} />
          <Button label={t('auth.code.changeEmail')} variant="link" onPress={onChangeEmail} />
        </Row>
      </Card>
    </Screen>
  );
}
