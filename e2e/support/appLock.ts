import { expect } from './fixtures';
import { getSwitch } from './forms';
import type { Phone } from './Phone';

export async function openAppLockSettings(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressButton('App lock');
}

/** Ends on the app lock's settings screen, with the setting saved. */
export async function turnOnAppLock(phone: Phone): Promise<void> {
  await openAppLockSettings(phone);
  const lockSwitch = getSwitch(phone, 'Lock the app');
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await expect(lockSwitch).toBeEnabled();
}

/** Switches to another app and back. react-native-web derives `AppState` from the visibility. */
export async function leaveApp(phone: Phone, durationSeconds: number): Promise<void> {
  await phone.page.evaluate(seconds => {
    const { device } = window.preview;
    for (const [value, elapsedMs] of [
      ['hidden', 0],
      ['visible', seconds * 1000],
    ] as const) {
      device.updateSettings({ clockOffsetMs: device.settings.clockOffsetMs + elapsedMs });
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }, durationSeconds);
}
