import { moveFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import type { Files } from '../device/Files';
import { pickFile } from './documentPicker';
import {
  clearTemporaryFiles,
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
} from './temporaryFiles';

const PDF_MIME_TYPE = 'application/pdf';
const CONNECT_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
  // Only iOS reads this. Android takes the margins from the document's @page rule.
  padding: 36,
};

export const files: Files = {
  pickFile,
  clearTemporaryFiles,
  readText: file => readFile(convertUriToPath(file.uri), 'utf8'),

  async writeText(name, mimeType, text) {
    const path = await createTemporaryPath(name);
    await writeFile(path, text, 'utf8');
    return { uri: convertPathToUri(path), name, mimeType };
  },

  async createPdf(name, html) {
    const path = await createTemporaryPath(name);
    // `fileName` is omitted because Android logs it, and `directory` means external storage.
    const { filePath } = await generatePDF({ html, ...A4_PAGE_OPTIONS });
    await moveFile(filePath, path);
    return { uri: convertPathToUri(path), name, mimeType: PDF_MIME_TYPE };
  },

  async downloadPdf(name, url, headers) {
    const path = await createTemporaryPath(name);
    const download = ReactNativeBlobUtil.config({ path, timeout: CONNECT_TIMEOUT_MS }).fetch(
      'GET',
      url,
      headers,
    );
    // On Android the library sets no read timeout for a download to a file.
    const timer = setTimeout(() => download.cancel(), DOWNLOAD_TIMEOUT_MS);
    const response = await download.finally(() => clearTimeout(timer));
    const { status } = response.info();
    if (status !== 200) {
      throw new Error(`Download status must be 200, got ${status}`);
    }
    return { uri: convertPathToUri(path), name, mimeType: PDF_MIME_TYPE };
  },

  // React Native's FormData streams a file from this descriptor. The generated client types the
  // part as Blob.
  getUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
