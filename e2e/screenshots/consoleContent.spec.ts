import { createAccount, createStaffedPractice } from '../support/accounts';
import {
  captureAfterPress,
  captureConfirmation,
  captureGermanMessage,
} from '../support/captureStates';
import { openConsole } from '../support/console';
import { test } from '../support/fixtures';
import { publishNews, uploadForm } from '../support/reception';

test('news, forms and feedback', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await publishNews(practice, 'Dr. Sand joins our team');
  await publishNews(practice, 'Flu vaccine in stock');
  await uploadForm(practice, 'Medical history', 'For new patients, before the first visit.');
  await uploadForm(practice, 'Consent to share results');
  for (const [stars, text] of [
    [5, 'Friendly, and the prescription was ready the same day.'],
    [5, ''],
    [3, 'I waited almost an hour.'],
  ]) {
    await (
      await createAccount()
    ).callApi('POST', '/feedback', { practiceId: practice.id, stars, text });
  }
  await openConsole(phone, practice.staff);
  await captureAfterPress(phone, /^Feedback/, '3 ratings', 'console-feedback');
  await phone.goBack();
  await captureAfterPress(phone, /^News/, 'Flu vaccine', 'console-news');
  await captureAfterPress(phone, 'Flu vaccine', 'Headline', 'console-news-edit');
  await captureConfirmation(
    phone,
    'Neuigkeit löschen',
    'Neuigkeit löschen?',
    'console-news-delete',
  );
  await phone.goBack();
  await phone.pressButton('Write news');
  await captureGermanMessage(phone, 'Veröffentlichen', 'Bitte füllen Sie', 'console-news-invalid');
  await phone.goBack();
  await phone.goBack();
  await captureAfterPress(phone, /^Forms/, 'Medical history', 'console-forms');
  await captureAfterPress(phone, 'Medical history', 'Current file', 'console-form-edit');
  await captureConfirmation(phone, 'Formular löschen', 'Formular löschen?', 'console-form-delete');
  await phone.goBack();

  await phone.pressButton('Add form');
  await captureGermanMessage(
    phone,
    'Hochladen',
    'Wählen Sie eine PDF-Datei',
    'console-form-invalid',
  );
  await phone.pickFile('Choose PDF', 'Travel_vaccination.pdf', 'Not a PDF');
  await phone.getText('Travel_vaccination.pdf').waitFor();
  await captureAfterPress(phone, /^Upload$/, 'This file is not a PDF', 'console-form-refused');
  await phone.page.route(/\/forms$/, () => undefined);
  await captureAfterPress(phone, /^Upload$/, 'Uploading', 'console-form-uploading');
});
