import { leaveApp, openAppLockSettings, turnOnAppLock } from '../support/appLock';
import { captureScreen } from '../support/captureScreen';
import { captureAfterPress, captureGermanMessage } from '../support/captureStates';
import { expect, test } from '../support/fixtures';
import { getSwitch } from '../support/forms';

test('app lock', async ({ phone }) => {
  await phone.launchApp();
  await turnOnAppLock(phone);
  await captureScreen(phone, 'lock-settings-on');
  await getSwitch(phone, 'Keep the emergency card readable').click();

  await leaveApp(phone, 120);
  await phone.updateDevice({ promptAnswer: 'decline' });
  await captureGermanMessage(phone, /^Entsperren$/, 'nicht entsperrt', 'lock-screen-refused');

  await phone.restartApp();
  await expect(phone.getText('The app is locked')).toBeVisible();
  await captureScreen(phone, 'lock-screen', { withTablet: true });
  await captureAfterPress(phone, 'More emergency help', 'Open now', 'lock-emergency');
});

test('app lock without a screen lock', async ({ phone }) => {
  await phone.launchApp({ screenLock: 'none' });
  await openAppLockSettings(phone);
  await expect(phone.getText('This phone cannot lock the app')).toBeVisible();
  await captureScreen(phone, 'lock-settings-unavailable');
});
