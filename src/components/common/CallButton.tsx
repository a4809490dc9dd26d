import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CallButtonProps {
  name: string;
  phoneNumber: string;
  variant?: 'tonal' | 'filled';
  /** A labelled button for a line of its own, instead of a round icon. */
  isWide?: boolean;
}

export function CallButton({
  name,
  phoneNumber,
  variant = 'tonal',
  isWide = false,
}: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useContactActions();
  const label = t('common.callName', { name });
  const onPress = (): void => callPhone(phoneNumber);
  return isWide ? (
    <Button
      label={t('common.call')}
      accessibilityLabel={label}
      variant={variant === 'filled' ? 'primary' : 'tonal'}
      onPress={onPress}
    />
  ) : (
    <IconButton icon="call" variant={variant} label={label} onPress={onPress} />
  );
}
