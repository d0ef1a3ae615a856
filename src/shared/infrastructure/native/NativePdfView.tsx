import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../../application/ports/PlatformViews';
import { Spinner, usePalette } from '../../ui';

/** An A1 sheet is 841 mm wide, about 13 times the width of a phone. */
const MAX_SCALE = 16;

export function NativePdfView({
  uri,
  pageNumber,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const palette = usePalette();
  const pdfRef = useRef<ComponentRef<typeof Pdf>>(null);
  const shownPageNumber = useRef(pageNumber);
  // Android reloads the file when any prop changes, so later pages are set by a command.
  const [initialPage, setInitialPage] = useState({ uri, pageNumber });
  if (initialPage.uri !== uri) setInitialPage({ uri, pageNumber });

  useEffect(() => {
    if (pageNumber === shownPageNumber.current) return;
    shownPageNumber.current = pageNumber;
    pdfRef.current?.setPage(pageNumber);
  }, [pageNumber]);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPage.pageNumber}
      horizontal
      enablePaging
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      style={{ flex: 1, backgroundColor: palette.muted }}
      renderActivityIndicator={() => <Spinner />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={changedPageNumber => {
        shownPageNumber.current = changedPageNumber;
        onPageChange(changedPageNumber);
      }}
      onError={error =>
        onError(String(error).includes('Password required') ? 'passwordProtected' : 'unreadable')
      }
    />
  );
}
