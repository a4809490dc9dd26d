import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { signIn } from '../support/accounts';
import {
  createBookedAppointment,
  fillFields,
  goBack,
  openDiary,
  openSection,
  submitForm,
} from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createPractice } from '../support/operator';

/** Carries no user input: the socket's heartbeat, or a read without query and body. */
const EMPTY_MESSAGE_PATTERN = /^(FRAME 3|GET [^?\s]+ )$/;

test(
  'a fresh diary has one profile with empty sections',
  { tag: '@acceptance-1' },
  async ({ phone }) => {
    await openDiary(phone);

    await expect(phone.page.getByRole('radio')).toHaveText(['Me']);
    for (const [section, emptyTitle] of [
      ['Appointments', 'No appointments yet'],
      ['Medications', 'No medications yet'],
      ['Vaccinations', 'No vaccinations yet'],
      ['Vitals', 'No readings yet'],
      ['Treatment notes', 'No treatment notes yet'],
    ] as const) {
      await openSection(phone, section);
      await expect(phone.getText(emptyTitle)).toBeVisible();
      await goBack(phone);
    }
  },
);

test(
  'a vaccination added in airplane mode is there after a restart',
  { tag: '@acceptance-8' },
  async ({ phone }) => {
    await openDiary(phone);
    await phone.updateDevice({ isConnected: false });
    await phone.page.context().setOffline(true);

    await openSection(phone, 'Vaccinations');
    await phone.pressButton('Add vaccination');
    await phone.pressButton('Tetanus');
    await phone.pressButton('After 10 years');
    await submitForm(phone);

    // The preview's own page comes from the network.
    await phone.page.context().setOffline(false);
    await phone.restartApp();
    await phone.openTab('Diary');
    await openSection(phone, 'Vaccinations');
    await expect(phone.getButton(/^Tetanus/)).toContainText('Next: 11 Jan 2037');
  },
);

test(
  'adding one record of every type sends nothing',
  { tag: '@acceptance-11' },
  async ({ phone }) => {
    test.slow();
    const traffic: string[] = [];
    phone.page.context().on('request', request => {
      traffic.push(`${request.method()} ${request.url()} ${request.postData() ?? ''}`);
    });
    phone.page.on('websocket', socket => {
      socket.on('framesent', ({ payload }) => traffic.push(`FRAME ${payload}`));
    });
    const practice = await createPractice();
    await openDiary(phone);
    // Granting the permission for a reminder would register the push token.
    await phone.updateDevice({ notificationPermission: 'denied' });
    await phone.saveRecords({
      providers: [{ name: practice.name, kind: 'doctor', practiceId: practice.id, sortOrder: 0 }],
    });
    const { token } = await signIn(phone);
    await expect.poll(() => traffic.join()).toMatch(new RegExp(`FRAME .*${token}.*practice:join`));
    const setupMessageCount = traffic.length;

    await phone.pressButton('Add profile');
    await submitForm(phone, { Name: 'Secret Person', Allergies: 'Secret allergy' });
    await phone.pressButton('Profile and emergency details');
    await phone.pressButton('Add emergency contact');
    await submitForm(phone, { Name: 'Secret Contact', Phone: '0171 3920055' });
    await goBack(phone);
    for (const [section, addLabel, values] of [
      ['Appointments', 'Add appointment', { Reason: 'Secret visit' }],
      ['Medications', 'Add medication', { Name: 'Secret drug' }],
      ['Vaccinations', 'Add vaccination', { Vaccine: 'Secret vaccine' }],
      ['Vitals', 'Add blood pressure', { Systolic: '137', Diastolic: '89' }],
      ['Treatment notes', 'Add note', { Note: 'Secret finding' }],
    ] as const) {
      await openSection(phone, section);
      await phone.pressButton(addLabel);
      await submitForm(phone, values);
      await goBack(phone);
    }

    expect(traffic.join()).not.toContain('Secret');
    const laterTraffic = traffic.slice(setupMessageCount);
    expect(laterTraffic.filter(message => !EMPTY_MESSAGE_PATTERN.test(message))).toEqual([]);
  },
);

test('a full disk shows an error and keeps the form for a second try', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Treatment notes');
  await phone.pressButton('Add note');
  await fillFields(phone, { Note: 'Stitches come out on Friday.' });
  await phone.updateDevice({ storageFault: 'write' });

  await phone.pressButton(/^Save$/);

  await expect(phone.page.getByRole('alert')).toContainText('free storage');
  await expect(phone.getField('Note')).toHaveValue('Stitches come out on Friday.');
  await phone.updateDevice({ storageFault: 'none' });
  await submitForm(phone);
  await expect(phone.getText('Stitches come out on Friday.')).toHaveCount(1);
});

test('leaving a changed form asks first', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Medications');
  await phone.pressButton('Add medication');
  await fillFields(phone, { Name: 'Ibuprofen' });

  await goBack(phone);
  await phone.pressButton('Keep editing');
  await expect(phone.getField('Name')).toHaveValue('Ibuprofen');
  await goBack(phone);
  await phone.pressButton(/^Discard$/);

  await expect(phone.getText('No medications yet')).toBeVisible();
});

test('Undo restores a deleted record, also after a failed attempt', async ({ phone }) => {
  await openDiary(phone, { withSampleData: true });
  await openSection(phone, 'Medications');
  await phone.pressButton(/^Ramipril/);
  await phone.pressButton(/^Edit/);
  await phone.pressButton('Delete medication');
  await expect(phone.getButton(/^Salbutamol/)).toBeVisible();
  await expect(phone.getButton(/^Ramipril/)).toBeHidden();

  await phone.updateDevice({ storageFault: 'write' });
  await phone.pressButton('Undo');
  await expect(phone.getText('free storage')).toBeVisible();
  await phone.updateDevice({ storageFault: 'none' });
  await phone.pressButton('Undo');

  await expect(phone.getButton(/^Ramipril/)).toBeVisible();
});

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

test('deleting a booked appointment offers to cancel the booking', async ({ phone }) => {
  await openDiary(phone, { withSampleData: true });
  await phone.saveRecords({ appointments: [createBookedAppointment({ bookingId: 'booking' })] });
  await openSection(phone, 'Appointments');
  await phone.pressButton('Online booking');

  await phone.pressButton('Delete appointment');

  await expect(phone.getText('Cancel the booking too?')).toBeVisible();
});

test('a new dose takes a vaccination off the due list', async ({ phone }) => {
  await openDiary(phone, { withSampleData: true });
  await openSection(phone, 'Vaccinations');

  await phone.pressButton('Record new dose: Tetanus');
  await submitForm(phone);

  await expect(phone.page.getByRole('button', { name: /^Tetanus/ })).toHaveCount(2);
  await expect(phone.page.getByRole('heading', { name: 'Due' })).toBeHidden();
});

test('notes are found by their text and their provider', async ({ phone }) => {
  await openDiary(phone, { withSampleData: true });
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
