import { t } from 'i18next';

import type { CaptionedPhoto, PhotoBlock, Span } from '../../domain/documentModel';
import { BLOCK_TITLE_HEIGHT, type PageFlow } from './PageFlow';
import { BLOCK_GAP, type Box, COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './pageStyle';
import { getTextHeight, layOutText, type TextLayout } from './textLayout';

const COLUMN_COUNT = 2;
const PADDING = 6;
const CELL_WIDTH = CONTENT_WIDTH / COLUMN_COUNT;
const IMAGE_WIDTH = CELL_WIDTH - 2 * PADDING;
const IMAGE_HEIGHT = 160;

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

export async function drawPhotos(
  flow: PageFlow,
  { title, photos }: PhotoBlock,
  loadPhoto: PhotoLoader,
): Promise<void> {
  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    const cells = photos
      .slice(startIndex, startIndex + COLUMN_COUNT)
      .map(photo => ({ photo, caption: layOutCaption(flow, photo) }));
    const height =
      IMAGE_HEIGHT + 2.5 * PADDING + Math.max(...cells.map(cell => getTextHeight(cell.caption)));
    const shouldBreakPage = flow.remainingHeight < BLOCK_TITLE_HEIGHT + height;
    if (shouldBreakPage) flow.breakPage();
    if (startIndex === 0) flow.addBlockTitle(title);
    else if (shouldBreakPage) flow.addBlockTitle(t('documents.form.continued', { title }));

    const { canvas, top } = flow;
    for (const [index, { photo, caption }] of cells.entries()) {
      const left = CONTENT_LEFT + index * CELL_WIDTH;
      const imageBox = {
        left: left + PADDING,
        top: top + PADDING,
        width: IMAGE_WIDTH,
        height: IMAGE_HEIGHT,
      };
      const bytes = await loadPhoto(photo);
      canvas.drawBox({ left, top, width: CELL_WIDTH, height }, { stroke: COLORS.rule });
      // embedJpg ignores the byteOffset of a view, so it gets a copy.
      if (bytes) canvas.drawImage(await flow.pdf.embedJpg(new Uint8Array(bytes)), imageBox);
      else drawPlaceholder(flow, imageBox);
      canvas.drawText(
        caption,
        { left: imageBox.left, top: top + IMAGE_HEIGHT + 1.75 * PADDING },
        'center',
      );
    }
    flow.top += height;
  }
  if (photos.length > 0) flow.top += BLOCK_GAP;
}
