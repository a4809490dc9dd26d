import type { NewsPage, PracticeDetail } from '../../src/services/api/generated/api.schemas';
import { createStaffedPractice } from '../support/accounts';
import { captureAfterPress } from '../support/captureStates';
import { openConsole } from '../support/console';
import { test } from '../support/fixtures';
import {
  createAbsence,
  listForms,
  publishNews,
  SAMPLE_PDF,
  uploadForm,
} from '../support/reception';

const CONFLICT_TITLE = 'A colleague saved first';

test('news', async ({ phone }) => {
  const practice = await createStaffedPractice();
  const path = `/practices/${practice.id}/news`;
  await publishNews(practice, 'Flu vaccine in stock');
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^News/);
  await phone.pressButton('Flu vaccine');
  await phone.getField('Headline').fill('Flu vaccine from Monday');
  const [item] = (await practice.staff.callApi<NewsPage>('GET', path)).items;
  await practice.staff.callApi('PUT', `${path}/${item?.id}`, { ...item, body: 'Bring your card.' });
  await captureAfterPress(phone, /^Save$/, CONFLICT_TITLE, 'console-news-conflict');
});

test('absence', async ({ phone }) => {
  const practice = await createStaffedPractice();
  const path = `/practices/${practice.id}`;
  await createAbsence(practice, '2027-02-15', '2027-02-17');
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Absences/);
  await phone.pressButton('15 Feb');
  await phone.getField('Last day').fill('19.02.2027');
  const [absence] = (await practice.staff.callApi<PracticeDetail>('GET', path)).absences;
  const edit = { ...absence, reason: 'illness', to: '2027-02-18' };
  await practice.staff.callApi('PUT', `${path}/absences/${absence?.id}`, edit);
  await captureAfterPress(phone, /^Save$/, CONFLICT_TITLE, 'console-absence-conflict');
});

test('form', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await uploadForm(practice, 'Medical history');
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Forms/);
  await phone.pressButton('Medical history');
  await phone.pickFile('Replace PDF', 'History.pdf', SAMPLE_PDF);
  await phone.getText('History.pdf').waitFor();
  const [form] = await listForms(practice);
  const edit = new FormData();
  edit.set('title', 'Medical history 2027');
  edit.set('file', new Blob([SAMPLE_PDF, '\n']), 'form.pdf');
  await practice.staff.callApi('PUT', `/practices/${practice.id}/forms/${form?.id}`, edit);
  await captureAfterPress(phone, /^Save$/, CONFLICT_TITLE, 'console-form-conflict');
});
