import { captureScreen } from '../support/captureScreen';
import { openSampleDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';

test('unreadable diary', async ({ phone }) => {
  await phone.launchApp({ storageFault: 'read' });
  await expect(phone.getText('Your diary could not be opened')).toBeVisible();
  await captureScreen(phone, 'storage-unreadable');
});

test('readings that cannot be read', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.page.evaluate(async () => {
    const request = indexedDB.open('diary');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    transaction.objectStore('values').put('[{"id":', 'readings:0');
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });
  await phone.restartApp();
  await phone.openTab('Diary');
  await phone.getText('could not be read').waitFor();
  await captureScreen(phone, 'daily-doses-unreadable');
  await openSection(phone, 'Vitals');
  await phone.getText('could not be read').waitFor();
  await captureScreen(phone, 'vitals-unreadable');
});

test('readings and doses that are still loading', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    // An empty request never reports a result.
    IDBObjectStore.prototype.get = function (key) {
      return String(key).startsWith('readings:') ? ({} as IDBRequest) : get.call(this, key);
    };
  });
  await phone.restartApp();
  await phone.openTab('Diary');
  await captureScreen(phone, 'daily-doses-loading');
  await openSection(phone, 'Vitals');
  await captureScreen(phone, 'vitals-loading');
  await phone.goBack();
  await openSection(phone, 'Medications');
  await phone.pressButton(/^Ramipril/);
  await captureScreen(phone, 'daily-medication-loading');
  await phone.goBack();
  await phone.goBack();
  await openSection(phone, 'Doctor’s summary');
  await captureScreen(phone, 'daily-summary-loading');
  await phone.pressButton('Preview PDF');
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, 'daily-document-loading');
});
