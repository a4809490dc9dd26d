import { createEmailAddress, createStaffedPractice, signIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { openConsole } from '../support/console';
import { FAMILY_DOCTOR } from '../support/demoPractices';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { getProviderRow, openPractice, searchDirectory } from '../support/providers';
import { blockSocket } from '../support/reception';
import { SERVER_ERROR } from '../support/serverError';

/** Keeps the requests to `url` pending while `openScreen` runs, then fails them. */
async function captureLoadingAndError(
  phone: Phone,
  url: RegExp,
  name: string,
  openScreen: () => Promise<void>,
) {
  const options = { withTablet: name.startsWith('console-') };
  let failRequests = (): void => undefined;
  const failureSignal = new Promise<void>(resolve => (failRequests = resolve));
  await phone.page.route(url, route => failureSignal.then(() => route.fulfill(SERVER_ERROR)));
  await openScreen();
  await phone.page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(phone, `${name}-loading`, options);
  failRequests();
  await phone.getText('This could not be loaded').first().waitFor();
  await captureScreen(phone, `${name}-error`, options);
}

test('directory search', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressButton('Add provider');
  await captureLoadingAndError(phone, /\/practices\?/, 'providers-search', () =>
    searchDirectory(phone, 'Köln'),
  );
});

test('news feed after a failure and after the last item is deleted', async ({ phone }) => {
  const { id, name, staff } = await createStaffedPractice({ name: 'Praxis am Nordertor' });
  const newsPath = `/practices/${id}/news`;
  const news = await staff.callApi<{ id: string }>('POST', newsPath, {
    title: 'Flu vaccine in stock',
    body: 'Ask at the front desk.',
  });
  await blockSocket(phone);
  await phone.launchApp();
  await openPractice(phone, name);
  await phone.page.route(new RegExp(newsPath), route => route.fulfill(SERVER_ERROR));
  await phone.pressButton('Show all');
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'providers-news-error');

  await staff.callApi('DELETE', `${newsPath}/${news.id}`);
  await phone.page.unrouteAll();
  await phone.pressButton('Retry');
  await phone.getText('No news yet').waitFor();
  await captureScreen(phone, 'providers-news-empty');
});

test('link confirmation of a manual provider', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressButton('Manual entry');
  await phone.getField('Name').fill('Rheinufer');
  await phone.pressButton('Save');
  await getProviderRow(phone, 'Rheinufer').click();
  await phone.pressButton('Link to the directory');
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
  await getProviderRow(phone, 'Physio Rheinufer').click();
  await phone.getText('Link to Physio Rheinufer?').waitFor();
  await captureScreen(phone, 'providers-link-confirm');
});

test('my bookings', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureLoadingAndError(phone, /\/me\/bookings/, 'reception-bookings', async () => {
    await signIn(phone);
    await phone.pressButton('My bookings');
  });
});

test('form download', async ({ phone }) => {
  await phone.launchApp();
  await openPractice(phone, FAMILY_DOCTOR);
  await phone.pressButton('Forms');
  await captureLoadingAndError(phone, /\/forms\/.+\/file/, 'reception-form', () =>
    phone.pressButton(/PDF/),
  );
});

test('sign-in rate limit', async ({ phone }) => {
  await phone.page.route('**/auth/code', route =>
    route.fulfill({ ...SERVER_ERROR, status: 429, json: { code: 'rate_limited' } }),
  );
  await phone.launchApp();
  await phone.openTab('More');
  await phone.pressButton('Sign in');
  await phone.getField('E-mail address').fill(createEmailAddress('anna'));
  await phone.pressButton('Send code');
  await phone.getText('That was too often').waitFor();
  await captureScreen(phone, 'reception-sign-in-rate-limit');
});

for (const [name, buttonName, url] of [
  ['news', /^News/, /\/news(\?|$)/],
  ['schedule', /^Slots/, /\/schedule/],
  ['feedback', /^Feedback/, /\/feedback/],
  ['team', /^Team/, /\/staff$/],
] as const) {
  test(`console ${name}`, async ({ phone }) => {
    await openConsole(phone, (await createStaffedPractice()).staff);
    await captureLoadingAndError(phone, url, `console-${name}`, () =>
      phone.pressButton(buttonName),
    );
  });
}

// The profile and hours screens open only after the home screen has cached this response.
test('console home without the practice profile', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureLoadingAndError(phone, /\/profile$/, 'console-home', async () => {
    await signIn(phone, (await createStaffedPractice()).staff);
    await phone.pressButton('Practice console');
  });
});
