import { useEffect, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { spacing } from '../../styles/tokens';
import { resumeToast } from './toast';
import { toastConfig } from './ToastMessage';

/**
 * Shows toasts at the bottom of its parent view while its screen is in front. Placed in a screen's
 * content area, it clears the footer, the tab bar and the keyboard at any text size.
 */
export function ToastHost(): ReactElement | null {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused) {
      resumeToast();
    }
  }, [isFocused]);
  return isFocused ? (
    <Toast config={toastConfig} position="bottom" bottomOffset={spacing.md} avoidKeyboard={false} />
  ) : null;
}
