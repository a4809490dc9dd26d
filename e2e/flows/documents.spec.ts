import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { createStaffedPractice } from '../support/accounts';
import { openSampleDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { launchAtPractice, uploadForm } from '../support/reception';

async function shareDocument(phone: Phone) {
  await phone.pressButton(/^Share$/);
  return phone.readSharedFile();
}

test('the summary is shared in German with the chosen note only', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Doctor’s summary');
  await phone.selectOption('6 months');
  await phone.page.getByRole('checkbox', { name: 'Bronchitis' }).click();
  await phone.pressButton('Preview PDF');
  await phone.selectOption('Deutsch');
  await expect(phone.page.frameLocator('iframe').getByText('Aktuelle Medikation')).toBeVisible();

  const html = await shareDocument(phone);

  expect(html.match(/Aktuelle Medikation|Bronchitis|kidney values/g)).toEqual([
    'Aktuelle Medikation',
    'Bronchitis',
  ]);
});

test('the emergency card of a long medication list prints on one page', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({
    medications: Array.from({ length: 30 }, (_, index) => ({
      profileId: PROFILE_IDS.anna,
      name: `Hydrochlorothiazide ${index}`,
      schedule: 'Half a tablet after breakfast and dinner',
      startDate: '2026-01-01',
    })),
  });
  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');
  await phone.pressButton('Share as PDF');

  const printPage = await phone.page.context().newPage();
  await printPage.setContent(await shareDocument(phone));
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('an appointment is shared as a calendar file', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Appointments');
  await phone.pressButton('Blood pressure check');

  await phone.pressButton('Share as calendar file');

  expect(await phone.readSharedFile()).toContain('DTSTART:20270114T083000Z');
});

test("a practice's form is shared as a PDF", async ({ phone }) => {
  const practice = await createStaffedPractice();
  await uploadForm(practice, 'Medical history', 'For your first visit');
  await launchAtPractice(phone, practice);

  await phone.pressButton('Forms');
  await phone.pressButton('Medical history');

  expect(await shareDocument(phone)).toMatch(/^%PDF/);
});
