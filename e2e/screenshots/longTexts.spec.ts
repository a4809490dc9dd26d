import { createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { captureAfterPress } from '../support/captureStates';
import { openConsole } from '../support/console';
import { openSampleDiary, openSection } from '../support/diary';
import { test } from '../support/fixtures';
import { createLowStockMedication } from '../support/medications';
import { getProviderRow, savePractices } from '../support/providers';
import {
  bookFirstSlot,
  createSlots,
  publishNews,
  sendRequest,
  uploadForm,
} from '../support/reception';

const PERSON = 'Hannelore Marie-Luise Schmidt-Rottluff von Falkenhausen';
const PRACTICE =
  'Gemeinschaftspraxis für Innere Medizin und Kardiologie Dr. Abendroth, Dr. Yılmaz und Kollegen';
const MEDICATION = 'Candesartancilexetil/Hydrochlorothiazid Filmtabletten';
const TITLE = 'Nachsorge nach der Knieoperation mit Besprechung der Röntgenbilder und Laborwerte';
const PARAGRAPH =
  'Seit der Umstellung der Tabletten ist mir morgens oft schwindelig, besonders nach dem Aufstehen. '.repeat(
    3,
  );

test('diary', async ({ phone }) => {
  await openSampleDiary(phone);
  const profileId = 'long-texts';
  const record = { profileId, providerName: PRACTICE };
  await phone.saveRecords({
    profiles: [{ id: profileId, name: PERSON, allergies: MEDICATION, conditions: TITLE }],
    contacts: [{ profileId, name: PERSON, relation: 'Schwiegertochter', phone: '+49 171 3920012' }],
    appointments: [
      { ...record, title: TITLE, start: '2027-01-12T09:00:00+01:00', notes: PARAGRAPH },
    ],
    medications: [
      createLowStockMedication({
        ...record,
        name: MEDICATION,
        dose: '16 mg/12,5 mg',
        schedule: TITLE,
      }),
    ],
    vaccinations: [
      {
        ...record,
        vaccine: 'Tetanus, Diphtherie, Keuchhusten und Kinderlähmung',
        date: '2017-02-01',
        nextDue: '2027-02-01',
      },
    ],
    notes: [{ ...record, date: '2027-01-08', text: PARAGRAPH }],
  });
  await phone.selectOption(PERSON);
  await captureScreen(phone, 'long-diary-tab');
  for (const [title, name] of [
    ['Vaccinations', 'vaccination-list'],
    ['Treatment notes', 'note-list'],
    ['Profile and emergency details', 'profile'],
  ] as const) {
    await openSection(phone, title);
    await captureScreen(phone, `long-${name}`);
    await phone.goBack();
  }
  for (const [title, recordName, name] of [
    ['Appointments', TITLE, 'appointment'],
    ['Medications', MEDICATION, 'medication'],
  ] as const) {
    await openSection(phone, title);
    await captureScreen(phone, `long-${name}-list`);
    await phone.pressButton(recordName);
    await captureScreen(phone, `long-${name}`);
    await phone.goBack();
    await phone.goBack();
  }
  await phone.openTab('Emergency');
  await captureScreen(phone, 'long-emergency-tab');
  await phone.pressButton('Emergency card');
  await captureScreen(phone, 'long-emergency-card');
});

test('reception and console', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: PRACTICE });
  const { staff } = practice;
  await createSlots(
    practice,
    ['2027-01-11T15:00+01:00', '2027-01-11T15:30+01:00'],
    'Prof. Dr. Abendroth-Winterfeld',
  );
  await bookFirstSlot(staff, practice, PERSON);
  await sendRequest(staff, practice, {
    patientName: PERSON,
    medicationName: MEDICATION,
    text: PARAGRAPH,
    callbackPhone: '+49 171 3920012',
  });
  await publishNews(practice, TITLE);
  await uploadForm(practice, TITLE, PARAGRAPH);

  await openConsole(phone, staff);
  await captureScreen(phone, 'console-long-home');
  for (const [buttonName, text, name] of [
    [/^Slots/, PERSON, 'schedule'],
    [/^News/, TITLE, 'news'],
    [/^Forms/, TITLE, 'forms'],
  ] as const) {
    await captureAfterPress(phone, buttonName, text, `console-long-${name}`);
    await phone.goBack();
  }
  await captureAfterPress(phone, 'New request', PERSON, 'console-long-inbox');
  await captureAfterPress(phone, PERSON, 'Preset replies', 'console-long-request');

  await phone.restartApp();
  await savePractices(phone, [PRACTICE]);
  await captureScreen(phone, 'long-provider-list');
  await phone.openTab('More');
  await captureAfterPress(phone, 'My requests', MEDICATION, 'long-requests');
  await phone.goBack();
  await captureAfterPress(phone, 'My bookings', PERSON, 'long-bookings');
  await phone.restartApp();
  await getProviderRow(phone, PRACTICE).click();
  await captureAfterPress(phone, /^Book$/, 'Afternoon', 'long-booking');
});
