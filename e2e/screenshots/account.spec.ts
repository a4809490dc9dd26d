import { createEmailAddress, readSignInCode, signIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  captureConfirmation,
  captureGermanMessage,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { savePractices } from '../support/providers';
import { SERVER_ERROR } from '../support/serverError';

test('sign-in and account', async ({ phone }) => {
  const email = createEmailAddress('anna');
  await phone.launchApp();
  await phone.openTab('More');
  await phone.pressButton('Sign in');
  await captureWhenVisible(phone, 'No password needed', 'reception-sign-in');
  await phone.getField('E-mail address').fill(email);
  await phone.pressButton('Send code');
  await captureWhenVisible(phone, 'Check your inbox', 'reception-sign-in-code');
  const code = await readSignInCode(email);
  const enterWrongCode = () => phone.getField('Code').fill(code === '135790' ? '246801' : '135790');
  await captureGermanMessage(
    phone,
    enterWrongCode,
    'Dieser Code stimmt nicht',
    'reception-sign-in-wrong-code',
  );
  await phone.getField('Code').fill(code);
  await captureWhenVisible(phone, 'News from your practices?', 'reception-sign-in-news-consent');
  await phone.pressButton('Yes, alert me');
  await captureWhenVisible(phone, 'Account and sign-out', 'reception-more-signed-in');
  await phone.pressButton(email);
  await captureWhenVisible(phone, 'Patient account', 'reception-account');
  await captureConfirmation(
    phone,
    'Konto löschen',
    'Konto wirklich löschen?',
    'reception-account-delete',
  );
  await phone.updateDevice({ isConnected: false });
  await captureScreen(phone, 'reception-account-offline');
});

test('sign-in errors', async ({ phone }) => {
  await phone.page.route('**/auth/code', route =>
    route.fulfill({ ...SERVER_ERROR, status: 429, json: { code: 'rate_limited' } }),
  );
  await phone.launchApp();
  await phone.openTab('More');
  await phone.pressButton('Sign in');
  await phone.getField('E-mail address').fill('anna');
  await captureGermanMessage(phone, 'Code senden', 'name@example.org', 'reception-sign-in-invalid');
  await phone.getField('E-mail address').fill(createEmailAddress('anna'));
  await captureGermanMessage(
    phone,
    'Code senden',
    'Zu viele Versuche',
    'reception-sign-in-rate-limit',
  );
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-sign-in-offline');
});

test('notification settings', async ({ phone }) => {
  await phone.launchApp({ notificationPermission: 'blocked' });
  await savePractices(phone, [FAMILY_DOCTOR, 'Physio Rheinufer']);
  await phone.openTab('More');
  await phone.pressButton('Notifications');
  await captureWhenVisible(phone, 'Notifications are off', 'reception-notifications-denied');
  await phone.goBack();
  await phone.updateDevice({ notificationPermission: 'granted' });
  await signIn(phone);
  await phone.pressButton('Notifications');
  await phone.page.getByRole('switch', { name: FAMILY_DOCTOR }).click();
  await captureWhenVisible(phone, 'Notifications are on', 'reception-notifications');
});

test('subscriptions while loading and after a failure', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await signIn(phone);
  await captureLoadingAndError(phone, /\/me\/subscriptions/, 'reception-notifications', () =>
    phone.pressButton('Notifications'),
  );
});
