import type * as Pdfjs from 'pdfjs-dist';

import type { PdfThumbnailer } from '../../src/shared/application/ports/PdfThumbnailer';

/** Where copyPdfjsAssets.js puts the library. It stays out of the bundle and loads on first use. */
const PDFJS_URL = `${location.origin}/pdfjs`;
const FIRST_PAGE_WIDTH = 720;

let sharedWorker: Pdfjs.PDFWorker | undefined;

/** The caller destroys the document. */
export async function openPdf(uri: string): Promise<Pdfjs.PDFDocumentProxy> {
  const moduleUrl = `${PDFJS_URL}/legacy/build/pdf.min.mjs`;
  const pdfjs = (await import(/* @metro-ignore */ moduleUrl)) as typeof Pdfjs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
  const verbosity = pdfjs.VerbosityLevel.ERRORS;
  sharedWorker ??= pdfjs.PDFWorker.create({ verbosity });
  return pdfjs.getDocument({
    data: await (await fetch(uri)).arrayBuffer(),
    worker: sharedWorker,
    verbosity,
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  }).promise;
}

/** Renders the page at `pageWidth` pixels, or only the part of it within `region`. */
export async function renderPdfPage(
  page: Pdfjs.PDFPageProxy,
  pageWidth: number,
  region?: DOMRect,
): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({
    scale: pageWidth / page.getViewport({ scale: 1 }).width,
    offsetX: -(region?.x ?? 0),
    offsetY: -(region?.y ?? 0),
  });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round((region ?? viewport).width);
  canvas.height = Math.round((region ?? viewport).height);
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export const browserPdfThumbnailer: PdfThumbnailer = {
  renderFirstPage: async pdfUri => {
    const pdf = await openPdf(pdfUri);
    try {
      const canvas = await renderPdfPage(await pdf.getPage(1), FIRST_PAGE_WIDTH);
      return canvas.toDataURL('image/jpeg');
    } finally {
      await pdf.destroy();
    }
  },
};
