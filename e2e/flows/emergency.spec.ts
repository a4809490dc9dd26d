import { FAMILY_DOCTOR } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { createPractice } from '../support/operator';
import type { Phone } from '../support/Phone';
import { SERVER_ERROR } from '../support/serverError';

async function searchTown(phone: Phone, text: string) {
  await phone.pressButton('Enter a town');
  await phone.page.getByRole('searchbox', { name: 'Town or postal code' }).fill(text);
  await phone.pressButton('Show open practices');
}

test('the helplines and poison centres dial their numbers, offline', async ({ phone }) => {
  const helplines = ['110', '0800 111 0 111', '0800 111 0 222', '116 111', '22833'];
  const poisonCentres = [
    '030 19240',
    '0228 19240',
    '0361 730730',
    '0761 19240',
    '0551 19240',
    '06131 19240',
    '089 19240',
  ];
  const phoneNumbers = [...helplines, ...poisonCentres];
  await phone.launchApp({ isConnected: false });
  await phone.openTab('Emergency');
  await phone.pressButton('Pharmacy, poison centre');

  for (const phoneNumber of phoneNumbers) {
    await phone.pressButton(phoneNumber);
  }

  expect(await phone.getEvents()).toEqual(phoneNumbers.map(text => ({ type: 'call', text })));
});

test('calling 112 takes two taps from launch, offline', async ({ phone }) => {
  await phone.launchApp({ isConnected: false });

  await phone.openTab('Emergency');
  await phone.pressButton('Call 112');

  expect(await phone.getEvents()).toEqual([{ type: 'call', text: '112' }]);
});

test(
  'with location denied, a town lists its open practices',
  { tag: '@acceptance-10' },
  async ({ phone }) => {
    await phone.launchApp({ promptAnswer: 'decline' });
    await phone.openTab('Emergency');
    await phone.pressButton('Near me');
    await expect(phone.getText('Without your location')).toBeVisible();

    await phone.page.getByRole('searchbox').fill('koeln');
    await phone.page.getByRole('searchbox').press('Enter');

    await expect(phone.getText(FAMILY_DOCTOR)).toBeVisible();
    await expect(phone.getText(/Kinderarztpraxis Sonnenhof|Physio Rheinufer|am Kanal/)).toHaveCount(
      0,
    );
  },
);

test('offline, the saved providers that are open and treat patients are listed', async ({
  phone,
}) => {
  const hours = [{ weekday: 1, opens: '08:00', closes: '12:00' }];
  const afternoonHours = [{ weekday: 1, opens: '15:00', closes: '18:00' }];
  await phone.launchApp({ isConnected: false });
  await phone.openTab('Emergency');

  await phone.saveRecords({
    providers: [
      { name: 'Saved open doctor', kind: 'doctor', hours, sortOrder: 0 },
      { name: 'Saved closed doctor', kind: 'doctor', hours: afternoonHours, sortOrder: 1 },
      { name: 'Saved insurer', kind: 'insurer', hours, sortOrder: 2 },
      { name: 'Saved group', kind: 'selfhelp', hours, sortOrder: 3 },
    ],
  });

  await expect(phone.page.getByRole('button', { name: /^Saved / })).toHaveText([
    /Saved open doctor/,
  ]);
});

test('a suggested town covers all of its postal codes', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');
  await phone.pressButton('Enter a town');

  await phone.page.getByRole('searchbox').fill('Kö');
  await phone.pressButton(/Köln.*North Rhine-Westphalia/);

  await expect(phone.getText('Praxis Nord')).toBeVisible();
  await expect(phone.getText(FAMILY_DOCTOR)).toBeVisible();
});

test('two towns of one name and state are suggested by postal code', async ({ phone }) => {
  const town = { town: 'Altdorf', state: 'BY', mon: '08:00-18:00' };
  const south = await createPractice({ ...town, postal_code: '84032', lat: '48.56', lng: '12.12' });
  const north = await createPractice({ ...town, postal_code: '90518', lat: '49.39', lng: '11.36' });
  await phone.launchApp();
  await phone.openTab('Emergency');
  await phone.pressButton('Enter a town');

  await phone.page.getByRole('searchbox').fill('Altdorf');
  await phone.pressButton(/90518/);

  await expect(phone.getText(north.name)).toBeVisible();
  await expect(phone.getText(south.name)).toBeHidden();
});

