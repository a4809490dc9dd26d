import { createStaffedPractice, signIn } from '../support/accounts';
import { openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createLowStockMedication } from '../support/medications';
import { createAbsence } from '../support/reception';

test('a low stock becomes a sent prescription request in three taps', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openSampleDiary(phone, { practiceNames: [practice.name] });
  await phone.selectOption('Oma Inge');
  await signIn(phone);

  await phone.pressButton('Request prescription');
  await phone.pressButton('Send request');
  await phone.pressButton('Agree and send');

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

test('a new pack is added to the stock and ends the warning', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ medications: [createLowStockMedication()] });

  await phone.pressButton('New pack');
  await phone.pressButton(/^Save$/);

  await expect(phone.getText('Stock is now 53')).toBeVisible();
  await expect(phone.getText('Refill Amlodipine')).toBeHidden();
});
