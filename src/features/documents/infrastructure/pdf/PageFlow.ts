import type { PDFDocument } from 'pdf-lib/cjs';

import type { Form, Span } from '../../domain/documentModel';
import type { FontSet } from './FontSet';
import { PageCanvas } from './PageCanvas';
import {
  BLOCK_GAP,
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_TOP,
  CONTENT_WIDTH,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from './pageStyle';
import { getTextHeight, layOutText } from './textLayout';

const TITLE_FONT_SIZE = 9.5;
const WARNING_FONT_SIZE = 11;
const WARNING_PADDING = 5;

export const BLOCK_TITLE_HEIGHT = 17;

interface FlowPage {
  canvas: PageCanvas;
  /** Absent on the cover and the index. */
  form?: Form;
}

/** Places content from the top of a page down, and adds pages as they fill. */
export class PageFlow {
  readonly pdf: PDFDocument;
  readonly fonts: FontSet;
  readonly pages: FlowPage[] = [];
  /** Where the next content goes. */
  top = CONTENT_TOP;

  constructor(pdf: PDFDocument, fonts: FontSet) {
    this.pdf = pdf;
    this.fonts = fonts;
  }

  get canvas(): PageCanvas {
    const page = this.pages.at(-1);
    if (!page) throw new Error('startPage must be called before drawing');
    return page.canvas;
  }

  get remainingHeight(): number {
    return CONTENT_BOTTOM - this.top;
  }

  startPage(form?: Form): void {
    this.pages.push({ form, canvas: new PageCanvas(this.pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT])) });
    this.top = CONTENT_TOP;
    if (form?.warning) this.addWarning(form.warning);
  }

  /** Starts another page of the same form. */
  breakPage(): void {
    this.startPage(this.pages.at(-1)?.form);
  }

  addText(span: Span, fontSize: number, gapAfter: number): void {
    const layout = layOutText(this.fonts, [span], CONTENT_WIDTH, fontSize);
    this.canvas.drawText(layout, { left: CONTENT_LEFT, top: this.top });
    this.top += getTextHeight(layout) + gapAfter;
  }

  addBlockTitle(text: string): void {
    const layout = layOutText(
      this.fonts,
      [{ text, font: 'strong' }],
      CONTENT_WIDTH,
      TITLE_FONT_SIZE,
    );
    this.canvas.drawText(layout, { left: CONTENT_LEFT, top: this.top });
    this.top += BLOCK_TITLE_HEIGHT;
  }

  addWarning(text: string): void {
    const layout = layOutText(
      this.fonts,
      [{ text, font: 'strong', tone: 'fail' }],
      CONTENT_WIDTH,
      WARNING_FONT_SIZE,
    );
    const height = getTextHeight(layout) + 2 * WARNING_PADDING;
    const box = { left: CONTENT_LEFT, top: this.top, width: CONTENT_WIDTH, height };
    this.canvas.drawBox(box, { fill: COLORS.failFill, stroke: COLORS.fail, strokeWidth: 1.2 });
    this.canvas.drawText(layout, { ...box, top: box.top + WARNING_PADDING }, 'center');
    this.top += height + BLOCK_GAP;
  }
}
