import { t } from 'i18next';
import type { PDFImage } from 'pdf-lib/cjs';

import type { CaptionedPhoto, PhotoBlock, Span } from '../../domain/documentModel';
import { BLOCK_TITLE_HEIGHT, type PageFlow } from './PageFlow';
import { BLOCK_GAP, type Box, COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './pageStyle';
import { getTextHeight, layOutText, type TextLayout } from './textLayout';

const COLUMN_COUNT = 2;
const PADDING = 6;
const CELL_WIDTH = CONTENT_WIDTH / COLUMN_COUNT;
const IMAGE_WIDTH = CELL_WIDTH - 2 * PADDING;
const LANDSCAPE_HEIGHT = 160;
const PORTRAIT_HEIGHT = 230;

interface PhotoCell {
  /** Null when the photo is not available. */
  image: PDFImage | null;
  caption: TextLayout;
}

/** Returns an upright JPEG, or null when the photo is not available. */
export type PhotoLoader = (photo: CaptionedPhoto) => Promise<Uint8Array | null>;

function layOutCaption(
  { fonts }: PageFlow,
  { label, caption, addedAtText }: CaptionedPhoto,
): TextLayout {
  const spans: Span[] = [
    { text: label, font: 'strong' },
    { text: `  ${addedAtText}`, tone: 'muted' },
  ];
  if (caption) spans.push({ text: `\n${caption.replace(/\s+/g, ' ')}` });
  return layOutText(fonts, spans, IMAGE_WIDTH);
}

function drawPlaceholder({ canvas, fonts }: PageFlow, box: Box): void {
  const margin = 4 * PADDING;
  const text = layOutText(
    fonts,
    [{ text: t('documents.form.photoMissing'), tone: 'muted' }],
    box.width - 2 * margin,
  );
  canvas.drawBox(box, { fill: COLORS.labelFill });
  canvas.drawText(
    text,
    { left: box.left + margin, top: box.top + (box.height - getTextHeight(text)) / 2 },
    'center',
  );
}

async function createPhotoCell(
  flow: PageFlow,
  photo: CaptionedPhoto,
  loadPhoto: PhotoLoader,
): Promise<PhotoCell> {
  const bytes = await loadPhoto(photo);
  // embedJpg ignores the byteOffset of a view, so it gets a copy.
  const image = bytes && (await flow.pdf.embedJpg(new Uint8Array(bytes)));
  return { image, caption: layOutCaption(flow, photo) };
}

function getImageHeight(row: PhotoCell[]): number {
  const hasPortraitImage = row.some(({ image }) => image && image.height > image.width);
  return hasPortraitImage ? PORTRAIT_HEIGHT : LANDSCAPE_HEIGHT;
}

function getRowHeight(row: PhotoCell[]): number {
  const captionHeight = Math.max(...row.map(({ caption }) => getTextHeight(caption)));
  return getImageHeight(row) + 2.5 * PADDING + captionHeight;
}

function drawRow(flow: PageFlow, row: PhotoCell[]): void {
  const { canvas, top } = flow;
  const height = getRowHeight(row);
  row.forEach(({ image, caption }, index) => {
    const left = CONTENT_LEFT + index * CELL_WIDTH;
    const imageBox = {
      left: left + PADDING,
      top: top + PADDING,
      width: IMAGE_WIDTH,
      height: getImageHeight(row),
    };
    canvas.drawBox({ left, top, width: CELL_WIDTH, height }, { stroke: COLORS.rule });
    if (image) canvas.drawImage(image, imageBox);
    else drawPlaceholder(flow, imageBox);
    canvas.drawText(
      caption,
      { left: imageBox.left, top: top + imageBox.height + 1.75 * PADDING },
      'center',
    );
  });
  flow.top += height;
}

export async function drawPhotos(
  flow: PageFlow,
  { title, photos }: PhotoBlock,
  loadPhoto: PhotoLoader,
): Promise<void> {
  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    const row: PhotoCell[] = [];
    for (const photo of photos.slice(startIndex, startIndex + COLUMN_COUNT)) {
      row.push(await createPhotoCell(flow, photo, loadPhoto));
    }
    const shouldBreakPage = flow.remainingHeight < BLOCK_TITLE_HEIGHT + getRowHeight(row);
    if (shouldBreakPage) flow.breakPage();
    if (startIndex === 0) flow.addBlockTitle(title);
    else if (shouldBreakPage) flow.addBlockTitle(t('documents.form.continued', { title }));
    drawRow(flow, row);
  }
  if (photos.length > 0) flow.top += BLOCK_GAP;
}
