import { openDiary, openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { createPulseLines, openVitalsTransfer, pickCsv } from '../support/vitals';

const LINES = ['Datum;Zeit;Sys;Dia', '08.01.2027;07:30;133;81', '09.01.2027;07:30;312;81'];

test.describe('import', () => {
  test.beforeEach(async ({ phone }) => {
    await openDiary(phone);
    await openVitalsTransfer(phone);
  });

  test('names the rejected line and saves the rest', async ({ phone }) => {
    await pickCsv(phone, LINES);
    await expect(phone.getText('312/81 is out of range. Systolic must be')).toBeVisible();

    await phone.pressButton('Import 1 reading');

    await expect(phone.getButton(/133\/81.*8 Jan, 07:30/)).toBeVisible();
  });

  test('can be undone', async ({ phone }) => {
    await pickCsv(phone, LINES);
    await phone.pressButton('Import 1 reading');

    await phone.pressButton('Undo');

    await expect(phone.getText('No readings yet')).toBeVisible();
  });

  test('asks for an ambiguous date order', async ({ phone }) => {
    await pickCsv(phone, ['Date,Weight', '03/04/2026,70']);

    await phone.pressButton('4 Mar 2026');

    await expect(phone.getText(/^4\sMar 2026\s+Latest: 70\skg/)).toBeVisible();
  });

  test('says that readings without a time are saved at midnight', async ({ phone }) => {
    await pickCsv(phone, ['Date,Weight', '2026-04-03,70']);

    await expect(phone.getText('Readings without a time are saved at 00:00.')).toBeVisible();
  });

  test('explains a file without readings', async ({ phone }) => {
    await pickCsv(phone, ['Date,Weight']);

    await expect(phone.getText('column headers but no readings')).toBeVisible();
  });

  test('shows progress for 50,000 rows', async ({ phone }) => {
    test.slow();
    const progressBar = phone.page.getByRole('progressbar', { name: 'Reading the file' });

    await pickCsv(phone, createPulseLines(50_000));
    await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
    await phone.getButton('Import 50,000 readings').click({ timeout: 90_000 });

    await expect(phone.getText('50,000 readings imported')).toBeVisible({ timeout: 90_000 });
  });
});

test('an export holds nothing new when it is imported again', async ({ phone }) => {
  await openSampleDiary(phone);
  await openVitalsTransfer(phone);
  await phone.pressButton(/^Share$/);

  await pickCsv(phone, [await phone.readSharedFile()]);

  await expect(phone.getText('No new readings')).toBeVisible();
  await expect(phone.getText('cannot be imported')).toBeHidden();
});
