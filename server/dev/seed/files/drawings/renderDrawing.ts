import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';
import type { DrawingPlan } from '../../planning/plans.js';
import { Sheet } from './Sheet.js';

const [PAGE_HEIGHT, PAGE_WIDTH] = PageSizes.A3;
const BORDER = { left: 50, top: 24, width: 1116, height: 794 };
const TITLE_BLOCK_HEIGHT = 50;

function drawFrame(sheet: Sheet, projectName: string, plan: DrawingPlan, pageIndex: number): void {
  const cells = [
    { label: 'DESIGNER', value: 'Southwest Highway Design', width: 220 },
    { label: 'PROJECT', value: projectName, width: 200 },
    { label: 'TITLE', value: plan.title, width: 366 },
    { label: 'ISSUED', value: plan.issuedAt.toLocaleDateString('en-GB'), width: 105 },
    { label: 'DRAWING', value: plan.number, width: 90 },
    { label: 'REV', value: plan.revision, width: 55 },
    { label: 'SHEET', value: `${pageIndex + 1} of ${plan.pages.length}`, width: 80 },
  ];
  const top = BORDER.top + BORDER.height - TITLE_BLOCK_HEIGHT;
  let left = BORDER.left;
  for (const { label, value, width } of cells) {
    sheet.drawRectangle([left, top], width, TITLE_BLOCK_HEIGHT);
    sheet.drawText(label, [left + 10, top + 14], 7);
    sheet.drawText(value, [left + 10, top + 37], 15);
    left += width;
  }
  sheet.drawRectangle([BORDER.left, BORDER.top], BORDER.width, BORDER.height, 'heavy');

  const notes = [
    'NOTES',
    '1. Dimensions are in millimetres and levels in metres. Do not scale.',
    `2. ${plan.note}`,
  ];
  sheet.drawText(notes.join('\n'), [BORDER.left + 20, top - 52]);
  sheet.drawRectangle([950, top - 48], 196, 30, 'heavy');
  sheet.drawCenteredText('FOR CONSTRUCTION', [1048, top - 28], 14);
}

export async function renderDrawing(projectName: string, plan: DrawingPlan): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  plan.pages.forEach((drawViews, pageIndex) => {
    const sheet = new Sheet(document.addPage([PAGE_WIDTH, PAGE_HEIGHT]), font);
    drawFrame(sheet, projectName, plan, pageIndex);
    drawViews(sheet);
  });
  return document.save();
}
