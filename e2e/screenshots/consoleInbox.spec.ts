import { createBusyPractice } from '../support/busyPractice';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureGermanMessage,
  captureLoadingAndError,
  captureWhenVisible,
} from '../support/captureStates';
import { openConsole } from '../support/console';
import { test } from '../support/fixtures';

test('inbox and request', async ({ phone }) => {
  const { practice, requests } = await createBusyPractice();
  await openConsole(phone, practice.staff);
  await captureAfterPress(phone, 'New requests', 'Anna Weber', 'console-inbox');
  await phone.pressButton('Anna Weber');
  await phone.selectOption('It will be on your health card by tomorrow.');
  await captureScreen(phone, 'console-request');
  await practice.staff.callApi('PATCH', `/requests/${requests[0].id}`, {
    status: 'accepted',
    reply: 'You can collect it from 14:00.',
  });
  await phone.getText('A colleague has already accepted').waitFor();
  await captureScreen(phone, 'console-request-conflict');
  await phone.pressButton(/^Close$/);
  await phone.selectOption('Accepted');
  await phone.getButton('Mark as done').waitFor();
  await captureScreen(phone, 'console-inbox-accepted');

  await captureGermanMessage(
    phone,
    'Als erledigt markieren',
    'Als erledigt markiert',
    'console-inbox-done',
  );
  await phone.selectOption('Closed');
  await captureWhenVisible(phone, 'Anna Weber', 'console-inbox-closed');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'console-inbox-offline');
});

test('request while loading, declined and offline', async ({ phone }) => {
  const { practice } = await createBusyPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton('New requests');
  await captureLoadingAndError(phone, /\/requests\/[\w-]{36}$/, 'console-request', () =>
    phone.pressButton('Hannelore'),
  );
  await phone.pressButton('Retry');
  await phone.selectOption('Decline');
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'console-request-decline-offline');
});
