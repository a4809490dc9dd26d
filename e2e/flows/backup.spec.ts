import { expect, test } from '../support/fixtures';
import { listReminders } from '../support/medications';
import type { Phone } from '../support/Phone';

async function openBackupWithSampleData(phone: Phone) {
  await phone.launchApp({ isConnected: false });
  await phone.loadSampleData();
  await phone.openTab('More');
  await phone.pressButton('Export and restore');
}

async function exportSampleBackup(phone: Phone) {
  await openBackupWithSampleData(phone);
  await phone.pressButton('Save backup file');
  return phone.readSharedFile();
}

async function restoreOnNewPhone(phone: Phone, backup: string) {
  await phone.launchApp({ isConnected: false });
  await phone.openTab('Diary');
  await phone.pickFile('Restore a backup', 'backup.json', backup);
  await phone.pressButton(/^Restore$/);
  await phone.getText('Backup restored').waitFor();
}

test('a restore on a new phone schedules the reminders', async ({ phone, secondPhone }) => {
  const backup = await exportSampleBackup(phone);

  await restoreOnNewPhone(secondPhone, backup);

  await expect.poll(() => listReminders(secondPhone)).not.toEqual([]);
});

test('a backup file moves the diary to a new phone', async ({ phone, secondPhone }) => {
  const backup = await exportSampleBackup(phone);

  await restoreOnNewPhone(secondPhone, backup);
  await secondPhone.restartApp();

  await secondPhone.openTab('Emergency');
  await expect(secondPhone.getText('Tom Weber')).toBeVisible();
});

test('an export shows as the last backup', async ({ phone }) => {
  await exportSampleBackup(phone);

  await expect(phone.getText(/Last backup: today, 10:2/)).toBeVisible();
});

test('a truncated backup is refused with its cause', async ({ phone }) => {
  const backup = await exportSampleBackup(phone);

  await phone.pickFile('Restore a backup', 'backup.json', backup.slice(0, 5000));

  await expect(phone.getText('This backup is incomplete')).toBeVisible();
});

test('deleting the diary leaves one empty profile', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await phone.openTab('More');

  await phone.pressButton('Delete diary');
  await expect(phone.getText('Remove everything from this phone')).toBeVisible();
  await phone.pressButton('Delete diary');
  await phone.pressButton('Delete everything');
  await expect(phone.getText('Diary deleted')).toBeVisible();
  await phone.restartApp();

  await phone.openTab('Emergency');
  await expect(phone.getText('Me · works offline')).toBeVisible();
});

test('a failed read shows a retry screen and loses nothing', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await phone.updateDevice({ storageFault: 'read' });
  await phone.restartApp();
  await expect(phone.getText('Your diary could not be opened')).toBeVisible();
  await phone.updateDevice({ storageFault: 'none' });

  await phone.pressButton('Retry');

  await phone.openTab('Emergency');
  await expect(phone.getText('Tom Weber')).toBeVisible();
});
