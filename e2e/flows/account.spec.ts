import {
  createEmailAddress,
  createStaffedPractice,
  readSignInCode,
  requestSignInCode,
  signIn,
  submitSignInForm,
  type StaffedPractice,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openPractice, restartAfterFlush } from '../support/providers';
import {
  blockSocket,
  fillPrescriptionRequest,
  launchAtPractice,
  sendRequest,
} from '../support/reception';

const DRAFT = 'Could I have the large pack?';

let practice: StaffedPractice;

test.beforeAll(async () => {
  practice = await createStaffedPractice();
});

async function openSignIn(phone: Phone): Promise<void> {
  await phone.launchApp();
  await phone.openTab('More');
  await phone.pressButton('Sign in');
}

test('sending a request asks for sign-in and then sends the draft', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  await openPractice(phone, practice.name);
  await fillPrescriptionRequest(phone, DRAFT);

  await phone.pressButton('Send request');
  await submitSignInForm(phone, createEmailAddress());
  await phone.pressButton('No news alerts');
  await phone.pressButton('Agree and send');

  await expect(phone.getButton('Withdraw')).toBeVisible();
  await expect(phone.getText(DRAFT)).toBeVisible();
});

test('a 401 returns to sign-in and then sends the draft', async ({ phone }) => {
  await blockSocket(phone);
  const patient = await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, DRAFT);
  await patient.callApi('DELETE', '/auth/session');

  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await submitSignInForm(phone, patient.user.email);
  await phone.pressButton('No news alerts');

  await expect(phone.getButton('Withdraw')).toBeVisible();
  await expect(phone.getText(DRAFT)).toBeVisible();
});

test('leaving sign-in after the session has ended keeps the draft', async ({ phone }) => {
  const patient = await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, DRAFT);

  await patient.callApi('DELETE', '/auth/session');
  await phone.getText('Your session has ended').waitFor();
  await phone.goBack();

  await expect(phone.getField('Message')).toHaveValue(DRAFT);
});

test('a resent code replaces the first one', async ({ phone }) => {
  const email = createEmailAddress();
  await openSignIn(phone);
  await requestSignInCode(phone, email);
  const firstCode = await readSignInCode(email);

  await phone.setTime('2027-01-11T11:00:00+01:00');
  await phone.pressButton('Send a new code');
  await phone.getText('A new code is on its way').waitFor();
  await phone.getField('Code').fill(firstCode);
  await expect(phone.getText('This code is not correct')).toBeVisible();
  await phone.getField('Code').fill(`Your code: ${await readSignInCode(email)}`);

  await expect(phone.getText('News from your practices?')).toBeVisible();
});

test('the session survives a restart', async ({ phone }) => {
  await phone.launchApp();
  await sendRequest(await signIn(phone), practice, { text: DRAFT });

  await restartAfterFlush(phone);
  await phone.openTab('More');
  await phone.pressButton('My requests');

  await expect(phone.getText(DRAFT)).toBeVisible();
});

test('after an offline sign-out the next account sees none of the cached requests', async ({
  phone,
}) => {
  await phone.launchApp();
  const patient = await signIn(phone);
  await sendRequest(patient, practice, { text: DRAFT });
  await phone.openTab('More');
  await phone.pressButton('My requests');
  await phone.getText(DRAFT).waitFor();
  await phone.goBack();
  await phone.updateDevice({ isConnected: false });

  await phone.pressButton(patient.user.email);
  await phone.pressButton(/^Sign out$/);
  await phone.getButton(/^Sign in$/).waitFor();
  await signIn(phone);
  await phone.pressButton('My requests');

  await expect(phone.getText('This could not be loaded')).toBeVisible();
  await expect(phone.getText(DRAFT)).toBeHidden();
});

test('deleting the account removes its requests and signs out', async ({ phone }) => {
  await phone.launchApp();
  const patient = await signIn(phone);
  const request = await sendRequest(patient, practice);
  await phone.openTab('More');
  await phone.pressButton(patient.user.email);

  await phone.pressButton('Delete account');
  await phone.getText('Delete your account?').waitFor();
  await phone.pressButton('Delete account');

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect(phone.getButton(/^Sign in$/)).toBeVisible();
  await expect(practice.staff.callApi('GET', `/requests/${request.id}`)).rejects.toThrow('404');
});
