import type { Route } from '@playwright/test';
import { createAccount, createStaffedPractice } from '../support/accounts';
import { openConsole } from '../support/console';
import { openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { tapReminder } from '../support/medications';

test('a toast stays above the footer of the screen that it lands on', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice()).staff);
  await phone.pressButton(/^News/);
  await phone.pressButton('Write news');
  await phone.getField('Headline').fill('Flu jabs');
  await phone.page.getByRole('textbox').last().fill('Ask at the front desk.');

  await phone.pressButton('Publish');

  const footerTop = await phone
    .getButton('Write news')
    .evaluate(element => element.getBoundingClientRect().top);
  const toast = phone.page.getByRole('status');
  await expect
    .poll(() => toast.evaluate(element => element.getBoundingClientRect().bottom))
    .toBeLessThan(footerTop);
});

test('a toast appears in front of an open sheet', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Team/);
  await phone.pressButton('Invite a colleague');
  await phone.getField('E-mail address').fill((await createAccount()).user.email);
  const pendingRoutes: Route[] = [];
  await phone.page.route(/\/invitations$/, route => pendingRoutes.push(route), { times: 1 });
  await phone.pressButton('Send invitation');
  await phone.pressButton('Close');
  await phone.pressButton('Invite a colleague');

  await pendingRoutes[0]?.continue();

  await expect(phone.page.getByRole('dialog').getByRole('status')).toBeVisible();
});

test('an open sheet hides while a tapped notification shows its item', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.pressButton(/^Vitamin D/);
  const sheet = phone.page.getByRole('dialog');
  await sheet.waitFor();

  await tapReminder(phone, 'appointment');

  await expect(sheet).toBeHidden();
  await phone.pressButton('Back');
  await expect(sheet).toBeVisible();
});

test('a tapped notification answers an open question with no', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.pressButton(/^Treatment notes/);
  await phone.pressButton('Add note');
  await phone.getField('Note').fill('Knee is better');
  await phone.pressButton('Back');
  const question = phone.page.getByRole('dialog');
  await question.waitFor();

  await tapReminder(phone, 'appointment');

  await expect(question).toBeHidden();
  await phone.pressButton('Back');
  await expect(phone.getField('Note')).toHaveValue('Knee is better');
});

test('a footer that is taller than the free height scrolls to its button', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.pressButton(/^Treatment notes/);
  await phone.pressButton('Add note');
  await phone.getField('Note').fill('Knee is better');
  await phone.updateDevice({ storageFault: 'write' });
  await phone.pressButton(/^Save$/);
  await phone.page.setViewportSize({ width: 320, height: 160 });

  await phone.getText('This could not be saved').hover();
  await phone.page.mouse.wheel(0, 500);

  await expect(phone.getButton(/^Save$/)).toBeInViewport({ ratio: 1 });
});
