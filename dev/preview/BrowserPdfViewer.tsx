import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PdfViewerProps } from '../../src/services/device/views';

const A4_WIDTH_PX = 794;
const PAGE_MARGIN = '36pt';

export function BrowserPdfViewer({ file, label }: PdfViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  // A generated document is HTML here, so it is laid out at the width of a page.
  const pageStyle = file.mimeType.startsWith('text/html') && {
    zoom: width / A4_WIDTH_PX,
    padding: PAGE_MARGIN,
  };
  return (
    <iframe
      title={label}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0, background: 'white', ...pageStyle }}
    />
  );
}
