import { lazy, Suspense, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PdfViewerProps } from '../../src/services/device/views';

const A4_WIDTH_PX = 794;
const PAGE_MARGIN = '36pt';

// PDF.js is large, so only a page that shows a PDF loads it.
const BrowserPdfPages = lazy(() => import('./BrowserPdfPages'));

export function BrowserPdfViewer(props: PdfViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  if (!props.file.mimeType.startsWith('text/html')) {
    return (
      <Suspense>
        <BrowserPdfPages {...props} />
      </Suspense>
    );
  }
  // A generated document is HTML here, so it is laid out at the width of a page.
  const pageStyle = { zoom: width / A4_WIDTH_PX, padding: PAGE_MARGIN };
  return (
    <iframe
      title={props.label}
      src={props.file.uri}
      style={{ flex: 1, border: 0, background: 'white', ...pageStyle }}
    />
  );
}
