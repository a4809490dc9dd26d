import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../../styles/tokens';
import { resumeToast } from './toast';
import { toastConfig } from './ToastMessage';
import { useIsFrontToastHost } from './useIsFrontToastHost';

/**
 * Shows toasts in its parent view: above a sheet, or at the bottom of a screen's content area, where
 * they clear the footer, the tab bar and the keyboard at any text size.
 */
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isInFront = useIsFrontToastHost(isInSheet);
  useEffect(() => {
    if (isInFront) {
      resumeToast();
    }
  }, [isInFront]);
  if (!isInFront) {
    return null;
  }
  return (
    <Toast
      config={toastConfig}
      position={isInSheet ? 'top' : 'bottom'}
      topOffset={insets.top + spacing.sm}
      bottomOffset={spacing.md}
      avoidKeyboard={false}
    />
  );
}
