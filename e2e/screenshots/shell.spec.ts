import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('shell', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await expect(phone.getText('More').first()).toBeVisible();
  await captureScreen(phone, 'shell');
});
