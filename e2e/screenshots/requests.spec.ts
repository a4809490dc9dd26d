import { createStaffedPractice, signIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { fillFields } from '../support/forms';
import { openPractice } from '../support/providers';
import {
  createAbsence,
  fillPrescriptionRequest,
  sendRequest,
  tapLatestNotification,
} from '../support/reception';

test('request form', async ({ phone }) => {
  await phone.launchApp();
  await phone.loadSampleData();
  const account = await signIn(phone);
  await openPractice(phone, FAMILY_DOCTOR);
  await fillPrescriptionRequest(phone, 'My pack runs out on Friday. Could I have another?');
  await captureWhenVisible(phone, 'The practice will receive', 'reception-request');
  await captureConfirmation(
    phone,
    'Anfrage senden',
    'Gesundheitsdaten weitergeben?',
    'reception-request-consent',
  );
  await phone.selectOption('Referral');
  await phone.getField('Message').clear();
  await phone.getField('Patient’s full name').clear();
  await fillFields(phone, { 'Date of birth': '12.03.', 'Phone number for a callback': 'mobile' });
  await captureGermanMessage(
    phone,
    'Anfrage senden',
    'Schreiben Sie der Praxis',
    'reception-request-errors',
  );
  await phone.selectOption('Appointment');
  await fillFields(phone, {
    'Patient’s full name': 'Anna Weber',
    'Date of birth': '',
    'Phone number for a callback': '',
  });
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-request-offline');
  await account.callApi('DELETE', '/auth/session');
  await phone.updateDevice({ isConnected: true });
  await captureWhenVisible(phone, 'Your session has ended', 'reception-sign-in-expired');
});

test('request form during an absence', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Praxis Dr. Sommer' });
  await createAbsence(practice, '2027-01-08', '2027-01-22', {
    coverPracticeId: '00000000-0000-4000-8000-000000000001',
  });
  await phone.launchApp();
  await openPractice(phone, practice.name);
  await phone.pressButton(/^Request$/);
  await captureWhenVisible(phone, 'Away, back on', 'reception-request-absent');
  await phone.goBack();
  await phone.pressButton(/^Book$/);
  await captureWhenVisible(phone, 'No free appointments', 'reception-booking-empty');
  await phone.goBack();
  await phone.pressButton('Forms');
  await captureWhenVisible(phone, 'No forms yet', 'reception-forms-empty');
  await phone.goBack();
  await phone.pressButton('My requests');
  await captureWhenVisible(phone, 'Please sign in', 'reception-requests-signed-out');
});

test('my requests', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Hausarztpraxis am Hafen' });
  await phone.launchApp({ notificationPermission: 'granted' });
  const patient = await signIn(phone);
  await phone.openTab('More');
  await captureLoadingAndError(phone, /\/requests\?/, 'reception-requests', () =>
    phone.pressButton('My requests'),
  );
  await captureAfterPress(phone, 'Retry', 'No open requests', 'reception-requests-empty');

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
  await captureWhenVisible(phone, 'It is on your health card', 'reception-requests');
  await captureConfirmation(
    phone,
    'Zurückziehen',
    'Anfrage zurückziehen?',
    'reception-requests-withdraw',
  );
  await phone.selectOption('Past');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-requests-past-offline');
  await phone.updateDevice({ isConnected: true });
  await captureLoadingAndError(phone, /\/requests\/[\w-]{36}$/, 'reception-request-detail', () =>
    tapLatestNotification(phone),
  );
  await phone.pressButton('Retry');
  await phone.getButton(practice.name).waitFor();
  await captureScreen(phone, 'reception-request-detail');
});
