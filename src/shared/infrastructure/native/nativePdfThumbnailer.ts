import PdfThumbnail from 'react-native-pdf-thumbnail';

import type { PdfThumbnailer } from '../../application/ports/PdfThumbnailer';

const FIRST_PAGE_INDEX = 0;

/** The library's patch in patches/ bounds the image size and rejects encrypted files. */
export const nativePdfThumbnailer: PdfThumbnailer = {
  renderFirstPage: async pdfUri => (await PdfThumbnail.generate(pdfUri, FIRST_PAGE_INDEX)).uri,
};
