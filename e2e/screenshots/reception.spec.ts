import {
  createEmailAddress,
  createStaffedPractice,
  readSignInCode,
  signIn,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openPractice, savePractices } from '../support/providers';
import {
  bookFirstSlot,
  createSlots,
  fillPrescriptionRequest,
  launchAtPractice,
  selectSlot,
  sendRequest,
  tapLatestNotification,
} from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

const PDF_RENDER_DELAY_MS = 5000;

async function captureWhenVisible(phone: Phone, text: string, name: string): Promise<void> {
  await phone.getText(text).first().waitFor();
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(phone, `reception-${name}`);
}

/** Captures the loading and the error state of the screen that `open` shows, then lets it load. */
async function captureLoadingAndError(
  phone: Phone,
  url: RegExp,
  name: string,
  open: () => Promise<void>,
): Promise<void> {
  await phone.page.route(url, () => undefined);
  await open();
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, `reception-${name}-loading`);
  await phone.page.unroute(url);
  await phone.page.route(url, route => route.fulfill(SERVER_ERROR));
  await phone.restartApp();
  await open();
  await captureWhenVisible(phone, 'This could not be loaded', `${name}-error`);
  await phone.page.unroute(url);
  await phone.pressButton('Retry');
}

async function openFromMoreTab(phone: Phone, name: string): Promise<void> {
  await phone.openTab('More');
  await phone.pressButton(name);
}

test('sign-in and account', async ({ phone }) => {
  const email = createEmailAddress('anna');
  await phone.launchApp();
  await openFromMoreTab(phone, 'Sign in');
  await captureWhenVisible(phone, 'No password needed', 'sign-in');
  await phone.getField('E-mail address').fill(email);
  await phone.pressButton('Send code');
  await captureWhenVisible(phone, 'Check your inbox', 'sign-in-code');
  const code = await readSignInCode(email);
  await phone.getField('Code').fill(code === '135790' ? '246801' : '135790');
  await captureWhenVisible(phone, 'This code is not correct', 'sign-in-wrong-code');
  await phone.getField('Code').fill(code);
  await captureWhenVisible(phone, 'News from your practices?', 'sign-in-news-consent');
  await phone.pressButton('Yes, alert me');
  await captureWhenVisible(phone, 'Account and sign-out', 'more-signed-in');
  await phone.pressButton(email);
  await captureWhenVisible(phone, 'Patient account', 'account');
  await phone.pressButton('Delete account');
  await captureWhenVisible(phone, 'Delete your account?', 'account-delete');
});

test('request form', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  const account = await signIn(phone);
  await openPractice(phone, FAMILY_DOCTOR);
  await fillPrescriptionRequest(phone, 'My pack runs out on Friday. Could I have another?');
  await captureWhenVisible(phone, 'The practice will receive', 'request');
  await phone.pressButton('Send request');
  await captureWhenVisible(phone, 'Share health data', 'request-consent');
  await phone.pressButton(/^Cancel$/);
  await phone.selectOption('Referral');
  await phone.getField('Message').clear();
  await phone.getField('Patient’s full name').clear();
  await phone.pressButton('Send request');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'Tell the practice briefly', 'request-errors-offline');
  await account.callApi('DELETE', '/auth/session');
  await phone.updateDevice({ isConnected: true });
  await captureWhenVisible(phone, 'Your session has ended', 'sign-in-expired');
});

test('request form during an absence', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Praxis Dr. Sommer' });
  await practice.staff.callApi('POST', `/practices/${practice.id}/absences`, {
    from: '2027-01-08',
    to: '2027-01-22',
    reason: 'holiday',
    coverPracticeId: '00000000-0000-4000-8000-000000000001',
  });
  await phone.launchApp();
  await openPractice(phone, practice.name);
  await phone.pressButton(/^Request$/);
  await captureWhenVisible(phone, 'Away, back on', 'request-absent');
  await phone.pressButton(/^Back$/);
  await phone.pressButton(/^Book$/);
  await captureWhenVisible(phone, 'No free appointments', 'booking-empty');
  await phone.pressButton(/^Back$/);
  await phone.pressButton('Forms');
  await captureWhenVisible(phone, 'No forms yet', 'forms-empty');
  await phone.pressButton(/^Back$/);
  await phone.pressButton('My requests');
  await captureWhenVisible(phone, 'Please sign in', 'requests-signed-out');
});

