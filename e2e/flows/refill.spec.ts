import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import type { RequestPage } from '../../src/services/api/generated/api.schemas';
import { createStaffedPractice, signIn } from '../support/accounts';
import { openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createLowStockMedication } from '../support/medications';
import type { Phone } from '../support/Phone';
import { createAbsence } from '../support/reception';

async function sendRefillRequest(phone: Phone) {
  await signIn(phone);
  await phone.pressButton('Request prescription');
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');
  await phone.getButton('Withdraw').waitFor();
}

test('a low stock becomes a sent prescription request in three taps', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openSampleDiary(phone, { practiceNames: [practice.name] });
  await phone.selectOption('Oma Inge');

  await sendRefillRequest(phone);

  await expect
    .poll(() => practice.staff.callApi('GET', `/practices/${practice.id}/requests`))
    .toMatchObject({
      items: [
        { type: 'prescription', medicationName: 'Metformin 1000 mg', patientName: 'Oma Inge' },
      ],
    });
  await phone.goBack();
  await expect(phone.getText('Prescription requested: today')).toBeVisible();
});

test('a declined request can be sent again from the warning', async ({ phone }) => {
  const { id, name, staff } = await createStaffedPractice();
  await openSampleDiary(phone, { practiceNames: [name] });
  await phone.selectOption('Oma Inge');
  await sendRefillRequest(phone);
  await phone.goBack();
  const { items } = await staff.callApi<RequestPage>('GET', `/practices/${id}/requests`);

  await staff.callApi('PATCH', `/requests/${items[0]?.id}`, { status: 'declined' });

  await expect(phone.getButton('Request prescription')).toBeVisible();
});

test('one request takes every due medication of the prescriber', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openSampleDiary(phone, { practiceNames: [practice.name] });
  await phone.saveRecords({
    medications: [createLowStockMedication({ profileId: PROFILE_IDS.inge })],
  });
  await phone.selectOption('Oma Inge');
  await phone.pressButton('Choose prescriber');
  await phone.selectOption(practice.name);

  await phone.pressButton('Request prescription');

  await expect(phone.page.getByRole('checkbox', { checked: true })).toContainText([
    /Amlodipine/,
    /Metformin/,
  ]);
});

test('a medication without stock or prescriber leads to a request', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openSampleDiary(phone, { practiceNames: [practice.name] });
  await phone.saveRecords({ medications: [createLowStockMedication({ stock: null })] });
  await phone.pressButton(/^Medications/);
  await phone.pressButton(/^Amlodipine/);

  await phone.pressButton('Choose prescriber');
  await phone.selectOption(practice.name);
  await phone.pressButton('Request prescription');

  await expect(phone.page.getByRole('checkbox', { name: /^Amlodipine/ })).toBeChecked();
});

test('a refill warns ahead of an absence of the prescriber', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await createAbsence(practice, '2027-01-15', '2027-02-26');

  await openSampleDiary(phone, { practiceNames: [practice.name] });

  await expect(phone.getText('Refill Ramipril 5 mg')).toBeVisible();
  await expect(phone.getText(`${practice.name} is closed from 15 Jan to 26 Feb`)).toBeVisible();
});

test('a prescriber that takes no requests is called', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({
    providers: [{ id: 'gp', name: 'Dr. Roth', kind: 'doctor', phone: '0221 555012', sortOrder: 0 }],
    medications: [createLowStockMedication({ providerId: 'gp' })],
  });

  await phone.pressButton('Call Dr. Roth');

  await expect.poll(() => phone.getEvents()).toMatchObject([{ type: 'call' }]);
});

test('the sheet for a new pack names its medication', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ medications: [createLowStockMedication()] });

  await phone.pressButton('New pack');

  await expect(phone.page.getByRole('dialog', { name: 'New pack' })).toContainText('Amlodipine');
});

test('a new pack is added to the stock and ends the warning', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ medications: [createLowStockMedication()] });

  await phone.pressButton('New pack');
  await phone.pressButton(/^Save$/);

  await expect(phone.getText('Stock is now 53')).toBeVisible();
  await expect(phone.getText('Refill Amlodipine')).toBeHidden();
});
