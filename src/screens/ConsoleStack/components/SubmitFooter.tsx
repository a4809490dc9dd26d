import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { SendButton } from '../../../components/Reception/SendButton';
import { getErrorMessage } from '../../../services/api/getErrorMessage';

interface SubmitFooterProps extends Omit<ButtonProps, 'isLoading'> {
  mutation: { error: Error | null; isPending: boolean };
  /** For a form whose invalid field may be scrolled out of view. */
  hasFieldErrors?: boolean;
  /** Disables the button and says why. */
  disabledReason?: string;
}

/** A form's primary button, below the reason why the last attempt failed. */
export function SubmitFooter({
  mutation,
  hasFieldErrors = false,
  disabledReason,
  ...buttonProps
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const serverMessage = mutation.error && getErrorMessage(mutation.error);
  return (
    <SendButton
      {...buttonProps}
      isLoading={mutation.isPending}
      disabled={buttonProps.disabled || disabledReason !== undefined}
      errorMessage={
        disabledReason ?? (hasFieldErrors ? t('console.validation.checkFields') : serverMessage)
      }
    />
  );
}
