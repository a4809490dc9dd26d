import { createStaffedPractice } from '../support/accounts';
import { FAMILY_DOCTOR, MONDAY_PRACTICE, PAEDIATRICIAN } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { createPractice } from '../support/operator';
import type { Phone } from '../support/Phone';
import {
  getProviderRow,
  openPractice,
  restartAfterFlush,
  savePractices,
} from '../support/providers';
import { publishNews } from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

async function restartOffline(phone: Phone): Promise<void> {
  await phone.updateDevice({ isConnected: false });
  await restartAfterFlush(phone);
}

test.beforeEach(({ phone }) => phone.launchApp());

test(
  'the badge follows the clock offline after a restart',
  { tag: '@acceptance-2' },
  async ({ phone }) => {
    await savePractices(phone, [MONDAY_PRACTICE]);
    await restartOffline(phone);
    await getProviderRow(phone, MONDAY_PRACTICE).click();

    await phone.setTime('2027-01-11T11:59:00+01:00');
    await expect(phone.getText(/^Open$/)).toBeVisible();

    await phone.setTime('2027-01-11T12:01:00+01:00');
    await expect(phone.getText('opens Mon 18 Jan, 08:00')).toBeVisible();
    await expect(phone.getText(/Last updated today, 10:2/)).toBeVisible();
  },
);

test('the cover opens and can be called offline', async ({ phone }) => {
  await savePractices(phone, [PAEDIATRICIAN]);
  await restartOffline(phone);
  await getProviderRow(phone, PAEDIATRICIAN).click();

  await phone.pressButton('Closed – cover: Praxis Nord');
  await expect(phone.page.getByRole('heading', { name: 'Praxis Nord' })).toBeVisible();
  await phone.pressButton(/^Call$/);

  expect(await phone.getEvents()).toMatchObject([{ type: 'call' }]);
});

test('Route opens the maps app with the address', async ({ phone }) => {
  await openPractice(phone, (await createPractice()).name);

  await phone.pressButton('Route');

  expect(await phone.getEvents()).toEqual([{ type: 'route', text: 'Hafenweg 4, 24937 Flensburg' }]);
});

test('an absent cover offers the on-call service', async ({ phone }) => {
  await openPractice(phone, 'Frauenarztpraxis Dr. Lindner');

  await expect(phone.getText('The covering practice is absent too')).toBeVisible();
  await phone.pressButton('Call 0221 4710 206');

  expect(await phone.getEvents()).toEqual([{ type: 'call', text: '0221 4710 206' }]);
});

test('offline, Request, Book and Feedback stay visible and are disabled', async ({ phone }) => {
  await openPractice(phone, FAMILY_DOCTOR);

  await phone.updateDevice({ isConnected: false });

  for (const label of ['Request', 'Book', 'Feedback']) {
    await expect(phone.getButton(`${label}: No connection`)).toBeDisabled();
  }
});

test('Request is enabled again when the connection returns', async ({ phone }) => {
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.updateDevice({ isConnected: false });
  await phone.getButton('Request: No connection').waitFor();

  await phone.updateDevice({ isConnected: true });

  await expect(phone.getButton(/^Request$/)).toBeEnabled();
});

test('a practice with every feature off shows only Call and Route', async ({ phone }) => {
  await openPractice(phone, MONDAY_PRACTICE);

  await expect(phone.getButton('Route')).toBeVisible();
  await expect(phone.getButton(/^(Forms|Request|Book|Feedback)$/)).toBeHidden();
  await expect(phone.getText(/Waiting/)).toBeHidden();
});

test('a failing server leaves Call working and does not blame the connection', async ({
  phone,
}) => {
  await savePractices(phone, [FAMILY_DOCTOR]);
  await phone.page.route('**/practices/*', route => route.fulfill(SERVER_ERROR));

  await getProviderRow(phone, FAMILY_DOCTOR).click();
  await phone.pressButton(/^Call$/);

  await expect(phone.getText('The Sprechzeit service is not available')).toBeVisible();
  await expect(phone.getText('No connection')).toBeHidden();
  expect(await phone.getEvents()).toMatchObject([{ type: 'call' }]);
});

test('the waiting level turns unknown after two hours', async ({ phone }) => {
  await openPractice(phone, FAMILY_DOCTOR);
  await expect(phone.getText('Short wait')).toBeVisible();

  await phone.setTime('2027-01-11T12:30:00+01:00');

  await expect(phone.getText('Waiting time unknown')).toBeVisible();
});

test('the detail screen names a public holiday', async ({ phone }) => {
  await openPractice(phone, FAMILY_DOCTOR);

  await phone.setTime('2027-03-26T10:00:00+01:00');

  await expect(phone.getText('Good Friday')).toBeVisible();
  await expect(phone.getText('opens Tue 30 Mar, 08:00')).toBeVisible();
});

test('all news loads older pages while scrolling', async ({ phone }) => {
  const practice = await createStaffedPractice();
  for (let itemNumber = 1; itemNumber <= 22; itemNumber++) {
    await publishNews(practice, `Item ${itemNumber}`);
  }
  await openPractice(phone, practice.name);
  await phone.pressButton('Show all');

  await expect(async () => {
    await phone
      .getText(/^Item \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(phone.getText(/^Item 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('practice times are marked as German time', async ({ phone }) => {
    await openPractice(phone, MONDAY_PRACTICE);

    await expect(phone.getText('until 12:00 (German time)')).toBeVisible();
  });
});
