import { createStaffedPractice, signIn } from '../support/accounts';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { openPractice } from '../support/providers';
import { bookFirstSlot, createSlots, launchAtPractice, selectSlot } from '../support/reception';

test('booking', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Hausarztpraxis am Markt' });
  const times = ['08:15', '08:45', '09:30', '10:00', '10:45', '11:30', '15:15', '16:00', '17:30'];
  const listStarts = (day: number, count: number): string[] =>
    times.slice(0, count).map(time => `2027-01-${day}T${time}+01:00`);
  await createSlots(practice, listStarts(12, 1));
  await createSlots(
    practice,
    [13, 14, 15, 18, 19].flatMap(day => listStarts(day, 23 - day)),
  );
  await createSlots(practice, listStarts(15, 3), 'Dr. Brandt');
  const patient = await launchAtPractice(phone, practice);
  await bookFirstSlot(patient, practice, 'Leo Weber');

  await selectSlot(phone, 'Thu 14 Jan', '09:30');
  await captureWhenVisible(phone, 'Will be added', 'reception-booking');
  await captureConfirmation(
    phone,
    'Termin buchen',
    'schon einen Termin',
    'reception-booking-overlap',
  );
  await phone.pressButton('Change');
  await phone.selectOption(/Fri 15 Jan/);
  await phone.selectOption('08:15');
  await practice.staff.callApi('POST', `/practices/${practice.id}/slots/delete-free`, {
    from: '2027-01-15T08:00+01:00',
    to: '2027-01-15T08:30+01:00',
  });
  await captureWhenVisible(phone, 'Slot no longer free', 'reception-booking-slot-taken');
  await phone.selectOption('Dr. Brandt');
  await phone.selectOption('08:45');
  await phone.pressButton('Confirm booking');
  await phone.pressButton('Agree and send');
  await captureWhenVisible(phone, 'Appointment booked', 'reception-booking-confirmed');

  const cancelled = await bookFirstSlot(patient, practice);
  await practice.staff.callApi('DELETE', `/bookings/${cancelled.id}`);
  await phone.pressButton('Done');
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('More');
  await phone.pressButton('My bookings');
  await captureWhenVisible(phone, 'Add to diary', 'reception-bookings');
  await captureConfirmation(
    phone,
    'Termin absagen',
    'Termin absagen?',
    'reception-bookings-cancel',
  );
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-bookings-offline');
  await phone.updateDevice({ isConnected: true });

  await phone.goBack();
  await phone.pressButton('Delete diary');
  const confirmDeletion = async () => {
    await phone.pressButton('Tagebuch löschen');
    await phone.pressButton('Alles löschen');
  };
  await captureGermanMessage(
    phone,
    confirmDeletion,
    'auch absagen?',
    'reception-bookings-cancel-on-deletion',
  );
});

test('booking states', async ({ phone }) => {
  await phone.launchApp();
  await signIn(phone);
  await captureLoadingAndError(phone, /\/slot-days/, 'reception-booking', async () => {
    await openPractice(phone, FAMILY_DOCTOR);
    await phone.pressButton(/^Book$/);
  });
  await captureAfterPress(phone, 'Retry', 'Morning', 'reception-booking-unnamed-profile');
  await phone.selectOption(/^\d\d:\d\d/);
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-booking-offline');
  await phone.updateDevice({ isConnected: true });
  await captureGermanMessage(
    phone,
    'Termin buchen',
    'Bitte füllen Sie',
    'reception-booking-invalid',
  );
  await phone.restartApp();
  await phone.openTab('More');
  await phone.pressButton('My bookings');
  await captureWhenVisible(phone, 'No upcoming bookings', 'reception-bookings-empty');
});

test('my bookings', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureLoadingAndError(phone, /\/me\/bookings/, 'reception-bookings', async () => {
    await signIn(phone);
    await phone.pressButton('My bookings');
  });
});

test('booking that the diary could not save', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Praxis am Südermarkt' });
  await createSlots(practice, ['2027-01-15T09:30+01:00']);
  await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Fri 15 Jan', '09:30');
  await phone.page.route(/\/book$/, async route => {
    await phone.updateDevice({ storageFault: 'write' });
    await route.continue();
  });
  await phone.pressButton('Confirm booking');
  await captureAfterPress(
    phone,
    'Agree and send',
    'Appointment booked',
    'reception-booking-not-in-diary',
  );
});
