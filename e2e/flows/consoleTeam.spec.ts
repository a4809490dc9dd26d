import { createAccount, createStaffedPractice, signIn } from '../support/accounts';
import { addColleague, openConsole, openConsoleScreen } from '../support/console';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import type { Phone } from '../support/Phone';
import { sendRequest } from '../support/reception';

async function inviteFromConsole(phone: Phone, colleaguePhone: Phone) {
  await openConsoleScreen(phone, /^Team/);
  await colleaguePhone.launchApp();
  await colleaguePhone.openTab('More');
  const { user } = await signIn(colleaguePhone);
  await phone.pressButton('Invite a colleague');
  await submitForm(phone, { 'E-mail address': user.email }, 'Send invitation');
  await phone.getText('Pending invitations').waitFor();
  return user.email;
}

test('an invited colleague joins from the More tab', async ({ phone, secondPhone }) => {
  const email = await inviteFromConsole(phone, secondPhone);

  await secondPhone.pressButton('Join the team');

  await expect(secondPhone.getButton('Practice console')).toBeVisible();
  await expect(phone.getButton(`Remove ${email}`)).toBeVisible();
});

test('a declined invitation leaves both screens', async ({ phone, secondPhone }) => {
  await inviteFromConsole(phone, secondPhone);

  await secondPhone.pressButton('Decline');

  await expect(secondPhone.getText('invites you to its team')).toBeHidden();
  await expect(phone.getText('Pending invitations')).toBeHidden();
});

test('a withdrawn invitation leaves both screens', async ({ phone, secondPhone }) => {
  const email = await inviteFromConsole(phone, secondPhone);
  await secondPhone.getButton('Join the team').waitFor();

  await phone.pressButton(`Withdraw the invitation for ${email}`);
  await phone.pressButton(/^Withdraw$/);

  await expect(secondPhone.getButton('Join the team')).toBeHidden();
  await expect(phone.getText('Pending invitations')).toBeHidden();
});

test('a member who leaves the team loses the console', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openConsole(phone, await addColleague(practice));
  await phone.pressButton(/^Team/);

  await phone.pressButton('Leave the team');
  await phone.pressButton(/^Leave$/);

  await expect(phone.getText('For practice staff only')).toBeVisible();
  expect(await practice.staff.callApi('GET', `/practices/${practice.id}/staff`)).toMatchObject({
    members: [{ email: practice.staff.user.email }],
  });
});

test('the only member cannot leave the team', async ({ phone }) => {
  await openConsoleScreen(phone, /^Team/);

  await expect(phone.getText('You are the only member')).toBeVisible();
  await expect(phone.getButton('Leave the team')).toBeHidden();
});

test('a removed colleague loses the open inbox at once', async ({ phone, secondPhone }) => {
  const practice = await createStaffedPractice();
  const colleague = await addColleague(practice);
  await sendRequest(await createAccount(), practice);
  await openConsole(phone, practice.staff);
  await openConsole(secondPhone, colleague);
  await secondPhone.pressButton('New request');
  await secondPhone.getText('Anna Weber').waitFor();

  await phone.pressButton(/^Team/);
  await phone.pressButton(`Remove ${colleague.user.email}`);
  await phone.pressButton(/^Remove$/);

  await expect(secondPhone.getText('For practice staff only')).toBeVisible();
  await expect(secondPhone.page.getByText('Anna Weber')).toHaveCount(0);
  await secondPhone.pressButton('Leave the console');
  await expect(secondPhone.getButton('My requests')).toBeVisible();
  await expect(secondPhone.getButton('Practice console')).toBeHidden();
});
