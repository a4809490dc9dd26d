import { i18n } from '../../../locales/i18n';
import { describeBackupError } from './BackupError';
import { parseBackup } from './backupFile';
import fixture from './fixtures/backup-v1.json';

const compactText = JSON.stringify(fixture);
const sortedText = JSON.stringify(Object.fromEntries(Object.entries(fixture).sort()));

function editFixture(edit) {
  const document = JSON.parse(compactText);
  edit(document);
  return JSON.stringify(document);
}

function getProblem(text) {
  return parseBackup(text).catch(error => error.problem);
}

test('reads a version 1 backup', async () => {
  const { exportedAt, settings, records } = fixture;

  expect(await parseBackup(compactText)).toMatchObject({ exportedAt, settings, records });
});

test('reads a backup that an editor saved with a byte order mark and CRLF', async () => {
  const text = `\uFEFF${JSON.stringify(fixture, null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(await parseBackup(text)).toEqual(await parseBackup(compactText));
});

test('reports a backup that is cut at any position as truncated', async () => {
  const prefixes = Array.from(compactText, (_, length) => compactText.slice(0, length));

  const problems = await Promise.all(prefixes.map(getProblem));

  expect(new Set(problems.map(problem => problem.reason))).toEqual(new Set(['truncated']));
});

test.each([
  ['foreign', 'CSV', 'date;weight\n2027-01-01;70'],
  ['foreign', "another app's JSON", '{"version":1,"medicines":[]}'],
  ['foreign', 'null', 'null'],
  ['newer', 'version 2', editFixture(document => (document.formatVersion = 2))],
  ['damaged', 'a syntax error', compactText.replace('"profiles":', '"profiles"')],
  ['damaged', 'a missing quote', compactText.replace('"profiles"', '"profiles')],
  ['damaged', 'a trailing comma', compactText.replace(/\}$/, ',}')],
  ['damaged', 'a syntax error after sorting the keys', sortedText.replace('"notes":', '"notes"')],
  ['damaged', 'a missing collection', editFixture(document => delete document.records.notes)],
  ['damaged', 'no profile', editFixture(document => (document.records.profiles = []))],
])('gives the reason %s for %s', async (reason, _description, text) => {
  expect(await getProblem(text)).toEqual({ reason });
});

test.each([
  ['id', { id: 'reading-1' }],
  ['profileId', { profileId: 'unknown' }],
  ['takenAt', { takenAt: 'yesterday' }],
])('reports a record with an invalid %s', async (field, fields) => {
  const text = editFixture(document => Object.assign(document.records.readings[2], fields));

  expect((await getProblem(text)).record).toMatchObject({ position: 3, field });
});

test('names the invalid record in the message', async () => {
  const text = editFixture(document => (document.records.medications[0].startDate = '1.2.2026'));

  const error = await parseBackup(text).catch(rejection => rejection);

  expect(describeBackupError(error, i18n.getFixedT('en'))).toContain(
    'Medications, entry 1 (Levothyroxin), field “startDate”',
  );
});
