import type { FeedbackPage } from '../../src/services/api/generated/api.schemas';
import { createStaffedPractice, signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { runCommand } from '../support/operator';
import { launchAtPractice } from '../support/reception';

test('feedback reaches the practice', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await launchAtPractice(phone, practice);

  await phone.pressButton('Feedback');
  await phone.selectOption('4 out of 5 stars');
  await phone.getField('Your comment').fill('Short wait.');
  await phone.pressButton('Send feedback');

  await expect(phone.getText('Thank you for your feedback')).toBeVisible();
  const path = `/practices/${practice.id}/feedback`;
  const { items } = await practice.staff.callApi<FeedbackPage>('GET', path);
  expect(items).toMatchObject([{ stars: 4, text: 'Short wait.' }]);
});

test('app feedback reaches the operator', async ({ phone }) => {
  await phone.launchApp();
  await signIn(phone);
  await phone.openTab('More');

  await phone.pressButton('Rate the app');
  await phone.selectOption('5 out of 5 stars');
  await submitForm(phone, { 'Your comment': 'Easy to read.' }, 'Send feedback');

  expect(await runCommand('list-feedback')).toContain('Easy to read.');
});
