import { captureScreen } from '../support/captureScreen';
import { captureLoadingAndError, captureWhenVisible } from '../support/captureStates';
import { FAMILY_DOCTOR, PAEDIATRICIAN } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { createPractice, runCommand } from '../support/operator';
import {
  flushStorage,
  getProviderRow,
  openPractice,
  savePractices,
  searchDirectory,
} from '../support/providers';
import { SERVER_ERROR } from '../support/serverError';

test.beforeEach(({ phone }) => phone.launchApp());

test('detail of a saved practice', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PAEDIATRICIAN]);
  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await captureWhenVisible(phone, 'Short wait', 'providers-detail');
  await phone.pressButton('Show all');
  await captureWhenVisible(phone, FAMILY_DOCTOR, 'providers-news');
  await phone.goBack();
  await phone.pressButton('Add a note');
  await captureWhenVisible(phone, 'Notes on', 'providers-notes');
  await phone.goBack();
  await phone.setTime('2027-03-26T10:00:00+01:00');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'Good Friday', 'providers-detail-holiday-offline');
  await phone.setTime('2027-01-11T10:40:00+01:00');
  await phone.goBack();
  await getProviderRow(phone, PAEDIATRICIAN).click();
  await captureWhenVisible(phone, 'Covering practice', 'providers-detail-cover-offline');
});

const UNSAVED_PRACTICES = {
  'cover-absent': 'Frauenarztpraxis Dr. Lindner',
  'cover-text': 'Hautzentrum Südstadt',
  'absence-announced': 'Zahnarztpraxis Dr. Müller',
  'night-service': 'Bereitschaftspraxis Köln-Mitte',
  'long-texts': 'Überörtliche Gemeinschaftspraxis',
};

for (const [state, name] of Object.entries(UNSAVED_PRACTICES)) {
  test(`detail: ${state}`, async ({ phone }) => {
    await openPractice(phone, name);
    await captureScreen(phone, `providers-detail-${state}`);
  });
}

test('detail while loading and after a failure', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await searchDirectory(phone, FAMILY_DOCTOR);
  await captureLoadingAndError(phone, /\/practices\/[\w-]{36}$/, 'providers-detail', () =>
    getProviderRow(phone, FAMILY_DOCTOR).click(),
  );
});

test('detail of an unsaved practice that is no longer listed', async ({ phone }) => {
  await phone.page.route('**/practices/*', route =>
    route.fulfill({ ...SERVER_ERROR, status: 404, json: { code: 'practice_not_found' } }),
  );
  await phone.pressButton('Add provider');
  await searchDirectory(phone, FAMILY_DOCTOR);
  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await captureWhenVisible(phone, 'No longer listed', 'providers-detail-missing');
});

test('detail of a practice that left the directory', async ({ phone }) => {
  const practice = await createPractice({ name: 'Landarztpraxis Dr. Thomsen' });
  await savePractices(phone, [practice.name]);
  await flushStorage(phone);
  await runCommand('remove-practice', practice.id);
  await phone.restartApp();
  await getProviderRow(phone, practice.name).click();
  await captureWhenVisible(phone, 'has left the directory', 'providers-detail-removed');
});
