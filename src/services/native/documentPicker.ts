import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { Files } from '../device/Files';
import type { Sharing } from '../device/Sharing';
import { convertPathToUri, convertUriToPath, createTemporaryPath } from './temporaryFiles';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv', pdf: 'application/pdf' };

/** No import accepts a larger file. */
const MAX_COPY_SIZE_BYTES = 100 * 1024 * 1024;

async function ignoreCancellation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToTemporaryPath(uri: string, name: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = await createTemporaryPath(name);
  await moveFile(convertUriToPath(copy.localUri), path);
  return path;
}

export const pickFile: Files['pickFile'] = async format => {
  // Apps and cloud drives give CSV and JSON files many types, and a filter would disable them.
  const type = format === 'pdf' ? types.pdf : types.allFiles;
  const documents = await ignoreCancellation(pick({ type }));
  if (documents === null) {
    return null;
  }
  const [{ uri, name, size }] = documents;
  const file = { name: name ?? `file.${format}`, mimeType: MIME_TYPES[format] };
  // The caller refuses both kinds of file. Copying fails for the first and is slow for the second.
  if (size === 0 || (size !== null && size > MAX_COPY_SIZE_BYTES)) {
    return { ...file, uri, sizeBytes: size };
  }
  // The picked URI expires, for example while the user completes an upload form.
  const path = await copyToTemporaryPath(uri, file.name);
  return { ...file, uri: convertPathToUri(path), sizeBytes: (await stat(path)).size };
};

export const saveFile: Sharing['saveFile'] = async ({ uri, name, mimeType }) => {
  const documents = await ignoreCancellation(
    saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
  );
  if (documents === null) {
    return 'cancelled';
  }
  const [{ error }] = documents;
  if (error) {
    throw new Error(`Saving the file failed: ${error}`);
  }
  return 'completed';
};
