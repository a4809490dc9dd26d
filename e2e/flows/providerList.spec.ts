import { FAMILY_DOCTOR, MONDAY_PRACTICE, PHYSIOTHERAPIST } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { createPractice, runCommand } from '../support/operator';
import { flushStorage, getCallButtons, getProviderRow, savePractices } from '../support/providers';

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

test('opening a provider marks its news as read', async ({ phone }) => {
  await savePractices(phone, [FAMILY_DOCTOR]);
  const row = getProviderRow(phone, FAMILY_DOCTOR);
  await expect(row).toContainText(/\d new/);

  await row.click();
  await phone.goBack();

  await expect(row).not.toContainText(/\d new/);
});

test('the next appointment opens in the diary', async ({ phone }) => {
  await phone.loadSampleData();

  await phone.pressButton('Next appointment');

  await expect(phone.page.getByRole('heading', { name: 'Blood pressure check' })).toBeVisible();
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
