import { leaveApp, openAppLockSettings, turnOnAppLock } from '../support/appLock';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('app lock', async ({ phone }) => {
  await phone.launchApp();
  await turnOnAppLock(phone);
  await captureScreen(phone, 'lock-settings-on');

  await leaveApp(phone, 120);
  await phone.updateDevice({ promptAnswer: 'decline' });
  await phone.pressButton('Unlock');
  await expect(phone.getText('The app was not unlocked')).toBeVisible();
  await captureScreen(phone, 'lock-screen-refused');

  await phone.restartApp();
  await expect(phone.getText('The app is locked')).toBeVisible();
  await captureScreen(phone, 'lock-screen', { withTablet: true });
});

test('app lock without a screen lock', async ({ phone }) => {
  await phone.launchApp({ screenLock: 'none' });
  await openAppLockSettings(phone);
  await expect(phone.getText('This phone cannot lock the app')).toBeVisible();
  await captureScreen(phone, 'lock-settings-unavailable');
});
