import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ActiveToast {
  type: 'success' | 'error';
  message: string;
  action: ToastAction | undefined;
  expiresAtMs: number;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Outlives its `ToastHost`, which unmounts with its screen or sheet. */
let activeToast: ActiveToast | undefined;

/** Shows the active toast, for its remaining time, in the `ToastHost` that is in front. */
export function resumeToast(): void {
  const toast = activeToast;
  if (toast && toast.expiresAtMs > Date.now()) {
    Toast.show({
      type: toast.type,
      text1: toast.message,
      props: { action: toast.action },
      visibilityTime: toast.expiresAtMs - Date.now(),
      onHide: () => (toast.expiresAtMs = 0),
    });
  }
}

export function hideToast(): void {
  activeToast = undefined;
  Toast.hide();
}

function presentToast(type: ActiveToast['type'], message: string, action?: ToastAction): void {
  const durationMs = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  activeToast = { type, message, action, expiresAtMs: Date.now() + durationMs };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast('success', message, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  presentToast('error', message, action);
}
