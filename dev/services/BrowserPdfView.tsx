import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PdfViewProps } from '../../src/shared/application/ports/PlatformViews';
import { openPdf } from './browserPdf';
import { ZoomablePdfPage } from './ZoomablePdfPage';

export function BrowserPdfView({ uri, pageNumber, onLoad, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [page, setPage] = useState<PDFPageProxy>();
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const opening = openPdf(uri);
    opening.then(
      openedPdf => {
        if (!isCurrent) return;
        setPdf(openedPdf);
        reportLoad(openedPdf.numPages);
      },
      (error: Error) => {
        if (isCurrent)
          reportError(error.name === 'PasswordException' ? 'passwordProtected' : 'unreadable');
      },
    );
    return () => {
      isCurrent = false;
      opening.then(openedPdf => openedPdf.destroy()).catch(() => undefined);
    };
  }, [uri]);

  useEffect(() => {
    let isCurrent = true;
    pdf?.getPage(pageNumber).then(
      loadedPage => isCurrent && setPage(loadedPage),
      () => isCurrent && reportError('unreadable'),
    );
    return () => {
      isCurrent = false;
    };
  }, [pageNumber, pdf]);

  useEffect(() => {
    if (!page || !containerRef.current) return undefined;
    const pageView = new ZoomablePdfPage(containerRef.current, page, () =>
      reportError('unreadable'),
    );
    return () => pageView.destroy();
  }, [page]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        overflow: 'hidden',
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
    />
  );
}
