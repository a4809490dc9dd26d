import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('emergency tab without a location', async ({ phone }) => {
  await phone.launchApp({ promptAnswer: 'decline' });
  await phone.openTab('Emergency');
  await captureScreen(phone, 'emergency-start');

  await phone.pressButton('Near me');
  await phone.pressButton(/^Close$/);
  await expect(phone.getText('Without your location')).toBeVisible();
  await captureScreen(phone, 'emergency-location-denied');

  await phone.updateDevice({ locationPermission: 'blocked' });
  await phone.pressButton('Near me');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen(phone, 'emergency-location-blocked');

  await phone.updateDevice({ locationPermission: 'granted', position: null });
  await phone.pressButton('Near me');
  await expect(phone.getText('not found in time')).toBeVisible();
  await captureScreen(phone, 'emergency-location-timeout');

  await phone.pressButton('Enter a town');
  await phone.page.getByRole('searchbox').fill('Kö');
  await expect(phone.getButton(/Köln/)).toBeVisible();
  await captureScreen(phone, 'emergency-town-suggestions');

  await phone.page.getByRole('searchbox').fill('Nirgendwo');
  await phone.pressButton('Show open practices');
  await expect(phone.getText('Check the spelling')).toBeVisible();
  await captureScreen(phone, 'emergency-list-empty');
});

test('emergency list', async ({ phone }) => {
  await phone.launchApp({ isConnected: false });
  await phone.loadSampleData();
  await phone.openTab('Emergency');
  await captureScreen(phone, 'emergency-offline');

  await phone.pressButton('Near me');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'emergency-list-error');

  await phone.updateDevice({ isConnected: true });
  await expect(phone.getText('Praxis Nord').first()).toBeVisible();
  await captureScreen(phone, 'emergency-list');

  await phone.page.route(/practices\/open/, () => undefined);
  await phone.selectOption('Paediatrics');
  await captureScreen(phone, 'emergency-list-loading');
});

test('emergency card and numbers', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');
  await captureScreen(phone, 'emergency-card-empty');

  await phone.loadSampleData();
  await captureScreen(phone, 'emergency-card');

  await phone.pressButton(/^Back$/);
  await phone.pressButton('poison centre');
  await captureScreen(phone, 'emergency-numbers');
});
