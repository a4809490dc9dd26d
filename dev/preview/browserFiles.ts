import type { Files, LocalFile, PickedFile } from '../../src/services/device/Files';

const temporaryUris = new Set<string>();

function createLocalFile(name: string, blob: Blob): LocalFile {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return { uri, name, mimeType: blob.type };
}

async function readBlob(uri: string, headers?: HeadersInit): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`Download failed with status ${response.status}`);
  }
  return response.blob();
}

function pickFile(format: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: `.${format}`,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { ...createLocalFile(file.name, file), sizeBytes: file.size } : null);
    };
    input.click();
  });
}

export const browserFiles: Files = {
  pickFile,
  readText: async file => (await readBlob(file.uri)).text(),
  writeText: async (name, type, text) => createLocalFile(name, new Blob([text], { type })),
  // A page cannot render a PDF, so the preview shows and shares the HTML itself.
  createPdf: async (name, html) =>
    createLocalFile(name, new Blob([html], { type: 'text/html;charset=utf-8' })),
  downloadPdf: async (name, url, headers) => createLocalFile(name, await readBlob(url, headers)),
  getUploadPart: async file =>
    new File([await readBlob(file.uri)], file.name, { type: file.mimeType }),
  clearTemporaryFiles: async () => {
    temporaryUris.forEach(uri => URL.revokeObjectURL(uri));
    temporaryUris.clear();
  },
};
