import { FAMILY_DOCTOR, PAEDIATRICIAN } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { searchDirectory } from '../support/providers';

test.beforeEach(({ phone }) => phone.launchApp());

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
