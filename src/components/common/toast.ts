import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function showToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'error', text1: message, props: { action }, visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
