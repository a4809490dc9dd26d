import { createAccount, createStaffedPractice, signIn } from '../support/accounts';
import { countTaps, openConsole, openConsoleScreen } from '../support/console';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import type { Phone } from '../support/Phone';
import { blockSocket, sendRequest } from '../support/reception';

const PRESET = 'It will be on your health card by tomorrow.';

async function openRequest(phone: Phone) {
  const [practice, patient] = await Promise.all([createStaffedPractice(), createAccount()]);
  const request = await sendRequest(patient, practice);
  await openConsole(phone, practice.staff);
  await phone.pressButton('New request');
  await phone.pressButton('Anna Weber');
  await phone.getField('Reply').waitFor();
  return { practice, patient, path: `/requests/${request.id}` };
}

test(
  'staff accept a prescription request in four taps, and the patient sees the reply',
  { tag: '@acceptance-6' },
  async ({ phone, secondPhone }) => {
    const [practice, patient] = await Promise.all([createStaffedPractice(), createAccount()]);
    await sendRequest(patient, practice);
    await secondPhone.launchApp();
    await secondPhone.openTab('More');
    await signIn(secondPhone, patient);
    await secondPhone.pressButton('My requests');
    await expect(secondPhone.getText(/^Sent$/)).toBeVisible();
    await openConsole(phone, practice.staff);
    const getTapCount = await countTaps(phone);

    await phone.pressButton('1 New request');
    await phone.pressButton('Anna Weber');
    await phone.selectOption(PRESET);
    await phone.pressButton('Accept request');

    await expect(secondPhone.getText(/^Accepted$/)).toBeVisible();
    await expect(secondPhone.getText(PRESET)).toBeVisible();
    await expect(phone.getText('All answered')).toBeVisible();
    expect(await getTapCount()).toBe(4);
  },
);

test.describe('when two requests arrive in the open inbox', () => {
  test.beforeEach(async ({ phone }) => {
    const practice = await openConsoleScreen(phone, 'New requests');
    await phone.getText('All answered').waitFor();
    const patient = await createAccount();
    await sendRequest(patient, practice, { patientName: 'Zoe Weber' });
    await sendRequest(patient, practice, { patientName: 'Ben Weber', type: 'referral' });
  });

  test('they appear oldest first', async ({ phone }) => {
    await expect(phone.getText(/Weber$/)).toHaveText(['Zoe Weber', 'Ben Weber']);
  });

  test('the type filter leaves one of them', async ({ phone }) => {
    await phone.selectOption('Referral');

    await expect(phone.getText(/Weber$/)).toHaveText(['Ben Weber']);
  });
});

test('switching to Decline removes the preset of an acceptance', async ({ phone }) => {
  await openRequest(phone);
  await phone.selectOption(PRESET);
  await expect(phone.getField('Reply')).toHaveValue(PRESET);

  await phone.selectOption('Decline');

  await expect(phone.getField('Reply')).toHaveValue('');
});

test('a declined request carries the typed reply', async ({ phone }) => {
  const { patient, path } = await openRequest(phone);

  await phone.selectOption('Decline');
  await submitForm(phone, { Reply: 'Please come in first.' }, 'Decline request');

  expect(await patient.callApi('GET', path)).toMatchObject({
    status: 'declined',
    reply: 'Please come in first.',
  });
});

test('an accepted request is marked as done from the list', async ({ phone }) => {
  const { patient, path } = await openRequest(phone);
  await submitForm(phone, {}, 'Accept request');

  await phone.selectOption('Accepted');
  await phone.pressButton('Mark as done: Anna Weber');

  await expect(phone.getText('Nothing in progress')).toBeVisible();
  expect(await patient.callApi('GET', path)).toMatchObject({ status: 'done' });
});

test('a withdrawal during typing is announced and the draft stays readable', async ({ phone }) => {
  const { patient, path } = await openRequest(phone);
  await phone.getField('Reply').fill('Ready at 14:00.');

  await patient.callApi('PATCH', path, { status: 'withdrawn' });

  await expect(phone.getText('The patient has withdrawn this request.')).toBeVisible();
  await expect(phone.getText('Ready at 14:00.')).toBeVisible();
  await expect(phone.getButton('Accept request')).toBeHidden();
});

test("without live updates, a colleague's earlier answer is shown after the refusal", async ({
  phone,
}) => {
  await blockSocket(phone);
  const { practice, path } = await openRequest(phone);
  await practice.staff.callApi('PATCH', path, {
    status: 'declined',
    reply: 'Not without a visit.',
  });

  await phone.pressButton('Accept request');

  await expect(phone.getText('A colleague has already declined this request.')).toBeVisible();
  await expect(phone.getText('Not without a visit.')).toBeVisible();
});
