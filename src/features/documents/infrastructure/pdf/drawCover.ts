import { t } from 'i18next';

import { LOGO_MARKING_PATH, LOGO_ROAD_PATH } from '../../../../shared/ui/primitives/logoPaths';
import type { Cover, DocumentContent, DocumentIndex } from '../../domain/documentModel';
import { createCell, listProjectFacts } from '../../domain/tables';
import { type CellPosition, drawTable } from './drawTable';
import type { PageCanvas } from './PageCanvas';
import type { PageFlow } from './PageFlow';
import { BLOCK_GAP, COLORS, CONTENT_LEFT, CONTENT_WIDTH, RULE_WIDTH } from './pageStyle';
import { getTextHeight, layOutText } from './textLayout';

const LOGO_TILE_PATH =
  'M15 0H49A15 15 0 0 1 64 15V49A15 15 0 0 1 49 64H15A15 15 0 0 1 0 49V15A15 15 0 0 1 15 0Z';
const LOGO_SCALE = 0.7;
const TITLE_TOP = 200;
const FACT_LABEL_WIDTH = 140;
const FACT_FONT_SIZE = 10.5;
const FACT_PADDING = 8;

export const HEADING_FONT_SIZE = 16;

function drawLogo(canvas: PageCanvas, top: number): void {
  const position = { left: CONTENT_LEFT, top, scale: LOGO_SCALE };
  canvas.drawPath(LOGO_TILE_PATH, position, { fill: COLORS.primary });
  canvas.drawPath(LOGO_ROAD_PATH, position, { stroke: COLORS.onPrimary, strokeWidth: 13 });
  canvas.drawPath(LOGO_ROAD_PATH, position, { stroke: COLORS.text, strokeWidth: 9.6 });
  canvas.drawPath(LOGO_MARKING_PATH, position, { stroke: COLORS.roadMarking, strokeWidth: 1.7 });
}

export function drawCover(flow: PageFlow, { title, project }: DocumentContent, cover: Cover): void {
  flow.startPage();
  drawLogo(flow.canvas, flow.top);
  flow.top = TITLE_TOP;
  flow.addText({ text: project.name, tone: 'muted' }, 14, 4);
  flow.addText({ text: title, font: 'strong' }, 30, 2);
  flow.addText({ text: cover.subject }, 20, 48);
  if (cover.warning) flow.addWarning(cover.warning);

  const rule = { left: CONTENT_LEFT, width: CONTENT_WIDTH };
  flow.canvas.drawBox({ ...rule, top: flow.top, height: 1.5 }, { fill: COLORS.text });
  for (const fact of [...listProjectFacts(project), ...cover.facts].filter(({ text }) => text)) {
    const label = layOutText(
      flow.fonts,
      [{ text: fact.label, tone: 'muted' }],
      FACT_LABEL_WIDTH,
      FACT_FONT_SIZE,
    );
    const value = layOutText(flow.fonts, [fact], CONTENT_WIDTH - FACT_LABEL_WIDTH, FACT_FONT_SIZE);
    const height = getTextHeight(value) + 2 * FACT_PADDING;
    if (flow.remainingHeight < height) flow.breakPage();
    const top = flow.top + FACT_PADDING;
    flow.canvas.drawText(label, { left: CONTENT_LEFT, top });
    flow.canvas.drawText(value, { left: CONTENT_LEFT + FACT_LABEL_WIDTH, top });
    flow.top += height;
    flow.canvas.drawBox({ ...rule, top: flow.top, height: RULE_WIDTH }, { fill: COLORS.rule });
  }
}

/** Returns the empty page cell of each form, for `drawPageNumber`. */
export function drawIndex(flow: PageFlow, { columns, sections }: DocumentIndex): CellPosition[] {
  flow.startPage();
  flow.addText({ text: t('documents.index'), font: 'strong' }, HEADING_FONT_SIZE, BLOCK_GAP);
  return sections.flatMap(({ title, rows }) =>
    drawTable(flow, {
      kind: 'table',
      title,
      columns: [...columns, { heading: t('documents.columns.page'), width: 8, isCentered: true }],
      rows: rows.map(cells => [...cells, createCell('')]),
    }),
  );
}

/** Writes the number of the current page into a cell of the index. */
export function drawPageNumber(flow: PageFlow, { canvas, box }: CellPosition): void {
  const text = layOutText(flow.fonts, [{ text: String(flow.pages.length) }], box.width);
  canvas.drawText(text, { ...box, top: box.top + (box.height - text.lineHeight) / 2 }, 'center');
}
