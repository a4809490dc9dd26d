import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { SendButton } from '../../../components/Reception/SendButton';
import { getErrorMessage } from '../../../services/api/getErrorMessage';

interface SubmitFooterProps extends Omit<ButtonProps, 'isLoading'> {
  mutation: { error: Error | null; isPending: boolean };
  /** For a form whose invalid field may be scrolled out of view. */
  hasFieldErrors?: boolean;
}

/** A form's primary button, below the reason why the last attempt failed. */
export function SubmitFooter({
  mutation,
  hasFieldErrors = false,
  ...buttonProps
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const serverMessage = mutation.error && getErrorMessage(mutation.error);
  return (
    <SendButton
      {...buttonProps}
      isLoading={mutation.isPending}
      errorMessage={hasFieldErrors ? t('console.validation.checkFields') : serverMessage}
    />
  );
}
