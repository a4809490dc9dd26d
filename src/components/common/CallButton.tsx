import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { IconButton } from './IconButton';

interface CallButtonProps {
  name: string;
  phoneNumber: string;
  variant?: 'tonal' | 'filled';
}

export function CallButton({
  name,
  phoneNumber,
  variant = 'tonal',
}: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useContactActions();
  return (
    <IconButton
      icon="call"
      variant={variant}
      label={t('common.callName', { name })}
      onPress={() => callPhone(phoneNumber)}
    />
  );
}
