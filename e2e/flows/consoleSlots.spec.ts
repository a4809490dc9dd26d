import {
  createAccount,
  createStaffedPractice,
  signIn,
  type TestAccount,
} from '../support/accounts';
import {
  fillDates,
  openConsole,
  openConsoleAndDetail,
  openConsoleScreen,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { pickTime, submitForm } from '../support/forms';
import { bookFirstSlot, createAbsence, createSlots, listBookings } from '../support/reception';

async function createBookedPractice(start = '2027-01-11T16:00+01:00') {
  const [practice, patient] = await Promise.all([createStaffedPractice(), createAccount()]);
  await createSlots(practice, [start], 'Dr. Roth');
  await bookFirstSlot(patient, practice, 'Anna Weber');
  return { practice, patient };
}

async function readStatusesByName(patient: TestAccount) {
  const bookings = await listBookings(patient);
  return Object.fromEntries(bookings.map(booking => [booking.patientName, booking.status]));
}

test("one form creates four weeks of slots, which appear on the patient's booking screen", async ({
  phone,
  secondPhone,
}) => {
  const practice = await createStaffedPractice();
  await createAbsence(practice, '2027-01-25', '2027-01-25');
  await createSlots(practice, ['2027-02-01T08:00+01:00']);
  await openConsoleAndDetail(phone, secondPhone, practice);
  await signIn(secondPhone);
  await secondPhone.pressButton(/^Book$/);

  await phone.pressButton(/^Slots/);
  await phone.pressButton('Create slots');
  await expect(phone.getText(/1 day is skipped.*1 slot is skipped/)).toBeVisible();
  await phone.pressButton('Create 47 slots');

  await expect(phone.getText('47 slots created')).toBeVisible();
  await expect(secondPhone.getText('16 free')).toHaveCount(3);
});

test('more than 5,000 slots are refused before anything is sent', async ({ phone }) => {
  await openConsoleScreen(phone, /^Slots/);
  await phone.pressButton('Create slots');

  await fillDates(phone, '12.01.2027', '31.12.2029');
  await phone.selectOption('5');

  await expect(phone.getText('more than 5,000 slots')).toBeVisible();
  await expect(phone.getButton('Create slots')).toBeDisabled();
});

test('a single slot may overlap a slot of another doctor only', async ({ phone }) => {
  const { practice } = await createBookedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Slots/);
  await phone.pressButton('Single slot');
  await pickTime(phone, /^Time:/, '16:10');

  await phone.selectOption('Dr. Roth');
  await phone.pressButton('Add slot');
  await expect(phone.getText('This overlaps another slot of the same doctor.')).toBeVisible();

  await submitForm(phone, { Doctor: 'Dr. Sand' }, 'Add slot');
  await expect(phone.getButton(/16:10.*Dr. Sand/)).toBeVisible();
});

test('a booking that staff cancel frees its slot', async ({ phone }) => {
  const { practice, patient } = await createBookedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton('1 Booking today');

  await phone.pressButton('Anna Weber');
  await submitForm(phone, {}, 'Cancel booking');

  expect(await readStatusesByName(patient)).toEqual({ 'Anna Weber': 'cancelled' });
  await expect(phone.getButton(/16:00.*Free/)).toBeVisible();
});

test('a free slot can be deleted', async ({ phone }) => {
  const practice = await openConsoleScreen(phone, /^Slots/);
  await createSlots(practice, ['2027-01-11T16:00+01:00']);

  await phone.pressButton(/16:00.*Free/);
  await phone.pressButton('Delete slot');

  await expect(phone.getText('Slot deleted')).toBeVisible();
  await expect(phone.getText('No slots on this day')).toBeVisible();
});

test("cancelling one doctor's day leaves the other doctor's bookings", async ({ phone }) => {
  const { practice, patient } = await createBookedPractice();
  await createSlots(practice, ['2027-01-11T16:00+01:00'], 'Dr. Sand');
  await bookFirstSlot(patient, practice, 'Leo Weber');
  await openConsole(phone, practice.staff);
  await phone.pressButton('Bookings today');

  await phone.selectOption('Dr. Roth');
  await phone.pressButton('Cancel a time range');
  await expect(phone.getText('1 booking is affected')).toBeVisible();
  await phone.pressButton('Cancel these slots');
  await phone.pressButton('Cancel and notify');

  await expect(phone.getText('1 slot deleted · 1 booking cancelled')).toBeVisible();
  expect(await readStatusesByName(patient)).toEqual({
    'Anna Weber': 'cancelled',
    'Leo Weber': 'booked',
  });
});

test('the day view keeps the contact details of a cancelled booking', async ({ phone }) => {
  const { practice, patient } = await createBookedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton('Booking today');

  await phone.pressButton('Cancel a time range');
  await phone.pressButton('Cancel these slots');
  await phone.pressButton('Cancel and notify');

  await expect(phone.getText('Cancelled by the practice')).toBeVisible();
  await expect(phone.getText(patient.user.email)).toBeVisible();
});

test('deleting free slots keeps the bookings', async ({ phone }) => {
  const { practice, patient } = await createBookedPractice();
  await createSlots(practice, ['2027-01-11T17:00+01:00', '2027-01-11T17:15+01:00']);
  await openConsole(phone, practice.staff);
  await phone.pressButton('Booking today');

  await phone.pressButton('Cancel a time range');
  await phone.selectOption(/^Delete free slots only/);
  await phone.pressButton('Delete free slots');
  await phone.pressButton(/^Delete$/);

  await expect(phone.getText('2 slots deleted')).toBeVisible();
  expect(await readStatusesByName(patient)).toEqual({ 'Anna Weber': 'booked' });
});

test('an absence lists the bookings it affects and offers to cancel them', async ({ phone }) => {
  const { practice, patient } = await createBookedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton('Absences and cover');
  await phone.pressButton('Add absence');
  await expect(phone.getText('Anna Weber')).toBeVisible();

  await phone.pressButton(/^Save$/);
  await phone.pressButton('Cancel and notify');

  await expect(phone.getText('Absence saved, 1 booking cancelled')).toBeVisible();
  expect(await readStatusesByName(patient)).toEqual({ 'Anna Weber': 'cancelled' });
});

test('a booking after the clock change shows at 09:00 before that change', async ({ phone }) => {
  const { practice } = await createBookedPractice('2027-11-02T09:00+01:00');
  await openConsole(phone, practice.staff, { time: '2027-10-25T10:00+02:00' });

  await phone.pressButton(/^Slots/);
  await phone.selectOption(/^Tue 2 Nov/);

  await expect(phone.getButton('Anna Weber')).toContainText('09:00');
});
