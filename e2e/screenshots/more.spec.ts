import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('more tab', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureScreen(phone, 'more');

  await phone.pressButton('Language');
  await captureScreen(phone, 'more-language');
  await phone.pressButton('Close');

  await phone.pressButton('Privacy');
  await captureScreen(phone, 'more-privacy');
  await phone.pressButton(/^Back$/);

  await phone.pressButton('About the app');
  await captureScreen(phone, 'more-about');
  await phone.pressButton('Open-source licences');
  await captureScreen(phone, 'more-licences');
});

test('export, restore and delete', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await phone.openTab('More');
  await phone.pressButton('Export and restore');
  await phone.pickFile('Restore a backup', 'other.json', '{}');
  await expect(phone.getText('not a Sprechzeit backup')).toBeVisible();
  await captureScreen(phone, 'more-backup-refused');

  await phone.pressButton('Save backup file');
  await phone.pickFile('Restore a backup', 'backup.json', await phone.readSharedFile());
  await expect(phone.getText('Restore this backup?')).toBeVisible();
  await captureScreen(phone, 'more-restore-preview');
  await phone.pressButton('Close');
  await phone.pressButton(/^Back$/);

  await phone.pressButton('Delete diary');
  await captureScreen(phone, 'more-delete');
});

test('unreadable diary', async ({ phone }) => {
  await phone.launchApp({ storageFault: 'read' });
  await expect(phone.getText('Your diary could not be opened')).toBeVisible();
  await captureScreen(phone, 'storage-unreadable');
});
