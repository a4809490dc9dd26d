import { createStaffedPractice, signIn } from '../support/accounts';
import { openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createLowStockMedication, listReminders, tapReminder } from '../support/medications';
import type { Phone } from '../support/Phone';
import { createAbsence } from '../support/reception';

function getDoseCheckbox(phone: Phone, name: string) {
  return phone.page.getByRole('checkbox', { name: `Taken: ${name}` });
}

test('a dose that is ticked stays taken after a restart and is not reminded', async ({ phone }) => {
  await openSampleDiary(phone);
  const getEveningBody = async () =>
    (await listReminders(phone)).find(({ body }) => body.includes('19:00'))?.body;
  await expect.poll(getEveningBody).toBe('4 doses are due at 19:00.');

  await getDoseCheckbox(phone, 'Vitamin D').click();
  await expect.poll(getEveningBody).toBe('3 doses are due at 19:00.');
  await phone.restartApp();
  await phone.openTab('Diary');

  await expect(getDoseCheckbox(phone, 'Vitamin D')).toBeChecked();
});

test('a skipped dose appears in the history of its medication', async ({ phone }) => {
  await openSampleDiary(phone);

  await phone.pressButton(/^Vitamin D/);
  await phone.selectOption('Skipped');
  await phone.pressButton(/^Vitamin D.*skipped/);
  await phone.pressButton('Stock and history');

  await expect(phone.getButton('Today, 19:00: Skipped')).toBeVisible();
});

test('a dose that cannot be saved stays unmarked and says so', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.updateDevice({ storageFault: 'write' });

  await getDoseCheckbox(phone, 'Vitamin D').click();

  await expect(phone.getText('This could not be saved')).toBeVisible();
  await expect(getDoseCheckbox(phone, 'Vitamin D')).not.toBeChecked();
});

test('the due doses of another profile are marked in two taps', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.setTime('2027-01-11T19:05:00+01:00');

  await phone.pressButton('3 doses are due for Oma Inge');
  await phone.pressButton('Mark all as taken, 19:00');

  await expect(phone.getText('3 of 3 taken')).toBeVisible();
});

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

test('allowing notifications from the Diary tab schedules the reminders', async ({ phone }) => {
  await openSampleDiary(phone, { notificationPermission: 'denied' });

  await phone.pressButton('Allow notifications');

  await expect.poll(() => listReminders(phone)).toHaveLength(50);
  await expect(phone.getText('Reminders cannot reach you')).toBeHidden();
});

test('a tapped reminder opens its item', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.openTab('More');

  await tapReminder(phone, 'appointment');
  await expect(phone.getText('Bring the readings of the last four weeks.')).toBeVisible();

  await tapReminder(phone, 'doses');
  await expect(getDoseCheckbox(phone, 'Vitamin D')).toBeVisible();
});
