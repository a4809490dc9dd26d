import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { SendButton } from '../../../components/Reception/SendButton';
import { getErrorMessage } from '../../../services/api/getErrorMessage';

interface SubmitButtonProps extends ButtonProps {
  error: unknown;
  /** False keeps the draft on screen when the practice turns the feature off meanwhile. */
  isFeatureEnabled: boolean;
}

export function SubmitButton({
  error,
  isFeatureEnabled,
  ...props
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  if (!isFeatureEnabled) {
    return <SendButton {...props} disabled errorMessage={t('errors.codes.feature_disabled')} />;
  }
  return <SendButton {...props} errorMessage={error ? getErrorMessage(error) : null} />;
}
