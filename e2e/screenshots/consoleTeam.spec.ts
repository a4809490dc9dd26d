import { createEmailAddress, createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
  captureWhenVisible,
} from '../support/captureStates';
import { addColleague, openConsole, openConsoleScreen } from '../support/console';
import { test } from '../support/fixtures';
import { fillFields } from '../support/forms';

test('team and invitation', async ({ phone }) => {
  const practice = await createStaffedPractice();
  const colleague = await addColleague(practice, createEmailAddress('jonas'));
  const invite = (email: string) =>
    practice.staff.callApi('POST', `/practices/${practice.id}/staff/invitations`, { email });
  await invite(createEmailAddress('mira'));
  await openConsole(phone, colleague);
  await captureAfterPress(phone, /^Team/, 'Pending invitations', 'console-team');
  await captureConfirmation(phone, /entfernen$/, 'Aus dem Team entfernen?', 'console-team-remove');
  await captureConfirmation(phone, 'Team verlassen', 'Team verlassen?', 'console-team-leave');
  await captureConfirmation(
    phone,
    'zurückziehen',
    'Einladung zurückziehen?',
    'console-team-revoke',
  );
  await captureAfterPress(phone, 'Invite a colleague', 'E-mail address', 'console-team-invite');
  await fillFields(phone, { 'E-mail address': 'mira' });
  await captureGermanMessage(
    phone,
    'Einladung senden',
    'name@example.org',
    'console-team-invite-invalid',
  );
  await phone.pressButton(/^Close$/);

  await practice.staff.callApi('DELETE', `/practices/${practice.id}/staff/${colleague.user.id}`);
  await phone.getText('For practice staff only').waitFor();
  await captureScreen(phone, 'console-no-access');
  await invite(colleague.user.email);
  await captureAfterPress(
    phone,
    'Leave the console',
    'invites you to its team',
    'console-invitation',
  );
});

test('expired session', async ({ phone }) => {
  const { staff } = await openConsoleScreen(phone, /^Team/);
  await phone.getText('only member').waitFor();
  await phone.updateDevice({ isConnected: false });
  await captureWhenVisible(phone, 'No connection', 'console-team-offline');
  await staff.callApi('DELETE', '/auth/session');
  await phone.updateDevice({ isConnected: true });
  await phone.getText('Your session has ended').waitFor();
  await captureAfterPress(phone, /^Back$/, 'Please sign in', 'console-signed-out');
});
