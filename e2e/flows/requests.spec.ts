import type { RequestPage, RequestResponse } from '../../src/services/api/generated/api.schemas';
import {
  createStaffedPractice,
  signIn,
  type StaffedPractice,
  type TestAccount,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  createAbsence,
  dropNextResponse,
  fillPrescriptionRequest,
  launchAtPractice,
  sendRequest,
} from '../support/reception';

const MESSAGE = 'My pack runs out on Friday.';

let practice: StaffedPractice;

test.beforeAll(async () => {
  practice = await createStaffedPractice();
});

async function listRequests(patient: TestAccount): Promise<RequestResponse[]> {
  return (await patient.callApi<RequestPage>('GET', '/requests')).items;
}

test(
  'an accepted prescription request shows its status and the reply as they arrive',
  { tag: '@acceptance-6' },
  async ({ phone }) => {
    const patient = await launchAtPractice(phone, practice);
    await fillPrescriptionRequest(phone, MESSAGE);
    await phone.pressButton('Send request');
    await phone.pressButton('Agree and send');
    await expect(phone.getText(/^Sent$/)).toBeVisible();

    const [request] = await listRequests(patient);
    const reply = 'It is on your health card.';
    await practice.staff.callApi('PATCH', `/requests/${request?.id}`, {
      status: 'accepted',
      reply,
    });

    await expect(phone.getText(/^Accepted$/)).toBeVisible();
    await expect(phone.getText(reply)).toBeVisible();
    await expect(phone.getButton('Withdraw')).toBeHidden();
  },
);

test('a request carries only what the user typed or chose', async ({ phone }) => {
  await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, MESSAGE);
  await phone.getField('Another medication').fill('Ibuprofen 400 mg');
  await phone.getField('Date of birth').clear();

  const call = phone.page.waitForRequest(request => request.method() === 'POST');
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');

  expect((await call).postDataJSON()).toEqual({
    id: expect.any(String),
    practiceId: practice.id,
    type: 'prescription',
    text: MESSAGE,
    medicationName: 'Ramipril 5 mg; Ibuprofen 400 mg',
    patientName: 'Anna Weber',
    patientBirthDate: null,
    callbackPhone: null,
  });
});

test('nothing is sent if the user does not consent', async ({ phone }) => {
  const patient = await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, 'Not to be sent.');
  await phone.pressButton('Send request');

  await phone.pressButton(/^Cancel$/);

  // A later request reaches the server after any that the refusal would have sent.
  await phone.getField('Message').fill(MESSAGE);
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');
  await phone.getButton('Withdraw').waitFor();
  expect(await listRequests(patient)).toMatchObject([{ text: MESSAGE }]);
});

test('a second request does not ask for consent again', async ({ phone }) => {
  const patient = await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, MESSAGE);
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');
  await phone.getButton('Withdraw').waitFor();
  await phone.goBack();
  await fillPrescriptionRequest(phone, 'And a second pack.');

  await phone.pressButton('Send request');

  await expect.poll(() => listRequests(patient)).toHaveLength(2);
});

test('offline, Request shows "No connection"', { tag: '@acceptance-8' }, async ({ phone }) => {
  await launchAtPractice(phone, practice);

  await phone.updateDevice({ isConnected: false });

  await expect(phone.getButton(/^Request/)).toBeDisabled();
  await expect(phone.getText('No connection').first()).toBeVisible();
});

test(
  'an open request form keeps its draft and cannot be sent offline',
  { tag: '@acceptance-8' },
  async ({ phone }) => {
    await launchAtPractice(phone, practice);
    await fillPrescriptionRequest(phone, MESSAGE);

    await phone.updateDevice({ isConnected: false });

    await expect(phone.getButton('Send request')).toBeDisabled();
    await expect(phone.getText('No connection')).toBeVisible();
    await expect(phone.getField('Message')).toHaveValue(MESSAGE);
  },
);

test('sending again after a lost reply creates one request', async ({ phone }) => {
  const patient = await launchAtPractice(phone, practice);
  await fillPrescriptionRequest(phone, MESSAGE);
  await dropNextResponse(phone, '/requests');
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');
  await phone.getText('No connection').waitFor();

  await phone.pressButton('Send request');

  await expect(phone.getButton('Withdraw')).toBeVisible();
  expect(await listRequests(patient)).toHaveLength(1);
});

test('a withdrawn request moves to the past requests', async ({ phone }) => {
  await phone.launchApp();
  await sendRequest(await signIn(phone), practice);
  await phone.openTab('More');
  await phone.pressButton('My requests');

  await phone.pressButton('Withdraw');
  await phone.getText('Withdraw this request?').waitFor();
  await phone.pressButton('Withdraw');

  await expect(phone.getText('No open requests')).toBeVisible();
  await phone.selectOption('Past');
  await expect(phone.getText(/^Withdrawn$/)).toBeVisible();
});

test('during an absence the draft can go to the covering practice', async ({ phone }) => {
  const absentPractice = await createStaffedPractice();
  await createAbsence(absentPractice, '2027-01-11', '2027-01-15', { coverPracticeId: practice.id });
  const patient = await launchAtPractice(phone, absentPractice);
  await fillPrescriptionRequest(phone, MESSAGE);
  await expect(phone.getText('back on Mon 18 Jan')).toBeVisible();

  await phone.pressButton('Send to the covering practice');
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');

  await phone.getButton('Withdraw').waitFor();
  expect(await listRequests(patient)).toMatchObject([{ practiceId: practice.id, text: MESSAGE }]);
});
