import { createStaffedPractice } from '../support/accounts';
import { createBusyPractice, FULL_WEEK_HOURS } from '../support/busyPractice';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
  captureWhenVisible,
} from '../support/captureStates';
import { chooseCover, editHours, editProfile, fillDates, openConsole } from '../support/console';
import { test } from '../support/fixtures';
import { fillFields, pickTime } from '../support/forms';
import { createAbsence } from '../support/reception';

test('profile, contacts and hours', async ({ phone }) => {
  const practice = await createStaffedPractice(FULL_WEEK_HOURS);
  await openConsole(phone, practice.staff);
  await captureAfterPress(phone, 'Practice profile', 'Online services', 'console-profile');
  await phone.getField('Phone').fill('0461 555020');
  await editProfile(practice, { phone: '0461 555030', notes: 'Step-free entrance at the back.' });
  await captureAfterPress(phone, /^Save$/, 'A colleague saved first', 'console-profile-conflict');
  await phone.pressButton('Discard my changes');
  await phone.goBack();

  await phone.pressButton('Contact persons');
  await phone.pressButton('Add a person');
  await phone.getField('Name').fill('Dr. Ida Roth');
  await phone.getField('Role').fill('General practitioner');
  await phone.pressButton('Add a person');
  await captureGermanMessage(phone, /^Speichern$/, 'Bitte füllen Sie', 'console-contacts-invalid');
  await phone.goBack();
  await phone.pressButton(/^Discard$/);

  await captureAfterPress(phone, 'Opening hours', 'Good Friday', 'console-hours');
  await pickTime(phone, 'Friday, closes', '14:00');
  await editHours(practice, [{ weekday: 1, opens: '09:00', closes: '12:00' }]);
  await captureAfterPress(phone, /^Save$/, 'A colleague saved first', 'console-hours-conflict');
});

test('profile errors', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice()).staff, {
    locationPermission: 'blocked',
  });
  await phone.pressButton('Practice profile');
  await fillFields(phone, {
    'Practice name': '',
    Phone: 'none',
    'Postal code': '249',
    Latitude: '12',
  });
  await phone.pressButton('Use my location');
  await captureGermanMessage(
    phone,
    /^Speichern$/,
    'Geben Sie fünf Ziffern',
    'console-profile-invalid',
  );
});

test('absences', async ({ phone }) => {
  const [{ practice }, cover] = await Promise.all([createBusyPractice(), createStaffedPractice()]);
  await createAbsence(cover, '2027-01-13', '2027-01-22');
  await createAbsence(practice, '2027-02-15', '2027-02-19', {
    coverText: 'Dr. Jensen, 0461 555090',
  });
  await openConsole(phone, practice.staff);
  await phone.pressButton('Absences and cover');
  await captureAfterPress(phone, 'Add absence', '4 bookings are affected', 'console-absence-new');
  await phone.selectOption('Illness');
  await fillDates(phone, '11.01.2027', '13.01.2027');
  await captureAfterPress(
    phone,
    'Choose from the directory',
    'Search the directory',
    'console-absence-cover-search',
  );
  await phone.pressButton(/^Close$/);
  await chooseCover(phone, cover.name);
  await phone.getText('The cover is absent too').waitFor();
  await captureScreen(phone, 'console-absence-cover-absent');
  await captureConfirmation(
    phone,
    /^Speichern$/,
    '4 Buchungen absagen?',
    'console-absence-cancel-offer',
  );
  await captureWhenVisible(phone, 'Dr. Jensen', 'console-absences');

  await phone.pressButton('Dr. Jensen');
  await captureConfirmation(
    phone,
    'Abwesenheit löschen',
    'Abwesenheit löschen?',
    'console-absence-delete',
  );
  await fillDates(phone, '19.02.2027', '15.02.2027');
  await captureGermanMessage(
    phone,
    /^Speichern$/,
    'nicht vor dem Beginn',
    'console-absence-invalid',
  );
});
