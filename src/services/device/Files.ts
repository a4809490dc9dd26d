export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

/** Files are created in a private temporary directory. */
export interface Files {
  /** Resolves to null if the user cancels. */
  pickFile(format: 'json' | 'csv' | 'pdf'): Promise<PickedFile | null>;
  /** Decodes the file as UTF-8. */
  readText(file: LocalFile): Promise<string>;
  writeText(name: string, mimeType: string, text: string): Promise<LocalFile>;
  /** Renders `html` on A4 pages. `name` includes the extension. */
  createPdf(name: string, html: string): Promise<LocalFile>;
  /** Rejects unless the response status is 200. */
  downloadPdf(name: string, url: string, headers?: Record<string, string>): Promise<LocalFile>;
  /** Returns the value that `FormData.append` takes for `file`. */
  getUploadPart(file: LocalFile): Promise<Blob>;
  clearTemporaryFiles(): Promise<void>;
}
