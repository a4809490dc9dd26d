import { createBusyPractice } from '../support/busyPractice';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
  captureLoadingAndError,
} from '../support/captureStates';
import { fillDates, openConsole, openConsoleScreen } from '../support/console';
import { test } from '../support/fixtures';
import { fillFields } from '../support/forms';
import { listBookings } from '../support/reception';

test('slots', async ({ phone }) => {
  const { practice } = await createBusyPractice();
  await openConsole(phone, practice.staff);
  await captureAfterPress(phone, 'Bookings today', 'Anna Weber', 'console-schedule');
  await captureAfterPress(phone, 'Anna Weber', 'If you cancel', 'console-schedule-booking');
  await phone.pressButton(/^Close$/);
  await captureAfterPress(phone, /Free/, 'Delete slot', 'console-schedule-free-slot');
  await phone.pressButton(/^Close$/);
  await captureAfterPress(phone, 'Single slot', 'Length in minutes', 'console-single-slot');
  await phone.goBack();
  await phone.selectOption('Dr. Roth');
  await captureAfterPress(phone, 'Cancel a time range', '2 bookings are affected', 'console-range');
  await captureConfirmation(
    phone,
    'Termine absagen',
    '2 Buchungen absagen?',
    'console-range-confirm',
  );
  await phone.goBack();
  await captureAfterPress(phone, 'Create slots', /\d+ new slots/, 'console-series');
  await phone.selectOption('From – to');
  await fillDates(phone, '12.01.2027', '31.12.2029');
  await phone.getText('more than 5,000 slots').waitFor();
  await captureScreen(phone, 'console-series-too-many');
});

test('single slot errors', async ({ phone }) => {
  await openConsoleScreen(phone, /^Slots/);
  await phone.pressButton('Single slot');
  await fillFields(phone, { Date: '01.01.2027' });
  await captureGermanMessage(
    phone,
    'Termin hinzufügen',
    'bereits vorbei',
    'console-single-slot-invalid',
  );
});

test('affected bookings while loading and after a failure', async ({ phone }) => {
  await openConsoleScreen(phone, 'Absences and cover');
  await captureLoadingAndError(
    phone,
    /\/practices\/.+\/bookings/,
    'console-affected-bookings',
    () => phone.pressButton('Add absence'),
  );
});

test('bookings that the practice cancelled', async ({ phone }) => {
  const { practice, patient } = await createBusyPractice();
  const [booking] = await listBookings(patient);
  await practice.staff.callApi('DELETE', `/bookings/${booking?.id}`);
  await openConsole(phone, practice.staff);
  await captureAfterPress(
    phone,
    /^Slots/,
    'Cancelled by the practice',
    'console-schedule-cancelled',
  );
});
