import { expect, test } from '../support/fixtures';

test('the emergency card opens in two taps from launch, offline', async ({ phone }) => {
  await phone.launchApp({ isConnected: false });
  await phone.loadSampleData();
  await phone.restartApp();

  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');

  await expect(phone.getText(/Penicillin/)).toBeVisible();
  await expect(phone.getText('Ramipril 5 mg')).toBeVisible();
});

test('empty fields of the emergency card read "Not recorded"', async ({ phone }) => {
  await phone.launchApp();

  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');

  await expect(phone.getText(/^Not recorded$/)).toHaveCount(5);
});

test('the emergency card leaves out a medication that has not started', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');
  await expect(phone.getText('Ramipril 5 mg')).toBeVisible();

  await phone.setTime('2010-01-11T10:00:00+01:00');

  await expect(phone.getText('Ramipril 5 mg')).toBeHidden();
});
