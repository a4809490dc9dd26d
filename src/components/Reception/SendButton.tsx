import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

interface SendButtonProps extends ButtonProps {
  /** Why the last attempt failed, or why the button is disabled. */
  errorMessage?: string | null;
}

/** A button that needs the server: offline it stays visible, disabled, with "No connection". */
export function SendButton({ errorMessage, disabled, ...props }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        !!errorMessage && <Notice tone="danger" message={errorMessage} />
      ) : (
        <Notice icon="cloud-offline-outline" message={t('common.noConnection')} />
      )}
      <Button {...props} disabled={disabled || !isOnline} />
    </>
  );
}
