import { createStaffedPractice, type StaffedPractice } from '../support/accounts';
import { openConsole, openConsoleAndDetail } from '../support/console';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import type { Phone } from '../support/Phone';
import { listForms, SAMPLE_PDF, uploadForm } from '../support/reception';

async function openSavedForm(phone: Phone) {
  const practice = await createStaffedPractice();
  await uploadForm(practice, 'Consent');
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Forms/);
  await phone.pressButton('Consent');
  return practice;
}

async function openFormLists(staffPhone: Phone, patientPhone: Phone, practice: StaffedPractice) {
  await openConsoleAndDetail(staffPhone, patientPhone, practice);
  await patientPhone.pressButton(/^Forms$/);
  await staffPhone.pressButton(/^Forms/);
}

test("an uploaded form appears in the patient's open list", async ({ phone, secondPhone }) => {
  await openFormLists(phone, secondPhone, await createStaffedPractice());

  await phone.pressButton('Add form');
  await phone.pickFile('Choose PDF', 'Medical_history.pdf', SAMPLE_PDF);
  await submitForm(phone, {}, /^Upload$/);

  await expect(secondPhone.getText('Medical history')).toBeVisible();
});

test("a deleted form leaves the patient's open list", async ({ phone, secondPhone }) => {
  const practice = await createStaffedPractice();
  await uploadForm(practice, 'Medical history');
  await openFormLists(phone, secondPhone, practice);
  await secondPhone.getText('Medical history').waitFor();

  await phone.pressButton('Medical history');
  await phone.pressButton('Delete form');
  await phone.pressButton(/^Delete$/);

  await expect(secondPhone.getText('Medical history')).toBeHidden();
});

test("a form's title and file are replaced together", async ({ phone }) => {
  const practice = await openSavedForm(phone);
  const longerPdf = Buffer.concat([SAMPLE_PDF, Buffer.from('\n\n')]);

  await phone.getField('Title').fill('Consent 2027');
  await phone.pickFile('Replace PDF', 'consent.pdf', longerPdf);
  await submitForm(phone);

  expect(await listForms(practice)).toMatchObject([
    { title: 'Consent 2027', fileSize: longerPdf.length },
  ]);
});

for (const [content, message] of [
  [Buffer.from('A letter saved as text'), 'This file is not a PDF.'],
  [Buffer.concat([SAMPLE_PDF], 10 * 1024 * 1024 + 1), 'This file is larger than 10 MB.'],
] as const) {
  test(`a refused file keeps the input and saves nothing: ${message}`, async ({ phone }) => {
    const practice = await openSavedForm(phone);

    await phone.getField('Title').fill('Consent 2027');
    await phone.pickFile('Replace PDF', 'letter.pdf', content);
    await phone.getText('letter.pdf').waitFor();
    await phone.pressButton(/^Save$/);

    await expect(phone.getText(message)).toBeVisible();
    await expect(phone.getField('Title')).toHaveValue('Consent 2027');
    expect(await listForms(practice)).toMatchObject([
      { title: 'Consent', fileSize: SAMPLE_PDF.length },
    ]);
  });
}
