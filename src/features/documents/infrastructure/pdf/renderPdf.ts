import { PDFDocument } from 'pdf-lib/cjs';

import type { FileStore } from '../../../../shared/application/ports/FileStore';
import { joinParts } from '../../../../shared/domain/joinParts';
import { getLanguage } from '../../../../shared/i18n/language';
import type { DocumentContent, Form } from '../../domain/documentModel';
import { drawCover, drawIndex, drawPageNumber, HEADING_FONT_SIZE } from './drawCover';
import { drawPageMargins } from './drawPageMargins';
import { drawPhotos, type PhotoLoader } from './drawPhotos';
import { drawTable } from './drawTable';
import { FontSet } from './FontSet';
import { PageFlow } from './PageFlow';
import { CONTENT_LEFT, CONTENT_WIDTH } from './pageStyle';
import { layOutText } from './textLayout';

const REFERENCE_FONT_SIZE = 12;
/** Puts the reference on the baseline of the heading. */
const REFERENCE_OFFSET = 4;
const HEADING_GAP = 8;

interface RenderOptions {
  fileStore: FileStore;
  generatedAtMs: number;
  loadPhoto: PhotoLoader;
  /** Awaited after each form. Rendering stops if it rejects. */
  onFormDrawn: () => Promise<void>;
}

async function drawForm(flow: PageFlow, form: Form, loadPhoto: PhotoLoader): Promise<void> {
  const reference = layOutText(
    flow.fonts,
    [{ text: form.reference, font: 'mono' }],
    CONTENT_WIDTH,
    REFERENCE_FONT_SIZE,
  );
  flow.canvas.drawText(
    reference,
    { left: CONTENT_LEFT, top: flow.top + REFERENCE_OFFSET },
    'right',
  );
  flow.addText({ text: form.title, font: 'strong' }, HEADING_FONT_SIZE, HEADING_GAP);
  for (const block of form.blocks) {
    if (block.kind === 'table') drawTable(flow, block);
    else await drawPhotos(flow, block, loadPhoto);
  }
}

export async function renderPdf(
  content: DocumentContent,
  options: RenderOptions,
): Promise<Uint8Array> {
  const { cover, forms, name, project, title } = content;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(joinParts(title, name));
  pdf.setSubject(project.name);
  pdf.setCreator('Kilopost');
  pdf.setLanguage(getLanguage());
  pdf.setCreationDate(new Date(options.generatedAtMs));

  const flow = new PageFlow(
    pdf,
    await FontSet.embedFonts(pdf, options.fileStore, JSON.stringify(content)),
  );
  if (cover) drawCover(flow, content, cover);
  const pageCells = cover ? drawIndex(flow, cover.index) : [];
  for (const [index, form] of forms.entries()) {
    flow.startPage(form);
    const pageCell = pageCells[index];
    if (pageCell) drawPageNumber(flow, pageCell);
    await drawForm(flow, form, options.loadPhoto);
    await options.onFormDrawn();
  }
  drawPageMargins(flow, content, options.generatedAtMs);
  return pdf.save();
}
