import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { captureScreen } from '../support/captureScreen';
import { captureConfirmation, captureGermanMessage } from '../support/captureStates';
import { createBookedAppointment, openDiary, openSampleDiary, openSection } from '../support/diary';
import { test } from '../support/fixtures';
import { fillFields } from '../support/forms';

test('an empty diary', async ({ phone }) => {
  await openDiary(phone);
  await captureScreen(phone, 'diary-tab-empty');

  for (const [title, name, addLabel] of [
    ['Appointments', 'appointment', 'Add appointment'],
    ['Medications', 'medication', 'Add medication'],
    ['Vaccinations', 'vaccination', 'Add vaccination'],
    ['Treatment notes', 'note', 'Add note'],
  ] as const) {
    await openSection(phone, title);
    await captureScreen(phone, `diary-${name}-list-empty`);
    await phone.pressButton(addLabel);
    await captureScreen(phone, `diary-${name}-form-new`);
    await captureGermanMessage(
      phone,
      /^Speichern$/,
      'Bitte füllen Sie',
      `diary-${name}-form-errors`,
    );
    await phone.goBack();
    await phone.goBack();
  }

  await phone.pressButton('Set up your profile');
  await phone.goBack();
  await captureScreen(phone, 'diary-profile-empty');
});

test('the Diary tab and profiles', async ({ phone }) => {
  await phone.launchApp({ notificationPermission: 'granted' });
  await phone.loadSampleData();
  await phone.openTab('Diary');
  await captureScreen(phone, 'diary-tab', { withTablet: true });

  await phone.pressButton('Add profile');
  await captureScreen(phone, 'diary-profile-form-new');
  await phone.goBack();
  await phone.pressButton('Profile and emergency details');
  await captureScreen(phone, 'diary-profile');
  await phone.pressButton('Edit profile');
  await captureScreen(phone, 'diary-profile-form');
  await fillFields(phone, { Name: '', 'Date of birth': '12.03.2084' });
  await captureGermanMessage(phone, /^Speichern$/, 'in der Zukunft', 'diary-profile-form-errors');
  await fillFields(phone, { Name: 'Anna Weber', 'Date of birth': '12.03.1984' });
  await phone.goBack();
  await phone.pressButton(/^Tom Weber/);
  await captureScreen(phone, 'diary-contact-form');
  await fillFields(phone, { Phone: 'mobile' });
  await captureGermanMessage(
    phone,
    /^Speichern$/,
    'Telefonnummer wie',
    'diary-contact-form-errors',
  );
  await phone.goBack();
  await phone.pressButton(/^Discard$/);
  await captureConfirmation(phone, 'Profil löschen', 'Anna Weber löschen?', 'diary-profile-delete');
});

test('appointments', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({
    appointments: [
      createBookedAppointment({ id: 'booked', bookingId: 'booked', reminderMinutesBefore: 1440 }),
      createBookedAppointment({
        title: 'Vaccination advice',
        start: '2027-01-21T11:20:00+01:00',
        cancelledBy: 'practice',
      }),
    ],
  });
  await captureScreen(phone, 'diary-tab-booking-signed-out');
  await openSection(phone, 'Appointments');
  await captureScreen(phone, 'diary-appointment-list');

  await phone.pressButton('Blood pressure check');
  await captureScreen(phone, 'diary-appointment');
  await phone.goBack();
  await phone.pressButton('Vaccination advice');
  await captureScreen(phone, 'diary-appointment-cancelled');
  await phone.goBack();
  await phone.pressButton('Online booking');
  await captureScreen(phone, 'diary-appointment-booked');
  await phone.pressButton('Edit appointment');
  await captureScreen(phone, 'diary-appointment-form-booked');
  await phone.goBack();
  await phone.page.evaluate(() =>
    window.preview.changeDiary({ delete: { appointments: ['booked'] } }),
  );
  await captureScreen(phone, 'diary-record-deleted');
});

test('medications', async ({ phone }) => {
  await openSampleDiary(phone);
  const medication = { profileId: PROFILE_IDS.anna, startDate: '2026-11-02' };
  await phone.saveRecords({
    providers: [{ id: 'doctor', name: 'Praxis Dr. Brandt', kind: 'doctor', sortOrder: 0 }],
    medications: [
      { ...medication, name: 'Iron', dose: '100 mg', active: false },
      {
        ...medication,
        name: 'Methotrexate',
        dose: '15 mg',
        startDate: '2027-02-01',
        endDate: '2027-07-31',
        doseTimes: ['08:00', '19:00'],
        weekdays: [1],
        stock: { units: 30, countedAt: '2027-01-10T10:00:00Z' },
        providerId: 'doctor',
      },
    ],
  });
  await openSection(phone, 'Medications');
  await captureScreen(phone, 'diary-medication-list');

  await phone.pressButton('Methotrexate');
  await phone.pressButton(/^Edit/);
  await captureScreen(phone, 'diary-medication-form');
});

test('vaccinations', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Vaccinations');
  await captureScreen(phone, 'diary-vaccination-list');

  await phone.pressButton(/^Influenza/);
  await fillFields(phone, { 'Next due': '01.01.2020' });
  await captureGermanMessage(
    phone,
    /^Speichern$/,
    'nach dem Impfdatum',
    'diary-vaccination-form-invalid',
  );
  await captureConfirmation(phone, /^Zurück$/, 'Änderungen verwerfen?', 'diary-form-discard');
});

test('treatment notes', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Treatment notes');
  await captureScreen(phone, 'diary-note-list');

  await phone.page.getByRole('searchbox').fill('knee');
  await captureScreen(phone, 'diary-note-list-no-match');
  await phone.pressButton('Show all notes');
  await phone.pressButton('Bronchitis');
  await phone.updateDevice({ storageFault: 'write' });
  await fillFields(phone, { Note: 'Bronchitis. Come back if the cough lasts.' });
  await captureGermanMessage(
    phone,
    /^Speichern$/,
    'Das Speichern hat nicht',
    'diary-form-save-failed',
  );

  await phone.updateDevice({ storageFault: 'none' });
  await captureGermanMessage(phone, 'Notiz löschen', 'Rückgängig', 'diary-note-list-undo');
});
