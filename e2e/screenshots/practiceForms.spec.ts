import { createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { openPractice } from '../support/providers';
import { launchAtPractice, uploadForm } from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

const FORM_FILE_URL = /\/forms\/.+\/file/;

test('forms', async ({ phone }) => {
  await phone.launchApp();
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.pressButton('Forms');
  await captureWhenVisible(phone, 'PDF ·', 'reception-forms');
  await phone.updateDevice({ isConnected: false });
  await captureScreen(phone, 'reception-forms-offline');
  await phone.pressButton(/PDF/);
  await captureWhenVisible(phone, 'This could not be loaded', 'reception-form-offline');
  await phone.updateDevice({ isConnected: true });
  await phone.page.locator('canvas').first().waitFor();
  await captureScreen(phone, 'reception-form');
  await phone.goBack();
  await phone.page.route(FORM_FILE_URL, route =>
    route.fulfill({ ...SERVER_ERROR, status: 200, body: 'damaged' }),
  );
  await captureAfterPress(phone, /PDF/, 'another app', 'reception-form-display-failed');
});

test('form download', async ({ phone }) => {
  await phone.launchApp();
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.pressButton('Forms');
  await captureLoadingAndError(phone, FORM_FILE_URL, 'reception-form', () =>
    phone.pressButton(/PDF/),
  );
});

test('form removed while it is open', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Praxis am Museumsberg' });
  await uploadForm(practice, 'Medical history');
  await launchAtPractice(phone, practice);
  await phone.pressButton('Forms');
  await phone.pressButton(/PDF/);
  await phone.getButton(/^Share$/).waitFor();
  const formsPath = `/practices/${practice.id}/forms`;
  const { items } = await practice.staff.callApi<{ items: [{ id: string }] }>('GET', formsPath);
  await practice.staff.callApi('DELETE', `${formsPath}/${items[0].id}`);
  await captureWhenVisible(phone, 'has removed this form', 'reception-form-removed');
});
