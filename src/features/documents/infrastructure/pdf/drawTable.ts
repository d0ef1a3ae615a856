import { t } from 'i18next';

import { SIGNATURE_SIZE } from '../../../records';
import type { Cell, Column, TableBlock } from '../../domain/documentModel';
import type { PageCanvas } from './PageCanvas';
import { BLOCK_TITLE_HEIGHT, type PageFlow } from './PageFlow';
import { BLOCK_GAP, type Box, COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './pageStyle';
import { getTextHeight, layOutText, type TextLayout } from './textLayout';

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 3.5;
const SIGNATURE_HEIGHT = 34;
const SIGNATURE_LINE_WIDTH = 0.8;
/** A row or a table up to this height moves to the next page whole. A taller one is split. */
const MAX_UNBROKEN_HEIGHT = 130;

interface CellLayout extends Cell {
  left: number;
  width: number;
  isCentered: boolean;
  text: TextLayout;
}

/** Where the last cell of a row was drawn. */
export interface CellPosition {
  canvas: PageCanvas;
  box: Box;
}

function getTotalWidth(columns: Column[]): number {
  return columns.reduce((total, { width }) => total + width, 0);
}

function layOutRow({ fonts }: PageFlow, columns: Column[], cells: Cell[]): CellLayout[] {
  const scale = CONTENT_WIDTH / getTotalWidth(columns);
  let endIndex = 0;
  return cells.map(cell => {
    const startIndex = endIndex;
    endIndex += cell.columnSpan ?? 1;
    const width = getTotalWidth(columns.slice(startIndex, endIndex)) * scale;
    return {
      ...cell,
      left: CONTENT_LEFT + getTotalWidth(columns.slice(0, startIndex)) * scale,
      width,
      isCentered: columns[startIndex]?.isCentered ?? false,
      text: layOutText(fonts, cell.spans, width - 2 * CELL_PADDING_X),
    };
  });
}

function getRowHeight(row: CellLayout[]): number {
  return Math.max(
    0,
    ...row.map(cell =>
      cell.signaturePath ? SIGNATURE_HEIGHT : getTextHeight(cell.text) + 2 * CELL_PADDING_Y,
    ),
  );
}

/** Returns the lines that fit into `height`, and the rest. */
function splitRow(row: CellLayout[], height: number): [CellLayout[], CellLayout[]] {
  const getLineCount = ({ text }: CellLayout): number =>
    Math.floor((height - 2 * CELL_PADDING_Y) / text.lineHeight);
  const sliceCell = (cell: CellLayout, start: number, end?: number): CellLayout => ({
    ...cell,
    text: { ...cell.text, lines: cell.text.lines.slice(start, end) },
  });
  return [
    row.map(cell => sliceCell(cell, 0, getLineCount(cell))),
    row.map(cell => sliceCell(cell, getLineCount(cell))),
  ];
}

function drawSignature({ canvas, fonts }: PageFlow, path: string, box: Box): void {
  const scale = SIGNATURE_HEIGHT / SIGNATURE_SIZE.height;
  const left = box.left + (box.width - SIGNATURE_SIZE.width * scale) / 2;
  const top = box.top + (box.height - SIGNATURE_HEIGHT) / 2;
  try {
    canvas.drawPath(
      path,
      { left, top, scale },
      { stroke: COLORS.text, strokeWidth: SIGNATURE_LINE_WIDTH / scale },
    );
  } catch {
    // The API checks the characters of `path`, but not its grammar.
    const text = layOutText(
      fonts,
      [{ text: t('documents.form.signatureUnreadable'), tone: 'warning' }],
      box.width,
    );
    canvas.drawText(text, { ...box, top: box.top + CELL_PADDING_Y }, 'center');
  }
}

/** Returns the box of each cell. */
function drawRow(flow: PageFlow, row: CellLayout[]): Box[] {
  const { canvas, top } = flow;
  const height = getRowHeight(row);
  flow.top += height;
  return row.map(({ left, width, text, isCentered, isLabel, signaturePath }) => {
    const box = { left, top, width, height };
    const inset =
      height > MAX_UNBROKEN_HEIGHT ? CELL_PADDING_Y : (height - getTextHeight(text)) / 2;
    canvas.drawBox(box, { stroke: COLORS.rule, fill: isLabel ? COLORS.labelFill : undefined });
    canvas.drawText(
      text,
      { left: left + CELL_PADDING_X, top: top + inset },
      isCentered ? 'center' : 'left',
    );
    if (signaturePath) drawSignature(flow, signaturePath, box);
    return box;
  });
}

function listHeadingCells(columns: Column[]): Cell[] {
  return columns.flatMap(({ heading }): Cell[] =>
    heading === undefined ? [] : [{ isLabel: true, spans: [{ text: heading, font: 'strong' }] }],
  );
}

/** Repeats the title and the column headings on each page. Draws nothing without rows. */
export function drawTable(flow: PageFlow, { title, columns, rows }: TableBlock): CellPosition[] {
  const rowLayouts = rows.map(cells => layOutRow(flow, columns, cells));
  if (rowLayouts.length === 0) return [];
  const headingRow = layOutRow(flow, columns, listHeadingCells(columns));
  const drawHead = (text?: string): void => {
    if (text) flow.addBlockTitle(text);
    drawRow(flow, headingRow);
  };
  const continueOnNextPage = (): void => {
    flow.breakPage();
    drawHead(title && t('documents.form.continued', { title }));
  };

  const bodyHeight = rowLayouts.reduce((total, row) => total + getRowHeight(row), 0);
  const headHeight = BLOCK_TITLE_HEIGHT + getRowHeight(headingRow);
  if (flow.remainingHeight < headHeight + Math.min(bodyHeight, MAX_UNBROKEN_HEIGHT))
    flow.breakPage();
  drawHead(title);

  const positions: CellPosition[] = [];
  for (let row of rowLayouts) {
    if (flow.remainingHeight < Math.min(getRowHeight(row), MAX_UNBROKEN_HEIGHT))
      continueOnNextPage();
    while (flow.remainingHeight < getRowHeight(row)) {
      const [fittingPart, rest] = splitRow(row, flow.remainingHeight);
      drawRow(flow, fittingPart);
      continueOnNextPage();
      row = rest;
    }
    const box = drawRow(flow, row).at(-1);
    if (box) positions.push({ canvas: flow.canvas, box });
  }
  flow.top += BLOCK_GAP;
  return positions;
}
