// Reads a PDF from stdin, draws its pages and writes RasterizedPage[] to stdout as JSON.
// It is a process of its own because Jest cannot load PDF.js, which is an ES module.
import { buffer } from 'node:stream/consumers';

import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const SCALE = 2;
const MAX_INK_BRIGHTNESS = 190;

function hasInk(context, left, top, width, height) {
  const box = [left, top, width, height].map(length => Math.ceil(length * SCALE));
  return context.getImageData(...box).data.some(value => value < MAX_INK_BRIGHTNESS);
}

async function rasterizePage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: SCALE });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;

  const [, , , pageHeight] = page.view;
  const items = (await page.getTextContent()).items.filter(item => item.str.trim() !== '');
  const blankItems = items.filter(
    ({ transform: [, , , , x, y], width, height }) =>
      !hasInk(context, x, pageHeight - y - 0.8 * height, width, height),
  );
  const { fnArray } = await page.getOperatorList();
  return {
    texts: items.map(item => item.str),
    blankTexts: blankItems.map(item => item.str),
    textRight: Math.max(...items.map(item => item.transform[4] + item.width)),
    imageCount: fnArray.filter(operator => operator === OPS.paintImageXObject).length,
  };
}

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 })
  .promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await rasterizePage(pdf, pageNumber));
}
process.stdout.write(JSON.stringify(pages));
