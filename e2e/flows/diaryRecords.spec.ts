import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { signIn } from '../support/accounts';
import { createBookedAppointment, openDiary, openSampleDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';

test('a weekly medication keeps all its fields', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Medications');
  await phone.pressButton('Add medication');
  const values = {
    Name: 'Methotrexate',
    Strength: '15 mg',
    'How to take it': 'With water',
    'Amount per dose': '1.5',
    'Units left': '30',
    'Units per pack': '50',
    'Prescribed by': 'Dr. Roth',
    'Last day': '31.07.2027',
    'RxNorm code': '6851',
  };

  await phone.pressButton('Dose times');
  await phone.pressButton('Add a time');
  await phone.selectOption('Certain days');
  await phone.page.getByRole('checkbox', { name: 'Thu' }).click();
  await phone.pressButton('Stock and prescription');
  await phone.pressButton('Start, end and more');
  await submitForm(phone, values);

  await phone.pressButton('Thu 08:00, 19:00');
  await phone.pressButton(/^Edit/);
  for (const [label, value] of Object.entries(values)) {
    await expect(phone.getField(label)).toHaveValue(value);
  }
  await expect(phone.page.getByRole('switch', { name: 'Remind me' })).toBeChecked();
});

test('an appointment names a saved provider', async ({ phone }) => {
  await openDiary(phone);
  await phone.saveRecords({ providers: [{ name: 'Physio Süd', kind: 'physio', sortOrder: 0 }] });
  await openSection(phone, 'Appointments');
  await phone.pressButton('Add appointment');

  await phone.pressButton(/^Provider:/);
  await phone.selectOption('Physio Süd');
  await submitForm(phone, { Reason: 'Shoulder' });

  await expect(phone.getButton('Shoulder')).toContainText('Tomorrow, 09:00Physio Süd');
});

test.describe('signed out, when a booked appointment is deleted', () => {
  test.beforeEach(async ({ phone }) => {
    await openSampleDiary(phone);
    await phone.saveRecords({ appointments: [createBookedAppointment({ bookingId: 'booking' })] });
    await openSection(phone, 'Appointments');
    await phone.pressButton('Online booking');
    await phone.pressButton('Delete appointment');
    await phone.getText('Cancel the booking too?').waitFor();
  });

  test('keeping the booking deletes only the appointment', async ({ phone }) => {
    await phone.pressButton('Keep booking');

    await expect(phone.getButton('Add appointment')).toBeVisible();
    await expect(phone.getButton('Online booking')).toBeHidden();
  });

  test('closing the question deletes nothing', async ({ phone }) => {
    await phone.pressButton(/^Close$/);

    await phone.goBack();
    await expect(phone.getButton('Online booking')).toBeVisible();
  });
});

test('a new dose takes a vaccination off the due list', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Vaccinations');

  await phone.pressButton('Record new dose: Tetanus');
  await submitForm(phone);

  await expect(phone.page.getByRole('button', { name: /^Tetanus/ })).toHaveCount(2);
  await expect(phone.page.getByRole('heading', { name: 'Due' })).toBeHidden();
});

test('notes are found by their text and their provider', async ({ phone }) => {
  await openSampleDiary(phone);
  const note = {
    profileId: PROFILE_IDS.anna,
    date: '2026-05-04',
    text: 'Rücken: Übungen gezeigt.',
  };
  await phone.saveRecords({ notes: [{ ...note, providerName: 'Physio Süd' }] });
  await openSection(phone, 'Treatment notes');

  await phone.page.getByRole('searchbox').fill('physio ruecken');

  await expect(phone.getText('Bronchitis')).toBeHidden();
  await expect(phone.getText(note.text)).toBeVisible();
});

test('an upcoming booking asks for a sign-in until the user has signed in', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ appointments: [createBookedAppointment({ bookingId: 'booking' })] });
  await expect(phone.getText('You have an online booking')).toBeVisible();

  await signIn(phone);

  await expect(phone.getText('You have an online booking')).toBeHidden();
});
