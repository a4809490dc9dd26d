import type { ReactElement } from 'react';
import type { PdfViewerProps } from '../../src/services/device/views';

export function BrowserPdfViewer({ file, label }: PdfViewerProps): ReactElement {
  return (
    <iframe
      title={label}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