test('a failed search points to 116 117, with the retry on screen', async ({ phone }) => {
  await phone.page.route(/practices\/open/, route => route.fulfill(SERVER_ERROR));
  await phone.launchApp();
  await phone.openTab('Emergency');

  await searchTown(phone, 'Köln');

  await expect(phone.getText('116 117 knows who is on duty')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeInViewport({ ratio: 1 });
});

test('the specialty filter appears although its first call failed', async ({ phone }) => {
  await phone.page.route(/specialties/, route => route.fulfill(SERVER_ERROR), { times: 1 });
  await phone.launchApp();
  await phone.openTab('Emergency');

  await searchTown(phone, 'Köln');

  await expect(phone.page.getByRole('radiogroup', { name: 'Specialty' })).toBeVisible();
});

test('opening the tab does not ask for the location', async ({ phone }) => {
  await phone.launchApp();

  await phone.openTab('Emergency');
  await expect(phone.getButton('Near me')).toBeVisible();

  expect(await phone.page.evaluate(() => window.preview.device.settings.locationPermission)).toBe(
    'undetermined',
  );
});

test('the position is rounded to three decimals before it is sent', async ({ phone }) => {
  await phone.launchApp({ position: { lat: 50.941357, lng: 6.958807 } });
  await phone.openTab('Emergency');
  const request = phone.page.waitForRequest(/practices\/open/);

  await phone.pressButton('Near me');

  expect((await request).url()).toContain('lat=50.941&lng=6.959&');
});

test('open practices are listed nearest first', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');

  await phone.pressButton('Near me');

  const distanceLines = phone.getText(/^[\d.]+\skm/);
  await expect(distanceLines.nth(2)).toBeVisible();
  const distances = (await distanceLines.allTextContents()).map(parseFloat);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('an out-of-hours service stays in the list under a specialty filter', async ({ phone }) => {
  await phone.launchApp({ time: '2027-01-17T02:00:00+01:00' });
  await phone.openTab('Emergency');
  await phone.pressButton('Near me');
  await expect(phone.getText('Dom-Nacht-Apotheke')).toBeVisible();

  await phone.selectOption('Paediatrics');

  await expect(phone.getText('Dom-Nacht-Apotheke')).toBeHidden();
  await expect(phone.getText('Bereitschaftspraxis Köln-Mitte')).toBeVisible();
});

test('a practice leaves the list when it closes, also offline', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');
  await phone.pressButton('Near me');
  await expect(phone.getText(FAMILY_DOCTOR)).toBeVisible();
  await phone.updateDevice({ isConnected: false });

  await phone.setTime('2027-01-11T12:01:00+01:00');

  await expect(phone.getText(FAMILY_DOCTOR)).toBeHidden();
  await expect(phone.getText('Praxis Nord')).toBeVisible();
});

test('"Show nearby" widens a postal code to the surrounding area', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');
  await searchTown(phone, '50667');

  await phone.pressButton('Show nearby');

  await expect(phone.getText('Around Köln')).toBeVisible();
  await expect(phone.getText('Praxis Nord')).toBeVisible();
});

test('an empty list points to 116 117', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Emergency');

  await searchTown(phone, 'Nirgendwo');

  await expect(phone.getText('No participating practice is open')).toBeVisible();
  await expect(phone.getButton(/^Call 116 117$/)).toBeVisible();
});

test('a blocked location offers the system settings', async ({ phone }) => {
  await phone.launchApp({ locationPermission: 'blocked' });
  await phone.openTab('Emergency');

  await phone.pressButton('Near me');
  await phone.pressButton('Open settings');

  expect(await phone.getEvents()).toEqual([{ type: 'systemSettings' }]);
});
