import { createStaffedPractice } from '../support/accounts';
import { fillFields } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createPractice, runCommand } from '../support/operator';
import type { Phone } from '../support/Phone';
import {
  flushStorage,
  getProviderRow,
  openPractice,
  savePractices,
  searchDirectory,
} from '../support/providers';
import { SERVER_ERROR } from '../support/serverError';

const FAMILY_DOCTOR = 'Hausarztpraxis am Stadtpark';
const PAEDIATRICIAN = 'Kinderarztpraxis Sonnenhof';
const PHYSIOTHERAPIST = 'Physio Rheinufer';
/** Open on Mondays from 08:00 to 12:00 only. */
const MONDAY_PRACTICE = 'Praxis Dr. Weiß';

async function restartOffline(phone: Phone): Promise<void> {
  await flushStorage(phone);
  await phone.updateDevice({ isConnected: false });
  await phone.restartApp();
}

async function addManualProvider(phone: Phone, fields: Record<string, string>): Promise<void> {
  await phone.pressButton('Manual entry');
  await fillFields(phone, fields);
  await phone.pressButton('Save');
}

function getCallButtons(phone: Phone) {
  return phone.page.getByRole('button', { name: /^Call / });
}

test.beforeEach(({ phone }) => phone.launchApp());

test(
  'a fresh install prompts for the first provider',
  { tag: '@acceptance-1' },
  async ({ phone }) => {
    await expect(phone.getText('Add your first provider')).toBeVisible();
    await expect(getCallButtons(phone)).toHaveCount(0);
  },
);

test(
  'the badge is open at 11:59 and closed at 12:01',
  { tag: '@acceptance-2' },
  async ({ phone }) => {
    await savePractices(phone, [MONDAY_PRACTICE]);
    const row = getProviderRow(phone, MONDAY_PRACTICE);

    await phone.setTime('2027-01-11T11:59:00+01:00');
    await expect(row).toContainText('Openuntil 12:00');

    await phone.setTime('2027-01-11T12:01:00+01:00');
    await expect(row).toContainText('Closedopens Mon 18 Jan, 08:00');
  },
);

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

test('opening a provider marks its news as read', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR]);
  const row = getProviderRow(phone, FAMILY_DOCTOR);
  await expect(row).toContainText(/\d new/);

  await row.click();
  await phone.pressButton(/^Back$/);

  await expect(row).not.toContainText(/\d new/);
});

