import { leaveApp, turnOnAppLock } from '../support/appLock';
import { tapReminder } from '../support/medications';
import { expect, test } from '../support/fixtures';

const LOCK_TITLE = 'The app is locked';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  await turnOnAppLock(phone);
});

test('after a restart every tab but Emergency is locked', async ({ phone }) => {
  await phone.restartApp();

  for (const tabName of ['Providers', 'Diary', 'More']) {
    await phone.openTab(tabName);
    await expect(phone.page.getByRole('heading')).toContainText(['Sprechzeit', LOCK_TITLE]);
  }
  await phone.openTab('Emergency');
  await expect(phone.page.getByRole('heading', { name: LOCK_TITLE })).toBeHidden();
});

test('112 can be called from the lock screen', async ({ phone }) => {
  await phone.restartApp();

  await phone.pressButton('Call 112');

  await expect.poll(() => phone.getEvents()).toEqual([{ type: 'call', text: '112' }]);
});

test('a cancelled prompt leaves the app locked', async ({ phone }) => {
  await leaveApp(phone, 120);
  await phone.updateDevice({ promptAnswer: 'decline' });

  await phone.pressButton('Unlock');

  await expect(phone.getText('The app was not unlocked')).toBeVisible();
  await expect(phone.getText('Lock the app')).toHaveCount(0);
});

test('a short trip to a system picker needs no unlock', async ({ phone }) => {
  await leaveApp(phone, 20);

  await phone.selectOption('After 5 minutes');

  await expect(phone.page.getByRole('radio', { name: 'After 5 minutes' })).toBeChecked();
});

test('an open sheet is hidden while locked and returns afterwards', async ({ phone }) => {
  await phone.pressButton('Back');
  await phone.pressButton('Language');
  const option = phone.page.getByRole('radio', { name: 'Deutsch' });
  await expect(option).toBeVisible();

  await leaveApp(phone, 120);
  await expect(option).toBeHidden();
  await phone.pressButton('Unlock');

  await expect(option).toBeVisible();
});

test('a form keeps its text through the lock and a visit to the emergency help', async ({
  phone,
}) => {
  await phone.pressButton('Back');
  await phone.openTab('Diary');
  await phone.pressButton('Treatment notes');
  await phone.pressButton('Add note');
  await phone.getField('Note').fill('Knee is better');

  await leaveApp(phone, 120);
  await expect(phone.getField('Note')).toBeHidden();
  await phone.pressButton('More emergency help');
  await expect(phone.getButton('Emergency card')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Unlock');

  await expect(phone.getField('Note')).toHaveValue('Knee is better');
});

test('a reminder that is tapped while locked shows its item only after unlocking', async ({
  phone,
}) => {
  await phone.updateDevice({ notificationPermission: 'granted' });
  await phone.loadSampleData();
  await leaveApp(phone, 120);

  await tapReminder(phone, 'appointment');

  const heading = phone.page.getByRole('heading', { name: /^Appointment ·/ });
  await phone.page.getByText(/^Appointment ·/).waitFor({ state: 'attached' });
  await expect(heading).toBeHidden();
  await phone.pressButton('Unlock');
  await expect(heading).toBeVisible();
});

test('the emergency card is readable while locked', async ({ phone }) => {
  await leaveApp(phone, 120);

  await phone.pressButton('More emergency help');
  await phone.pressButton('Emergency card');

  await expect(phone.getText('Allergies')).toBeVisible();
});

test('the emergency card is locked if the user chose that', async ({ phone }) => {
  await phone.page.getByRole('switch', { name: 'Keep the emergency card readable' }).click();
  await leaveApp(phone, 120);

  await phone.pressButton('More emergency help');
  await phone.pressButton('Emergency card');

  await expect(phone.page.getByRole('heading', { name: LOCK_TITLE })).toBeVisible();
  await expect(phone.getText('Allergies')).toHaveCount(0);
});

test('a locked emergency card also hides the open saved providers', async ({ phone }) => {
  const hours = [{ weekday: 1, opens: '08:00', closes: '12:00' }];
  await phone.saveRecords({
    providers: [{ id: 'gp', name: 'Dr. Roth', kind: 'doctor', hours, sortOrder: 0 }],
  });
  await phone.page.getByRole('switch', { name: 'Keep the emergency card readable' }).click();
  await phone.pressButton('Back');
  await phone.openTab('Emergency');
  const providerRow = phone.getButton(/^Dr. Roth/);
  await providerRow.waitFor();

  await leaveApp(phone, 120);

  await expect(providerRow).toBeHidden();
});

test('an unreadable diary can be replaced or deleted only after unlocking', async ({ phone }) => {
  await phone.updateDevice({ storageFault: 'read' });
  await phone.restartApp();
  await phone.getText('Your diary could not be opened').waitFor();
  const actions = phone.page.getByRole('button', { name: /Restore a backup|Delete diary/ });
  await expect(actions).toHaveCount(0);

  await phone.pressButton('Unlock');

  await expect(actions).toHaveCount(2);
});
