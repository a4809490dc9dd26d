import {
  captureConfirmation,
  captureGermanMessage,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { FAMILY_DOCTOR, PAEDIATRICIAN } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { getProviderRow, savePractices, searchDirectory } from '../support/providers';

test.beforeEach(({ phone }) => phone.launchApp());

test('list', async ({ phone }) => {
  await captureWhenVisible(phone, 'Add your first provider', 'providers-list-empty');
  await savePractices(phone, [
    FAMILY_DOCTOR,
    PAEDIATRICIAN,
    'Physio Rheinufer',
    'Nordlicht Krankenkasse',
  ]);
  await phone.loadSampleData();
  await captureWhenVisible(phone, 'Next appointment', 'providers-list');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'providers-list-offline');
  await phone.pressButton('Change order');
  await captureWhenVisible(phone, 'Drag a provider', 'providers-reorder');
});

test('search', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await captureWhenVisible(phone, 'Search the directory', 'providers-search-start');
  await searchDirectory(phone, 'Köln praxis dr');
  await captureWhenVisible(phone, 'Zahnarztpraxis Dr. Müller', 'providers-search-results');
  await searchDirectory(phone, 'Hebamme Yvonne');
  await captureWhenVisible(phone, 'No practice found', 'providers-search-no-result');
  await phone.updateDevice({ isConnected: false });
  await searchDirectory(phone, 'Berlin');
  await captureWhenVisible(phone, 'No connection', 'providers-search-offline');
});

test('directory search', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await captureLoadingAndError(phone, /\/practices\?/, 'providers-search', () =>
    searchDirectory(phone, 'Köln'),
  );
});

test('manual entry', async ({ phone }) => {
  await phone.pressButton('Manual entry');
  await phone.getField('Phone').fill('mobile');
  await captureGermanMessage(phone, 'Speichern', 'Bitte füllen Sie', 'providers-form-errors');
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
  await captureWhenVisible(phone, 'This replaces the hours', 'providers-form-copy-hours');
  await phone.pressButton('Copy hours');
  await phone.pressButton('Thursday, opens: 15:00');
  await phone.pickDate('11:00');
  await captureWhenVisible(phone, 'Overlaps Thursday', 'providers-form-hours');
  await phone.pressButton('Remove Thursday 11:00');
  await phone.pressButton('Save');
  await getProviderRow(phone, 'Dr. Müller').click();
  await captureWhenVisible(phone, 'My notes', 'providers-detail-manual');
  await phone.pressButton('Edit provider');
  await captureWhenVisible(phone, 'Federal state', 'providers-form-edit');
  await phone.goBack();
  await captureConfirmation(
    phone,
    'aus meinen Praxen entfernen',
    'Dr. Müller entfernen?',
    'providers-remove',
  );
  await phone.pressButton('Link to the directory');
  await captureWhenVisible(phone, 'Zahnarztpraxis Dr. Müller', 'providers-link');
  const choosePractice = () => getProviderRow(phone, 'Zahnarztpraxis Dr. Müller').click();
  await captureGermanMessage(phone, choosePractice, 'verknüpfen?', 'providers-link-confirm');
});
