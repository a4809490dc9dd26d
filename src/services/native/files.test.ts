import { generatePDF } from 'react-native-html-to-pdf';
import { contentByPath } from '../../../dev/testing/memoryFileSystem';
import { files } from './files';

const mockFetch = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/memoryFileSystem'));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({ config: () => ({ fetch: mockFetch }) }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

beforeEach(() => contentByPath.clear());
afterEach(() => jest.useRealTimers());

test('reads back a file whose name needs percent-encoding', async () => {
  const file = await files.writeText('Größe 100% #1.csv', 'text/csv', 'a;b');

  expect(await files.readText(file)).toBe('a;b');
});

test('keeps a name with slashes inside the temporary directory', async () => {
  const file = await files.writeText('../../a.csv', 'text/csv', '');

  expect(file.uri).toMatch(/^file:\/\/\/tmp\/sprechzeit\/[\w-]+\/\.\._\.\._a\.csv$/);
});

test('keeps two files of the same name apart', async () => {
  const firstFile = await files.writeText('a.csv', 'text/csv', 'first');
  await files.writeText('a.csv', 'text/csv', 'second');

  expect(await files.readText(firstFile)).toBe('first');
});

test('clears written and rendered files', async () => {
  contentByPath.set('/tmp/PDF_1.pdf', '%PDF');
  generatePDF.mockResolvedValue({ filePath: '/tmp/PDF_1.pdf' });
  await files.createPdf('summary.pdf', '<p>Summary</p>');
  await files.writeText('backup.json', 'application/json', '{}');

  await files.clearTemporaryFiles();

  expect([...contentByPath.keys()]).toEqual([]);
});

test('clearing succeeds before the first file is written', async () => {
  await expect(files.clearTemporaryFiles()).resolves.toBeUndefined();
});

test('rejects a download whose status is not 200', async () => {
  mockFetch.mockResolvedValue({ info: () => ({ status: 404 }) });

  await expect(files.downloadPdf('a.pdf', 'https://example.org/a')).rejects.toThrow('got 404');
});

test('cancels a download that stalls', async () => {
  jest.useFakeTimers();
  let cancel;
  const download = new Promise((_, reject) => (cancel = () => reject(new Error('canceled'))));
  mockFetch.mockReturnValue(Object.assign(download, { cancel }));

  const result = files.downloadPdf('a.pdf', 'https://example.org/a').catch(error => error.message);
  await jest.runAllTimersAsync();

  expect(await result).toBe('canceled');
});
