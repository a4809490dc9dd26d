import { signIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { captureConfirmation, captureGermanMessage } from '../support/captureStates';
import { expect, test } from '../support/fixtures';
import { SERVER_ERROR } from '../support/serverError';

test('more tab', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureScreen(phone, 'more');

  await phone.pressButton('Language');
  await captureScreen(phone, 'more-language');
  await phone.pressButton('Close');

  await phone.pressButton('Privacy');
  await captureScreen(phone, 'more-privacy');
  await phone.goBack();

  await phone.pressButton('About the app');
  await captureScreen(phone, 'more-about');
  await phone.pressButton('Open-source licences');
  await captureScreen(phone, 'more-licences');
  await phone.pressButton('axios');
  await captureScreen(phone, 'more-licence-text', { maxHeight: 1000 });
});

test('export, restore and delete', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await phone.openTab('More');
  await phone.pressButton('Export and restore');
  await captureScreen(phone, 'more-backup');
  const pickOtherFile = () => phone.pickFile('Sicherung laden', 'other.json', '{}');
  await captureGermanMessage(
    phone,
    pickOtherFile,
    'keine Sprechzeit-Sicherung',
    'more-backup-refused',
  );

  await phone.pressButton('Save backup file');
  await phone.pickFile('Restore a backup', 'backup.json', await phone.readSharedFile());
  await expect(phone.getText('Restore this backup?')).toBeVisible();
  await captureScreen(phone, 'more-restore-preview');
  await phone.pressButton('Close');
  await phone.goBack();

  await phone.pressButton('Delete diary');
  await captureScreen(phone, 'more-delete');
  await captureConfirmation(phone, 'Tagebuch löschen', 'Das ganze Tagebuch', 'more-delete-confirm');
});

test('error boundary', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await signIn(phone);
  await phone.page.route(/\/requests\?/, route =>
    route.fulfill({ ...SERVER_ERROR, status: 200, json: { items: [null], nextCursor: null } }),
  );
  await captureGermanMessage(phone, 'Meine Anfragen', 'Etwas ist schiefgelaufen', 'error-boundary');
});