test('my requests', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Hausarztpraxis am Hafen' });
  await phone.launchApp({ notificationPermission: 'granted' });
  const patient = await signIn(phone);
  await captureLoadingAndError(phone, /\/requests\?/, 'requests', () =>
    openFromMoreTab(phone, 'My requests'),
  );
  await captureWhenVisible(phone, 'No open requests', 'requests-empty');

  const text = 'Referral to cardiology, as discussed last week.';
  const appointment = await sendRequest(patient, practice, {
    type: 'appointment',
    text: 'Could I come in on Wednesday evening?',
    medicationName: null,
  });
  await sendRequest(patient, practice, { type: 'referral', text, medicationName: null });
  const prescription = await sendRequest(patient, practice);
  await practice.staff.callApi('PATCH', `/requests/${appointment.id}`, {
    status: 'declined',
    reply: 'We close at noon on Wednesdays. Please book another day.',
  });
  await practice.staff.callApi('PATCH', `/requests/${prescription.id}`, {
    status: 'accepted',
    reply: 'It is on your health card from 14:00. No need to come in.',
  });
  await captureWhenVisible(phone, 'It is on your health card', 'requests');
  await phone.selectOption('Past');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'requests-past-offline');
  await phone.updateDevice({ isConnected: true });
  await tapLatestNotification(phone);
  await phone.getButton(practice.name).waitFor();
  await captureScreen(phone, 'reception-request-detail');
});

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
  await captureWhenVisible(phone, 'Will be added', 'booking');
  await phone.pressButton('Confirm booking');
  await captureWhenVisible(phone, 'Another appointment at this time', 'booking-overlap');
  await phone.pressButton('Pick another time');
  await phone.pressButton('Change');
  await phone.selectOption(/Fri 15 Jan/);
  await phone.selectOption('08:15');
  await practice.staff.callApi('POST', `/practices/${practice.id}/slots/delete-free`, {
    from: '2027-01-15T08:00+01:00',
    to: '2027-01-15T08:30+01:00',
  });
  await captureWhenVisible(phone, 'Slot no longer free', 'booking-slot-taken');
  await phone.selectOption('Dr. Brandt');
  await phone.selectOption('08:45');
  await phone.pressButton('Confirm booking');
  await phone.pressButton('Agree and send');
  await captureWhenVisible(phone, 'Appointment booked', 'booking-confirmed');

  const cancelled = await bookFirstSlot(patient, practice);
  await practice.staff.callApi('DELETE', `/bookings/${cancelled.id}`);
  await phone.pressButton('Done');
  await phone.pressButton(/^Back$/);
  await phone.pressButton(/^Back$/);
  await openFromMoreTab(phone, 'My bookings');
  await captureWhenVisible(phone, 'Add to diary', 'bookings');
  await phone.pressButton('Cancel booking');
  await captureWhenVisible(phone, 'Cancel this booking?', 'bookings-cancel');
});

test('booking states', async ({ phone }) => {
  await phone.launchApp();
  await signIn(phone);
  await captureLoadingAndError(phone, /\/slot-days/, 'booking', async () => {
    await openPractice(phone, FAMILY_DOCTOR);
    await phone.pressButton(/^Book$/);
  });
  await captureWhenVisible(phone, 'Morning', 'booking-unnamed-profile');
  await phone.restartApp();
  await openFromMoreTab(phone, 'My bookings');
  await captureWhenVisible(phone, 'No upcoming bookings', 'bookings-empty');
});

test('forms and feedback', async ({ phone }) => {
  await phone.launchApp();
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.pressButton('Forms');
  await captureWhenVisible(phone, 'PDF ·', 'forms');
  await phone.updateDevice({ isConnected: false });
  await phone.pressButton(/PDF/);
  await captureWhenVisible(phone, 'This could not be loaded', 'form-offline');
  await phone.updateDevice({ isConnected: true });
  await phone.getButton(/^Share$/).waitFor();
  // Chromium's PDF viewer does not report when it has drawn a page.
  await phone.page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(phone, 'reception-form');
  await phone.pressButton(/^Back$/);
  await phone.pressButton(/^Back$/);
  await phone.pressButton('Feedback');
  await phone.selectOption('4 out of 5 stars');
  await phone.getField('Your comment').fill('Friendly team, and hardly any waiting.');
  await captureWhenVisible(phone, 'How satisfied', 'feedback');
  await phone.restartApp();
  await openFromMoreTab(phone, 'Rate the app');
  await phone.pressButton('Send feedback');
  await captureWhenVisible(phone, 'Tap a star to give', 'app-feedback-error');
});

test('notification settings', async ({ phone }) => {
  await phone.launchApp({ notificationPermission: 'blocked' });
  await savePractices(phone, [FAMILY_DOCTOR, 'Physio Rheinufer']);
  await openFromMoreTab(phone, 'Notifications');
  await captureWhenVisible(phone, 'Notifications are off', 'notifications-denied');
  await phone.pressButton(/^Back$/);
  await phone.updateDevice({ notificationPermission: 'granted' });
  await signIn(phone);
  await phone.pressButton('Notifications');
  await phone.page.getByRole('switch', { name: FAMILY_DOCTOR }).click();
  await captureWhenVisible(phone, 'Notifications are on', 'notifications');
});