test('all news loads older pages while scrolling', async ({ phone }) => {
  const { id, name, staff } = await createStaffedPractice();
  for (let number = 1; number <= 22; number++) {
    await staff.callApi('POST', `/practices/${id}/news`, { title: `Item ${number}`, body: 'Text' });
  }
  await openPractice(phone, name);
  await phone.pressButton('Show all');

  await expect(async () => {
    await phone
      .getText(/^Item \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(phone.getText(/^Item 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the next appointment opens in the diary', async ({ phone }) => {
  await phone.loadSampleData();

  await phone.pressButton('Next appointment');

  await expect(phone.page.getByRole('heading', { name: 'Blood pressure check' })).toBeVisible();
});

test('search ignores case and the spelling of umlauts', async ({ phone }) => {
  const expectedResults = {
    ärzte: 'Ärztehaus Ehrenfeld',
    MÜLLER: 'Zahnarztpraxis Dr. Müller',
    '%': 'No practice found',
    mueller: 'Zahnarztpraxis Dr. Müller',
    'koeln kinder': PAEDIATRICIAN,
  };
  await phone.pressButton('Add provider');

  for (const [query, expectedText] of Object.entries(expectedResults)) {
    await searchDirectory(phone, query);
    await expect(phone.getText(expectedText)).toBeVisible();
  }
});

test('the kind filter lists only that kind', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await searchDirectory(phone, 'Köln');
  await expect(phone.getText(FAMILY_DOCTOR)).toBeVisible();

  await phone.selectOption('Self-help group');

  await expect(phone.getText(FAMILY_DOCTOR)).toBeHidden();
  await expect(phone.getText('Diabetes-Treff Köln')).toBeVisible();
});

test('Show more appends the next page of results', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await phone.selectOption('Doctor');
  const saveButtons = phone.page.getByRole('button', { name: /^Save / });
  await expect(saveButtons).toHaveCount(20);

  await phone.pressButton('Show more');

  await expect(saveButtons.nth(20)).toBeVisible();
});

test('a search without results starts a manual entry with overnight hours', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await searchDirectory(phone, 'Hebamme Yvonne');
  await phone.pressButton('Enter “Hebamme Yvonne” manually');
  await phone.pressButton('Add opening hours');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Monday, closes');
  await phone.pickDate('02:00');

  await phone.pressButton('Save');

  await expect(getProviderRow(phone, 'Hebamme Yvonne')).toContainText('until tomorrow, 02:00');
});

test('overlapping hours block the save and name the other range', async ({ phone }) => {
  await phone.pressButton('Manual entry');
  await phone.getField('Name').fill('Hebamme Yvonne');
  await phone.pressButton('Add opening hours');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Monday, opens: 15:00');
  await phone.pickDate('11:00');

  await phone.pressButton('Save');

  await expect(phone.getText('Overlaps Monday 08:00–12:00')).toBeVisible();
  await expect(phone.getText('Please correct the opening hours')).toBeVisible();
});

test('an edited manual provider is kept after a restart', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Dr. Brandt' });
  await getProviderRow(phone, 'Dr. Brandt').click();
  await phone.pressButton('Edit provider');
  await phone.getField('Phone').fill('0221 4710099');
  await phone.pressButton('Save');
  await phone.getButton(/^Call$/).waitFor();

  await phone.restartApp();
  await phone.pressButton('Call Dr. Brandt');

  expect(await phone.getEvents()).toEqual([{ type: 'call', text: '0221 4710099' }]);
});

test('a failed save keeps the form', async ({ phone }) => {
  await phone.getText('Add your first provider').waitFor();
  await phone.updateDevice({ storageFault: 'write' });

  await addManualProvider(phone, { Name: 'Dr. Brandt' });

  await expect(phone.getText('This could not be saved')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Dr. Brandt');
});

test('a linked manual provider gains the hours and keeps its notes', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Rheinufer', Notes: 'Bring a towel' });
  await getProviderRow(phone, 'Rheinufer').click();

  await phone.pressButton('Link to the directory');
  await getProviderRow(phone, PHYSIOTHERAPIST).click();
  await phone.pressButton(/^Link$/);

  await expect(phone.getText('Bring a towel')).toBeVisible();
  await expect(phone.getText('opens 14:00')).toBeVisible();
});

test('Undo brings a removed provider back with its notes', async ({ phone }) => {
  await savePractices(phone, [PHYSIOTHERAPIST]);
  await getProviderRow(phone, PHYSIOTHERAPIST).click();
  await phone.pressButton('Add a note');
  await phone.getField(`Notes on ${PHYSIOTHERAPIST}`).fill('Bring a towel');
  await phone.pressButton(/^Save$/);
  await phone.pressButton(`Remove ${PHYSIOTHERAPIST}`);
  await phone.pressButton(/^Remove$/);
  await expect(phone.getText('Bring a towel')).toBeHidden();

  await phone.pressButton('Undo');

  await expect(phone.getText('Bring a towel')).toBeVisible();
});

test('a practice that leaves the directory stays with its phone number', async ({ phone }) => {
  const practice = await createPractice();
  await savePractices(phone, [practice.name]);
  await flushStorage(phone);

  await runCommand('remove-practice', practice.id);
  await phone.restartApp();

  await expect(getProviderRow(phone, practice.name)).toContainText(
    'Hours unknownNo longer updated',
  );
  await expect(phone.getButton(`Call ${practice.name}`)).toBeVisible();
});

test('the arrows reorder the list', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PHYSIOTHERAPIST]);
  await phone.pressButton('Change order');

  await phone.pressButton(`Move ${PHYSIOTHERAPIST} up`);
  await phone.pressButton('Done');

  await expect(getCallButtons(phone).first()).toHaveAccessibleName(`Call ${PHYSIOTHERAPIST}`);
});

test('dragging reorders the list', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR, PHYSIOTHERAPIST, PAEDIATRICIAN]);
  await phone.pressButton('Change order');
  const { mouse } = phone.page;

  await phone.page.getByTestId('drag-handle').first().hover();
  await mouse.down();
  await mouse.move(40, 500, { steps: 8 });
  await mouse.up();
  await phone.pressButton('Done');

  await expect(getCallButtons(phone).last()).toHaveAccessibleName(`Call ${FAMILY_DOCTOR}`);
});

test('Share hands over the contact details without the own notes', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Dr. Brandt', Phone: '0221 4710099', Notes: 'Private' });
  await getProviderRow(phone, 'Dr. Brandt').click();

  await phone.pressButton('Share contact details');

  expect(await phone.getEvents()).toEqual([
    { type: 'shareText', text: 'Dr. Brandt\nDoctor\nPhone: 0221 4710099' },
  ]);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('practice times are marked as German time', async ({ phone }) => {
    await openPractice(phone, MONDAY_PRACTICE);

    await expect(phone.getText('until 12:00 (German time)')).toBeVisible();
  });
});
