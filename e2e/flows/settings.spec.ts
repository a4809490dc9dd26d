import { expect, test } from '../support/fixtures';

test('the chosen language replaces the language of the phone, also after a restart', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.openTab('More');

  await phone.pressButton('Language');
  await phone.selectOption('Deutsch');
  await expect(phone.getText('Darstellung')).toBeVisible();
  await phone.restartApp();

  await expect(phone.page.getByRole('tab', { name: 'Notfall' })).toBeVisible();
});

test('the dark theme can be chosen on a light phone', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');

  await phone.pressButton('Appearance');
  await phone.selectOption('Dark');

  await expect(phone.page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(23, 38, 39)');
});
