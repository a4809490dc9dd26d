import type { AlertPage, SubscriptionPage } from '../../src/services/api/generated/api.schemas';
import {
  createAccount,
  createStaffedPractice,
  signIn,
  submitSignInForm,
  type StaffedPractice,
  type TestAccount,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { runCommand } from '../support/operator';
import type { LaunchOptions, Phone } from '../support/Phone';
import { getProviderRow, openPractice, savePractices } from '../support/providers';
import {
  bookFirstSlot,
  createSlots,
  listAlertNotifications,
  publishNews,
  sendRequest,
  tapLatestNotification,
} from '../support/reception';

let practice: StaffedPractice;

test.beforeAll(async () => {
  practice = await createStaffedPractice();
});

async function listSubscribedIds(patient: TestAccount): Promise<string[]> {
  const { items } = await patient.callApi<SubscriptionPage>('GET', '/me/subscriptions');
  return items.map(({ practiceId }) => practiceId);
}

async function countPendingAlerts(patient: TestAccount): Promise<number> {
  return (await patient.callApi<AlertPage>('GET', '/me/alerts')).items.length;
}

/** Saves the practice, signs in and agrees to news alerts. Ends on the More tab. */
async function launchSubscribed(phone: Phone, options?: LaunchOptions): Promise<TestAccount> {
  const patient = await createAccount();
  await phone.launchApp(options);
  await savePractices(phone, [practice.name]);
  await phone.openTab('More');
  await phone.pressButton('Sign in');
  await submitSignInForm(phone, patient.user.email);
  await phone.pressButton('Yes, alert me');
  await expect.poll(() => listSubscribedIds(patient)).toEqual([practice.id]);
  return patient;
}

/** Starts the app as the staff of a new practice, and waits until it can receive alerts. */
async function launchAsStaff(phone: Phone): Promise<StaffedPractice> {
  const ownPractice = await createStaffedPractice();
  await phone.launchApp({ notificationPermission: 'granted' });
  const registration = phone.page.waitForResponse(/\/me\/alerts\?/);
  await signIn(phone, ownPractice.staff);
  await registration;
  return ownPractice;
}

async function openSavedPractice(phone: Phone): Promise<void> {
  await phone.openTab('Providers');
  await getProviderRow(phone, practice.name).click();
}

test(
  'published news alerts a subscribed patient and tops the feed',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    await publishNews(practice, 'Earlier notice');
    await launchSubscribed(phone);
    await openSavedPractice(phone);

    await publishNews(practice, 'Flu jabs have arrived');

    await expect
      .poll(() => listAlertNotifications(phone))
      .toMatchObject([{ title: 'News from your practice' }]);
    await expect(phone.getText(/Flu jabs|Earlier notice/).first()).toHaveText(/Flu jabs/);
  },
);

test('an alert that was missed while disconnected is shown once', async ({ phone }) => {
  const patient = await launchSubscribed(phone);
  await phone.updateDevice({ isConnected: false });
  await publishNews(practice, 'New phone hours');

  await phone.updateDevice({ isConnected: true });
  await expect.poll(() => countPendingAlerts(patient)).toBe(0);
  await phone.updateDevice({ isConnected: false });
  const nextCollection = phone.page.waitForResponse(/\/me\/alerts\?/);
  await phone.updateDevice({ isConnected: true });
  await nextCollection;

  expect(await listAlertNotifications(phone)).toHaveLength(1);
});

test('with the permission denied, news appears in the app and no alert is sent', async ({
  phone,
}) => {
  await launchSubscribed(phone, { promptAnswer: 'decline' });
  await openSavedPractice(phone);

  await publishNews(practice, 'The lift is out of order');

  await expect(phone.getText('The lift is out of order')).toBeVisible();
  expect(await phone.getEvents()).toEqual([]);
});

test('the switch of a practice ends its subscription', async ({ phone }) => {
  const patient = await launchSubscribed(phone);
  await phone.pressButton('Notifications');

  await phone.page.getByRole('switch', { name: practice.name }).click();

  await expect.poll(() => listSubscribedIds(patient)).toEqual([]);
});

test('the alert for an accepted prescription names nothing, and a tap opens it', async ({
  phone,
}) => {
  await phone.launchApp({ notificationPermission: 'granted' });
  const registration = phone.page.waitForResponse(/\/me\/alerts\?/);
  const request = await sendRequest(await signIn(phone), practice);
  await registration;
  const reply = 'Ramipril is on your card.';

  await practice.staff.callApi('PATCH', `/requests/${request.id}`, { status: 'accepted', reply });
  await tapLatestNotification(phone);

  await expect(phone.getText(reply)).toBeVisible();
  const notifications = JSON.stringify(await listAlertNotifications(phone));
  expect(notifications).not.toMatch(new RegExp(`Ramipril|Anna|${practice.name}`));
});

test('a tap on the alert for a request at a removed practice offers to call it', async ({
  phone,
}) => {
  const removedPractice = await createStaffedPractice();
  await phone.launchApp({ notificationPermission: 'granted' });
  await sendRequest(await signIn(phone), removedPractice);
  await openPractice(phone, removedPractice.name);
  await phone.goBack();
  await phone.updateDevice({ isConnected: false });
  await runCommand('remove-practice', removedPractice.id);
  await phone.updateDevice({ isConnected: true });

  await tapLatestNotification(phone);

  await expect(phone.getText('These are its last known contact details.')).toBeVisible();
  await expect(phone.getButton(/^Call$/)).toBeVisible();
});

test('a tap on the alert for a new request opens it in the console', async ({ phone }) => {
  const ownPractice = await launchAsStaff(phone);
  await sendRequest(await createAccount(), ownPractice, { text: 'I need it by Friday.' });

  await tapLatestNotification(phone);

  await expect(phone.getText('I need it by Friday.')).toBeVisible();
  await expect(phone.getButton('Accept')).toBeVisible();
});

test('a tap on the alert for a new booking opens its day in the console', async ({ phone }) => {
  const ownPractice = await launchAsStaff(phone);
  await createSlots(ownPractice, ['2027-01-21T09:30+01:00']);
  await bookFirstSlot(await createAccount(), ownPractice, 'Jonas Keller');

  await tapLatestNotification(phone);

  await expect(phone.getButton(/09:30.*Jonas Keller/)).toBeVisible();
});
