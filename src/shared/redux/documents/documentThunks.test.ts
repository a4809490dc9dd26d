import { setUpDiary } from '../../../../dev/testing/diaryStore';
import {
  buildContact,
  buildMedication,
  buildNote,
  buildProfile,
  buildReading,
  buildVaccination,
  TEST_PROFILE_ID as profileId,
} from '../../../../dev/testing/recordFactories';
import { createDocument } from './documentThunks';

const SUMMARY = { kind: 'summary', profileId, monthCount: 3, excludedSections: [], noteIds: [] };
const EMERGENCY_CARD = { kind: 'emergencyCard', profileId };

async function renderDocument(request, records, language = 'en') {
  const { store, fileContents } = await setUpDiary(records);
  const file = await store.dispatch(createDocument(request, language));
  return fileContents.get(file.uri);
}

describe.each([SUMMARY, EMERGENCY_CARD])('$kind', request => {
  test('markup in any field stays text', async () => {
    const text = '"><img src=x>';
    const html = await renderDocument(
      { ...request, noteIds: ['note'] },
      {
        profiles: [buildProfile({ id: profileId, name: text, allergies: text, conditions: text })],
        contacts: [buildContact({ name: text, relation: text })],
        medications: [buildMedication({ name: text, schedule: text, providerName: text })],
        vaccinations: [buildVaccination({ vaccine: text, batch: text })],
        notes: [buildNote({ id: 'note', text, providerName: text })],
      },
    );

    expect(html).not.toContain('<img');
    expect(html).toContain('&#34;&#62;&#60;img src=x&#62;');
  });

  test('records of another profile are left out', async () => {
    const html = await renderDocument(request, {
      profiles: [buildProfile({ id: profileId }), buildProfile({ id: 'other' })],
      medications: [buildMedication({ profileId: 'other' })],
    });

    expect(html).not.toContain('Ramipril');
  });

  test('the language is independent of the app', async () => {
    expect(await renderDocument(request, {}, 'de')).toMatch(/Allergien.*Nicht erfasst/s);
  });

  test('an empty field reads "Not recorded"', async () => {
    const html = await renderDocument(request, {});

    expect(html).toMatch(/Allergies<\/h\d>\s*(<p>)?\s*<span class="muted">Not recorded/);
  });
});

test('only chosen notes are in the summary', async () => {
  const notes = [buildNote({ id: 'chosen', text: 'Chosen' }), buildNote({ text: 'Private' })];

  const html = await renderDocument({ ...SUMMARY, noteIds: ['chosen'] }, { notes });

  expect(html.match(/Chosen|Private/g)).toEqual(['Chosen']);
});

test('readings before the period are not in the statistics', async () => {
  const readings = [buildReading(), buildReading({ value1: 99, takenAt: '2026-10-10T08:00:00Z' })];

  const html = await renderDocument(SUMMARY, { readings });

  expect(html.match(/(?<=<b>)[\d.]+(?=<\/b>)/g)).toEqual(['70', '70', '70', '70']);
});

test('excluded sections are left out', async () => {
  const html = await renderDocument(
    { ...SUMMARY, excludedSections: ['weight', 'vaccinations'] },
    { readings: [buildReading()], vaccinations: [buildVaccination()] },
  );

  expect(html).not.toMatch(/Weight|Tetanus/);
});

test('a medication that ended in the period is listed apart from the current ones', async () => {
  const medications = [buildMedication({ endDate: '2026-12-01' })];

  const html = await renderDocument(SUMMARY, { medications });

  expect(html.match(/Ended, paused or planned|Ramipril/g)).toEqual([
    'Ended, paused or planned',
    'Ramipril',
  ]);
});

test('the emergency card lists current medications only', async () => {
  const medications = [{}, { active: false }, { endDate: '2027-01-10' }].map(buildMedication);

  const html = await renderDocument(EMERGENCY_CARD, { medications });

  expect(html.match(/Ramipril/g)).toHaveLength(1);
});
