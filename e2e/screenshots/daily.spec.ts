import { createStaffedPractice } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { captureGermanMessage, captureWhenVisible } from '../support/captureStates';
import { openDiary, openSampleDiary, openSection } from '../support/diary';
import { START_TIME } from '../support/environment';
import { test } from '../support/fixtures';
import { createLowStockMedication } from '../support/medications';
import { createPulseLines, openVitalsTransfer, pickCsv } from '../support/vitals';

test('doses and reminders', async ({ phone }) => {
  await openSampleDiary(phone, { notificationPermission: 'blocked' });
  await phone.setTime('2027-01-11T19:05:00+01:00');
  await phone.getText('Reminders cannot reach you').waitFor();
  await captureScreen(phone, 'daily-doses-due-notifications-off');

  await phone.pressButton(/^Ramipril/);
  await captureScreen(phone, 'daily-dose-sheet');
  await phone.pressButton('Stock and history');
  await captureScreen(phone, 'daily-medication');
  await phone.pressButton('New pack');
  await captureScreen(phone, 'daily-new-pack');
  await phone.pressButton(/^Close$/);
  await phone.pressButton('Count stock');
  await phone.getField('Units left').fill('many');
  await captureGermanMessage(phone, /^Speichern$/, 'Geben Sie eine Zahl', 'daily-stock-error');
  await phone.pressButton(/^Close$/);
  await phone.goBack();

  await openSection(phone, 'Medications');
  await phone.pressButton(/^Salbutamol/);
  await captureScreen(phone, 'daily-medication-as-needed');
});

test('refills with an absent prescriber', async ({ phone }) => {
  const practice = await createStaffedPractice({ name: 'Hausarztpraxis am Hafentor' });
  const absence = { from: '2027-01-14', to: '2027-01-22', reason: 'holiday' };
  await practice.staff.callApi('POST', `/practices/${practice.id}/absences`, absence);
  await openSampleDiary(phone, { practiceNames: [practice.name] });
  await phone.selectOption('Oma Inge');
  await captureScreen(phone, 'daily-doses-grouped-refill');

  await phone.setTime('2027-01-15T10:00:00+01:00');
  await phone.updateDevice({ isConnected: false });
  await phone.getText('See who covers').waitFor();
  await captureScreen(phone, 'daily-refill-absent-offline');
});

test('refills without an online request', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({
    providers: [{ id: 'gp', name: 'Dr. Roth', kind: 'doctor', phone: '0221 555012', sortOrder: 1 }],
    medications: [
      createLowStockMedication({ providerId: 'gp' }),
      createLowStockMedication({ name: 'Budesonide', refillRequestedAt: START_TIME }),
      createLowStockMedication({ name: 'Montelukast', unitsPerDose: 2 }),
    ],
  });
  await phone.setTime('2027-01-13T07:30:00+01:00');
  await captureScreen(phone, 'daily-refill-actions');

  await phone.pressButton(/^Amlodipine/);
  await phone.pressButton('Stock and history');
  await captureScreen(phone, 'daily-medication-low-stock');
});

test('documents', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Doctor’s summary');
  await captureScreen(phone, 'daily-summary-options');
  await phone.pressButton('Preview PDF');
  await phone.selectOption('English');
  await phone.getButton(/^Share$/).waitFor();
  await captureScreen(phone, 'daily-summary-preview');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Emergency');
  await phone.pressButton('Emergency card');
  await phone.pressButton('Share as PDF');
  await phone.selectOption('Deutsch');
  await phone.getButton(/^Share$/).waitFor();
  await captureScreen(phone, 'daily-emergency-card-preview');

  // The preview hands a file of this type to PDF.js, which cannot read the generated HTML.
  await phone.page.evaluate(() => {
    Object.defineProperty(Blob.prototype, 'type', { value: 'application/pdf' });
  });
  await phone.selectOption('English');
  await captureWhenVisible(phone, 'The preview could not', 'daily-document-display-failed');

  await phone.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated full disk');
    };
  });
  await phone.selectOption('Deutsch');
  await phone.getText('The PDF could not be created').waitFor();
  await captureScreen(phone, 'daily-document-error');
});

test('import and export', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Doctor’s summary');
  await captureScreen(phone, 'daily-summary-empty');
  await phone.goBack();
  await openVitalsTransfer(phone);
  await captureScreen(phone, 'daily-transfer-empty');

  await pickCsv(phone, ['Name,Town', 'Anna,Köln']);
  await phone.getText('No table of readings').waitFor();
  await captureScreen(phone, 'daily-import-error');
  const lines = [
    'Date,Sys,Dia,Pulse,Weight (kg),BMI',
    '03/04/2026 07:30,131,84,66,70.5,23',
    '04/04/2026 07:40,312,84,68,,',
    '05/04/2026 07:35,127,80,high,70.2,23',
    '05/04/2026 07:35,127,80,,,',
  ];
  await pickCsv(phone, lines);
  await phone.getText('Which date is').waitFor();
  await captureScreen(phone, 'daily-import-date-order');
  await phone.pressButton('3 Apr 2026');
  await phone.getText('6 new readings').waitFor();
  await captureScreen(phone, 'daily-import-preview');

  await captureGermanMessage(
    phone,
    '6 Messwerte importieren',
    '6 Messwerte importiert',
    'daily-import-done',
  );
  await phone.pressButton('Import and export');
  await captureScreen(phone, 'daily-transfer');
  await pickCsv(phone, ['Date,Pulse', '2026-04-03 07:30,66']);
  await phone.getText('No new readings').waitFor();
  await captureScreen(phone, 'daily-import-nothing-new');
});

test('import progress', async ({ phone }) => {
  await openDiary(phone);
  await openVitalsTransfer(phone);
  // Holds the import at its tenth pause, which is a timeout of 0 ms.
  await phone.page.evaluate(() => {
    const { setTimeout: schedule } = window;
    let pauseCount = 0;
    const scheduleUnlessHeld = (callback: () => void, delayMs?: number) => {
      const isHeld =
        delayMs === 0 && document.querySelector('[aria-valuenow]') && ++pauseCount === 10;
      return isHeld ? 0 : schedule(callback, delayMs);
    };
    Object.assign(window, { setTimeout: scheduleUnlessHeld });
  });
  await pickCsv(phone, createPulseLines(10_000));
  await phone.getText('Reading the file').waitFor();
  await captureScreen(phone, 'daily-import-progress');
});
