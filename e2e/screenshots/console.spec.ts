import type { Route } from '@playwright/test';
import { createAccount, createEmailAddress, createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  addColleague,
  chooseCover,
  editHours,
  editProfile,
  fillDates,
  openConsole,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { pickTime } from '../support/forms';
import type { Phone } from '../support/Phone';
import {
  bookFirstSlot,
  createSlots,
  publishNews,
  sendRequest,
  uploadForm,
} from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

const WEEK = {
  mon: '08:00-12:00, 15:00-18:00',
  tue: '08:00-12:00, 15:00-18:00',
  wed: '08:00-13:00',
  thu: '08:00-12:00, 15:00-19:00',
  fri: '08:00-13:00',
};
const PATIENT_NAMES = ['Anna Weber', 'Mehmet Yılmaz', 'Hannelore Schmidt-Rottluff', 'Leo Brandt'];

function captureConsole(phone: Phone, name: string) {
  return captureScreen(phone, `console-${name}`, { withTablet: true });
}

async function openAndCapture(
  phone: Phone,
  buttonName: string | RegExp,
  loadedText: string | RegExp,
  name: string,
) {
  await phone.pressButton(buttonName);
  await expect(phone.getText(loadedText).first()).toBeVisible();
  await captureConsole(phone, name);
}

async function createBusyPractice() {
  const practice = await createStaffedPractice(WEEK);
  const patient = await createAccount();
  const starts = [
    '11T15:00',
    '11T15:15',
    '11T15:30',
    '12T08:00',
    '13T08:00',
    '14T08:00',
    '15T08:00',
    '18T08:00',
  ];
  for (const label of ['Dr. Roth', 'Dr. Sand']) {
    await createSlots(
      practice,
      starts.map(start => `2027-01-${start}+01:00`),
      label,
    );
  }
  for (const name of PATIENT_NAMES) {
    await bookFirstSlot(patient, practice, name);
  }
  const requests = [
    await sendRequest(patient, practice, {
      patientBirthDate: '1984-03-12',
      callbackPhone: '0171 2345678',
    }),
    await sendRequest(patient, practice, {
      patientName: PATIENT_NAMES[1],
      type: 'referral',
      medicationName: null,
      text: 'Referral to cardiology, as discussed last week.',
    }),
    await sendRequest(patient, practice, {
      patientName: PATIENT_NAMES[2],
      type: 'appointment',
      medicationName: null,
      text: 'My knee has been swollen since Saturday. I could come on any afternoon, but not on Thursday, when my daughter cannot drive me.',
    }),
  ] as const;
  return { practice, patient, requests };
}

test('home and inbox', async ({ phone }) => {
  const { practice, patient, requests } = await createBusyPractice();
  await editProfile(practice, { name: 'Hausarztpraxis am Hafen' });
  await publishNews(practice, 'Flu vaccine in stock');
  await patient.callApi('POST', '/feedback', { practiceId: practice.id, stars: 5 });
  await practice.staff.callApi('POST', `/practices/${practice.id}/absences`, {
    from: '2027-02-15',
    to: '2027-02-19',
    reason: 'holiday',
  });
  await openConsole(phone, practice.staff);
  await phone.selectOption('Low');
  await phone.getText('set just now').waitFor();
  await captureConsole(phone, 'home');

  await openAndCapture(phone, 'New requests', 'Anna Weber', 'inbox');
  await phone.pressButton('Anna Weber');
  await phone.selectOption('It will be on your health card by tomorrow.');
  await captureConsole(phone, 'request');
  await practice.staff.callApi('PATCH', `/requests/${requests[0].id}`, {
    status: 'accepted',
    reply: 'You can collect it from 14:00.',
  });
  await phone.getText('A colleague has already accepted').waitFor();
  await captureConsole(phone, 'request-conflict');
  await phone.pressButton(/^Close$/);
  await phone.selectOption('Accepted');
  await phone.getButton('Mark as done').waitFor();
  await captureConsole(phone, 'inbox-accepted');

  await phone.pressButton(/^Back$/);
  await phone.updateDevice({ isConnected: false });
  await captureConsole(phone, 'home-offline');
  await openAndCapture(phone, /^Back$/, 'Practice console', 'more-entry');
});

test('empty lists', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice({ features: 'requests', mon: '' })).staff);
  await captureConsole(phone, 'home-new-practice');
  for (const [buttonName, text, name] of [
    ['New requests', 'All answered', 'inbox'],
    [/^News/, 'No news yet', 'news'],
    ['Absences and cover', 'No absences planned', 'absences'],
    [/^Forms/, 'No forms yet', 'forms'],
    [/^Feedback/, 'No feedback yet', 'feedback'],
    ['Contact persons', 'No contact persons', 'contacts'],
  ] as const) {
    await openAndCapture(phone, buttonName, text, `${name}-empty`);
    await phone.pressButton(/^Back$/);
  }
  await openAndCapture(phone, /^Slots/, 'No slots on this day', 'schedule-empty');
  await openAndCapture(phone, 'Create slots', 'Opening hours come first', 'series-no-hours');
});

