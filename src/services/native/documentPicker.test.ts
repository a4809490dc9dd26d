import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { contentByPath } from '../../../dev/testing/memoryFileSystem';
import { pickFile, saveFile } from './documentPicker';
import { convertUriToPath } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/memoryFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { pdf: 'application/pdf', allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const cancellation = { code: 'OPERATION_CANCELED' };
const backupFile = { uri: 'file:///tmp/b.json', name: 'b.json', mimeType: 'application/json' };

test('picking returns a private copy with its size', async () => {
  contentByPath.set('/cache/1/picked', 'a;b');
  pick.mockResolvedValue([{ uri: 'content://1', name: 'values.csv', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/picked' }]);

  const file = await pickFile('csv');

  expect(file).toMatchObject({ name: 'values.csv', mimeType: 'text/csv', sizeBytes: 3 });
  expect(contentByPath.get(convertUriToPath(file.uri))).toBe('a;b');
});

test.each([0, 2e9])('picking a file of %i bytes returns its size without a copy', async size => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'backup.json', size }]);

  expect(await pickFile('json')).toMatchObject({ uri: 'content://1', sizeBytes: size });
});

test('picking returns null if the user cancels', async () => {
  pick.mockRejectedValue(cancellation);

  expect(await pickFile('pdf')).toBeNull();
});

test('picking rejects if the copy fails', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'form.pdf', size: 10 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickFile('pdf')).rejects.toThrow('No space left');
});

test('saving completes once the file is written', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await saveFile(backupFile)).toBe('completed');
});

test('saving reports a cancellation', async () => {
  saveDocuments.mockRejectedValue(cancellation);

  expect(await saveFile(backupFile)).toBe('cancelled');
});

test('saving rejects if the library resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(saveFile(backupFile)).rejects.toThrow('No data was copied');
});
