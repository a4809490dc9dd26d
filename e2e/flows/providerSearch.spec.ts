import { FAMILY_DOCTOR, PAEDIATRICIAN } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { searchDirectory } from '../support/providers';

test.beforeEach(({ phone }) => phone.launchApp());

for (const [query, expectedText] of [
  ['ärzte', 'Ärztehaus Ehrenfeld'],
  ['MÜLLER', 'Zahnarztpraxis Dr. Müller'],
  ['mueller', 'Zahnarztpraxis Dr. Müller'],
  ['koeln kinder', PAEDIATRICIAN],
  ['%', 'No practice found'],
] as const) {
  test(`a search for "${query}" shows "${expectedText}"`, async ({ phone }) => {
    await phone.pressButton('Add provider');

    await searchDirectory(phone, query);

    await expect(phone.getText(expectedText)).toBeVisible();
  });
}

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