test('loading and error', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice()).staff);
  const heldRoutes: Route[] = [];
  await phone.page.route(/\/requests\?/, route => heldRoutes.push(route));
  await openAndCapture(phone, 'New requests', 'Inbox', 'inbox-loading');
  const failure = SERVER_ERROR;
  await Promise.all(heldRoutes.map(route => route.fulfill(failure)));
  await phone.getButton('Retry').waitFor();
  await captureConsole(phone, 'inbox-error');
});

test('profile, contacts and hours', async ({ phone }) => {
  const practice = await createStaffedPractice(WEEK);
  await openConsole(phone, practice.staff);
  await openAndCapture(phone, 'Practice profile', 'Online services', 'profile');
  await phone.getField('Phone').fill('0461 555020');
  await editProfile(practice, { phone: '0461 555030', notes: 'Step-free entrance at the back.' });
  await openAndCapture(phone, /^Save$/, 'A colleague saved first', 'profile-conflict');
  await phone.pressButton('Discard my changes');
  await phone.pressButton(/^Back$/);

  await phone.pressButton('Contact persons');
  await phone.pressButton('Add a person');
  await phone.getField('Name').fill('Dr. Ida Roth');
  await phone.getField('Role').fill('General practitioner');
  await phone.pressButton('Add a person');
  await openAndCapture(phone, /^Save$/, 'Please fill in this field.', 'contacts-invalid');
  await phone.pressButton(/^Back$/);
  await phone.pressButton(/^Discard$/);

  await openAndCapture(phone, 'Opening hours', 'Good Friday', 'hours');
  await pickTime(phone, 'Friday, closes', '14:00');
  await editHours(practice, [{ weekday: 1, opens: '09:00', closes: '12:00' }]);
  await openAndCapture(phone, /^Save$/, 'A colleague saved first', 'hours-conflict');
});

test('absences', async ({ phone }) => {
  const [{ practice }, cover] = await Promise.all([createBusyPractice(), createStaffedPractice()]);
  await cover.staff.callApi('POST', `/practices/${cover.id}/absences`, {
    from: '2027-01-13',
    to: '2027-01-22',
    reason: 'holiday',
  });
  await practice.staff.callApi('POST', `/practices/${practice.id}/absences`, {
    from: '2027-02-15',
    to: '2027-02-19',
    reason: 'holiday',
    coverText: 'Dr. Jensen, 0461 555090',
  });
  await openConsole(phone, practice.staff);
  await phone.pressButton('Absences and cover');
  await openAndCapture(phone, 'Add absence', '4 bookings are affected', 'absence-new');
  await phone.selectOption('Illness');
  await fillDates(phone, '11.01.2027', '13.01.2027');
  await openAndCapture(
    phone,
    'Choose from the directory',
    'Search the directory',
    'absence-cover-search',
  );
  await phone.pressButton(/^Close$/);
  await chooseCover(phone, cover.name);
  await phone.getText('The cover is absent too').waitFor();
  await captureConsole(phone, 'absence-cover-absent');
  await openAndCapture(phone, /^Save$/, 'Cancel 4 bookings?', 'absence-cancel-offer');
  await openAndCapture(phone, 'Keep bookings', 'Dr. Jensen', 'absences');
});

