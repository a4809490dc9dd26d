import { captureScreen } from '../support/captureScreen';
import { FAMILY_DOCTOR, PAEDIATRICIAN } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { createPractice, runCommand } from '../support/operator';
import type { Phone } from '../support/Phone';
import {
  flushStorage,
  getProviderRow,
  openPractice,
  savePractices,
  searchDirectory,
} from '../support/providers';
import { SERVER_ERROR } from '../support/serverError';

async function captureWhenVisible(
  phone: Phone,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, `providers-${name}`);
}

async function waitForToastToClose(phone: Phone): Promise<void> {
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
}

test.beforeEach(({ phone }) => phone.launchApp());

test('list', async ({ phone }) => {
  await captureWhenVisible(phone, 'Add your first provider', 'list-empty');
  await savePractices(phone, [
    FAMILY_DOCTOR,
    PAEDIATRICIAN,
    'Physio Rheinufer',
    'Nordlicht Krankenkasse',
  ]);
  await phone.loadSampleData();
  await waitForToastToClose(phone);
  await captureWhenVisible(phone, 'Next appointment', 'list');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'list-offline');
  await phone.pressButton('Change order');
  await captureWhenVisible(phone, 'Drag a provider', 'reorder');
});

test('search', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await captureWhenVisible(phone, 'Search the directory', 'search-start');
  await searchDirectory(phone, 'Köln praxis dr');
  await captureWhenVisible(phone, 'Zahnarztpraxis Dr. Müller', 'search-results');
  await searchDirectory(phone, 'Hebamme Yvonne');
  await captureWhenVisible(phone, 'No practice found', 'search-no-result');
  await phone.updateDevice({ isConnected: false });
  await searchDirectory(phone, 'Berlin');
  await captureWhenVisible(phone, 'No connection', 'search-offline');
});

test('detail of a saved practice', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PAEDIATRICIAN]);
  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await waitForToastToClose(phone);
  await captureWhenVisible(phone, 'Short wait', 'detail');
  await phone.pressButton('Show all');
  await captureWhenVisible(phone, FAMILY_DOCTOR, 'news');
  await phone.pressButton(/^Back$/);
  await phone.pressButton('Add a note');
  await captureWhenVisible(phone, 'Notes on', 'notes');
  await phone.pressButton(/^Back$/);
  await phone.setTime('2027-03-26T10:00:00+01:00');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'Good Friday', 'detail-holiday-offline');
  await phone.setTime('2027-01-11T10:40:00+01:00');
  await phone.pressButton(/^Back$/);
  await getProviderRow(phone, PAEDIATRICIAN).click();
  await captureWhenVisible(phone, 'Covering practice', 'detail-cover-offline');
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
  let failRequest = (): void => undefined;
  await phone.page.route('**/practices/*', route => {
    failRequest = () => void route.fulfill(SERVER_ERROR);
  });
  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await phone.page.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'providers-detail-loading');
  failRequest();
  await captureWhenVisible(phone, 'This could not be loaded', 'detail-error');
});

test('detail of an unsaved practice that is no longer listed', async ({ phone }) => {
  await phone.page.route('**/practices/*', route =>
    route.fulfill({ ...SERVER_ERROR, status: 404, json: { code: 'practice_not_found' } }),
  );
  await phone.pressButton('Add provider');
  await searchDirectory(phone, FAMILY_DOCTOR);
  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await captureWhenVisible(phone, 'No longer listed', 'detail-missing');
});

test('detail of a practice that left the directory', async ({ phone }) => {
  const practice = await createPractice({ name: 'Landarztpraxis Dr. Thomsen' });
  await savePractices(phone, [practice.name]);
  await flushStorage(phone);
  await runCommand('remove-practice', practice.id);
  await phone.restartApp();
  await getProviderRow(phone, practice.name).click();
  await captureWhenVisible(phone, 'has left the directory', 'detail-removed');
});

test('manual entry', async ({ phone }) => {
  await phone.pressButton('Manual entry');
  await phone.getField('Phone').fill('mobile');
  await phone.pressButton('Save');
  await captureWhenVisible(phone, 'Please fill in this field', 'form-errors');
  await phone.getField('Name').fill('Dr. Müller');
  await phone.getField('Specialty').fill('Dentist');
  await phone.getField('Phone').fill('0221 4710099');
  await phone.getField('Street and number').fill('Ringstraße 8');
  await phone.getField('Town').fill('Köln');
  await phone.getField('Notes').fill('Patient number 4471. Parking behind the pharmacy.');
  await phone.pressButton('Add opening hours');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Copy Monday');
  await phone.page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureWhenVisible(phone, 'This replaces the hours', 'form-copy-hours');
  await phone.pressButton('Copy hours');
  await phone.pressButton('Thursday, opens: 15:00');
  await phone.pickDate('11:00');
  await captureWhenVisible(phone, 'Overlaps Thursday', 'form-hours');
  await phone.pressButton('Remove Thursday 11:00');
  await phone.pressButton('Save');
  await getProviderRow(phone, 'Dr. Müller').click();
  await waitForToastToClose(phone);
  await captureWhenVisible(phone, 'My notes', 'detail-manual');
  await phone.pressButton('Remove from my providers');
  await captureWhenVisible(phone, 'Your diary records stay', 'remove');
  await phone.pressButton('Cancel');
  await phone.pressButton('Link to the directory');
  await captureWhenVisible(phone, 'Zahnarztpraxis Dr. Müller', 'link');
});
