import type { PdfThumbnailer } from '../../src/shared/application/ports/PdfThumbnailer';
export const browserPdfThumbnailer: PdfThumbnailer = {
  renderFirstPage: () => Promise.reject(new Error('not written yet')),
};
