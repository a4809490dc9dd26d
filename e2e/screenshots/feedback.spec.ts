import { captureGermanMessage, captureWhenVisible } from '../support/captureStates';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import { openPractice } from '../support/providers';

test('feedback', async ({ phone }) => {
  await phone.launchApp();
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.pressButton('Feedback');
  await phone.selectOption('4 out of 5 stars');
  await phone.getField('Your comment').fill('Friendly team, and hardly any waiting.');
  await captureWhenVisible(phone, 'How satisfied', 'reception-feedback');
  await phone.restartApp();
  await phone.openTab('More');
  await phone.pressButton('Rate the app');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'reception-app-feedback-offline');
  await phone.updateDevice({ isConnected: true });
  await captureGermanMessage(
    phone,
    'Feedback senden',
    'für Ihre Bewertung',
    'reception-app-feedback-error',
  );
});
