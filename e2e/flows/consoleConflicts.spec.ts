import type {
  AbsenceResponse,
  NewsPage,
  PracticeDetail,
} from '../../src/services/api/generated/api.schemas';
import { createStaffedPractice, type StaffedPractice } from '../support/accounts';
import { openConsole, openConsoleScreen } from '../support/console';
import { expect, test } from '../support/fixtures';
import { fillFields, submitForm } from '../support/forms';
import {
  dropNextResponse,
  listForms,
  publishNews,
  SAMPLE_PDF,
  uploadForm,
} from '../support/reception';

async function listNews({ id, staff }: StaffedPractice) {
  return (await staff.callApi<NewsPage>('GET', `/practices/${id}/news`)).items;
}

test("a colleague's edit of a news item is shown and merged", async ({ phone }) => {
  const practice = await createStaffedPractice();
  await publishNews(practice, 'Flu jabs');
  const [item] = await listNews(practice);
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^News/);
  await phone.pressButton(/^Flu jabs/);
  await phone.getField('Headline').fill('Flu jabs from Monday');
  const edit = { ...item, body: 'Bring your card.' };
  await practice.staff.callApi('PUT', `/practices/${practice.id}/news/${item?.id}`, edit);

  await phone.pressButton(/^Save$/);
  await expect(phone.page.getByRole('dialog')).toContainText('Bring your card.');
  await phone.pressButton('Save both');

  await expect
    .poll(() => listNews(practice))
    .toMatchObject([{ title: 'Flu jabs from Monday', body: 'Bring your card.' }]);
});

test("a colleague's edit of an absence is shown and merged", async ({ phone }) => {
  const { id, staff } = await createStaffedPractice();
  const path = `/practices/${id}`;
  const dates = { from: '2027-02-15', to: '2027-02-17', reason: 'holiday' };
  const absence = await staff.callApi<AbsenceResponse>('POST', `${path}/absences`, dates);
  await openConsole(phone, staff);
  await phone.pressButton(/^Absences/);
  await phone.pressButton(/15 Feb/);
  await phone.getField('Last day').fill('19/02/2027');
  await staff.callApi('PUT', `${path}/absences/${absence.id}`, { ...absence, reason: 'illness' });

  await phone.pressButton(/^Save$/);
  await expect(phone.page.getByRole('dialog')).toContainText('Illness');
  await phone.pressButton('Save both');

  await expect
    .poll(async () => (await staff.callApi<PracticeDetail>('GET', path)).absences)
    .toMatchObject([{ to: '2027-02-19', reason: 'illness' }]);
});

test("a colleague's new PDF is not replaced without a question", async ({ phone }) => {
  const practice = await createStaffedPractice();
  await uploadForm(practice, 'Consent');
  const [form] = await listForms(practice);
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Forms/);
  await phone.pressButton('Consent');
  await phone.pickFile('Replace PDF', 'mine.pdf', SAMPLE_PDF);
  await phone.getText('mine.pdf').waitFor();
  const edit = new FormData();
  edit.set('title', 'Consent');
  edit.set('file', new Blob([SAMPLE_PDF, '\n']), 'theirs.pdf');
  await practice.staff.callApi('PUT', `/practices/${practice.id}/forms/${form?.id}`, edit);

  await phone.pressButton(/^Save$/);

  await expect(phone.page.getByRole('dialog')).toContainText('Yours: mine.pdf');
  expect(await listForms(practice)).toMatchObject([{ fileSize: SAMPLE_PDF.length + 1 }]);
});

for (const title of ['Flu jabs', 'Flu jabs from Monday']) {
  test(`publishing again after a lost response leaves one item: ${title}`, async ({ phone }) => {
    const practice = await openConsoleScreen(phone, /^News/);
    await phone.pressButton('Write news');
    await fillFields(phone, { Headline: 'Flu jabs', Text: 'Bring your card.' });
    await dropNextResponse(phone, '/news');
    await phone.pressButton(/^Publish/);
    await phone.getText('No connection').waitFor();

    await submitForm(phone, { Headline: title }, /^Publish/);

    expect(await listNews(practice)).toMatchObject([{ title }]);
  });
}