test('slots', async ({ phone }) => {
  const { practice } = await createBusyPractice();
  await openConsole(phone, practice.staff);
  await openAndCapture(phone, 'Bookings today', 'Anna Weber', 'schedule');
  await openAndCapture(phone, 'Anna Weber', 'If you cancel', 'schedule-booking');
  await phone.pressButton(/^Close$/);
  await openAndCapture(phone, 'Single slot', 'Length in minutes', 'single-slot');
  await phone.pressButton(/^Back$/);
  await phone.selectOption('Dr. Roth');
  await openAndCapture(phone, 'Cancel a time range', '2 bookings are affected', 'range');
  await phone.pressButton(/^Back$/);
  await openAndCapture(phone, 'Create slots', /\d+ new slots/, 'series');
  await phone.selectOption('From – to');
  await fillDates(phone, '12.01.2027', '31.12.2029');
  await phone.getText('more than 5,000 slots').waitFor();
  await captureConsole(phone, 'series-too-many');
});

test('news, forms and feedback', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await publishNews(practice, 'Dr. Sand joins our team');
  await publishNews(practice, 'Flu vaccine in stock');
  await uploadForm(practice, 'Medical history', 'For new patients, before the first visit.');
  await uploadForm(practice, 'Consent to share results');
  for (const [stars, text] of [
    [5, 'Friendly, and the prescription was ready the same day.'],
    [5, ''],
    [3, 'I waited almost an hour.'],
  ]) {
    await (
      await createAccount()
    ).callApi('POST', '/feedback', { practiceId: practice.id, stars, text });
  }
  await openConsole(phone, practice.staff);
  await openAndCapture(phone, /^Feedback/, '3 ratings', 'feedback');
  await phone.pressButton(/^Back$/);
  await openAndCapture(phone, /^News/, 'Flu vaccine', 'news');
  await openAndCapture(phone, 'Flu vaccine', 'Headline', 'news-edit');
  await phone.pressButton(/^Back$/);
  await phone.pressButton(/^Back$/);
  await openAndCapture(phone, /^Forms/, 'Medical history', 'forms');
  await openAndCapture(phone, 'Medical history', 'Current file', 'form-edit');
  await phone.pressButton(/^Back$/);

  await phone.pressButton('Add form');
  await phone.pickFile('Choose PDF', 'Travel_vaccination.pdf', 'Not a PDF');
  await phone.getText('Travel_vaccination.pdf').waitFor();
  await openAndCapture(phone, /^Upload$/, 'This file is not a PDF', 'form-refused');
  await phone.page.route(/\/forms$/, () => undefined);
  await openAndCapture(phone, /^Upload$/, 'Uploading', 'form-uploading');
});

test('team and invitation', async ({ phone }) => {
  const practice = await createStaffedPractice();
  const colleague = await addColleague(practice, createEmailAddress('jonas'));
  const invite = (email: string) =>
    practice.staff.callApi('POST', `/practices/${practice.id}/staff/invitations`, { email });
  await invite(createEmailAddress('mira'));
  await openConsole(phone, colleague);
  await openAndCapture(phone, /^Team/, 'Pending invitations', 'team');
  await openAndCapture(phone, 'Invite a colleague', 'E-mail address', 'team-invite');
  await phone.pressButton(/^Close$/);

  await practice.staff.callApi('DELETE', `/practices/${practice.id}/staff/${colleague.user.id}`);
  await phone.getText('For practice staff only').waitFor();
  await captureConsole(phone, 'no-access');
  await invite(colleague.user.email);
  await openAndCapture(phone, 'Leave the console', 'invites you to its team', 'invitation');
});
