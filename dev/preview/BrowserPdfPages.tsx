import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Document, Page, pdfjs } from 'react-pdf';
import type { PdfViewerProps } from '../../src/services/device/views';

pdfjs.GlobalWorkerOptions.workerSrc = new URL(
  'pdfjs-dist/build/pdf.worker.min.mjs',
  import.meta.url,
).toString();

export default function BrowserPdfPages({ file, label, onError }: PdfViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [pageCount, setPageCount] = useState(0);
  return (
    <ScrollView role="group" aria-label={label} tabIndex={0}>
      <Document
        file={file.uri}
        loading={null}
        onLoadSuccess={pdf => setPageCount(pdf.numPages)}
        onLoadError={onError}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <Page
            key={index}
            pageIndex={index}
            width={width}
            renderTextLayer={false}
            renderAnnotationLayer={false}
          />
        ))}
      </Document>
    </ScrollView>
  );
}
