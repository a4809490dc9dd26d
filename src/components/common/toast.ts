import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

function presentToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const isImportant = type === 'error' || action !== undefined;
  if (isImportant) {
    // The toast avoids the keyboard on iOS only.
    Keyboard.dismiss();
  }
  const visibilityTime = isImportant ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast('success', message, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  presentToast('error', message, action);
}
