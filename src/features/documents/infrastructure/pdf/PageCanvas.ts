import {
  beginText,
  endText,
  LineCapStyle,
  LineJoinStyle,
  type PDFFont,
  PDFHexString,
  type PDFImage,
  type PDFName,
  type PDFPage,
  type RGB,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from 'pdf-lib/cjs';

import { getLineWidth } from '../../domain/wrapLines';
import { type Box, COLORS, PAGE_HEIGHT, RULE_WIDTH } from './pageStyle';
import type { StyledCharacter, TextLayout } from './textLayout';

// Both are fractions of the font size.
const HALF_CAP_HEIGHT = 0.36;
const BOLD_OUTLINE_WIDTH = 0.028;

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

type Alignment = keyof typeof ALIGNMENT_FRACTIONS;
type Position = Pick<Box, 'left' | 'top'>;

interface Paint {
  fill?: RGB;
  stroke?: RGB;
  strokeWidth?: number;
}

/** Adjacent characters that share the font and the tone of the first. */
interface TextRun {
  first: StyledCharacter;
  codes: string;
}

function listRuns(line: StyledCharacter[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const item of line) {
    const run = runs.at(-1);
    const { font, isEmboldened, code } = item.glyph;
    if (
      run?.first.glyph.font === font &&
      run.first.glyph.isEmboldened === isEmboldened &&
      run.first.tone === item.tone
    ) {
      run.codes += code;
    } else {
      runs.push({ first: item, codes: code });
    }
  }
  return runs;
}

/** Draws on one page, with the origin at its upper left corner. */
export class PageCanvas {
  private readonly page: PDFPage;
  private readonly keysByFont = new Map<PDFFont, PDFName>();

  constructor(page: PDFPage) {
    this.page = page;
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  drawBox(
    { left, top, width, height }: Box,
    { fill, stroke, strokeWidth = RULE_WIDTH }: Paint,
  ): void {
    this.page.drawRectangle({
      x: left,
      y: PAGE_HEIGHT - top - height,
      width,
      height,
      color: fill,
      borderColor: stroke,
      borderWidth: stroke ? strokeWidth : 0,
    });
  }

  /** `strokeWidth` is in the coordinates of `path`. */
  drawPath(
    path: string,
    { left, top, scale }: Position & { scale: number },
    { fill, stroke, strokeWidth }: Paint,
  ): void {
    this.page.drawSvgPath(path, {
      x: left,
      y: PAGE_HEIGHT - top,
      scale,
      color: fill,
      borderColor: stroke,
      borderWidth: strokeWidth,
      borderLineCap: LineCapStyle.Round,
    });
  }

  /** Centers the whole image in `box`. */
  drawImage(image: PDFImage, box: Box): void {
    const { width, height } = image.scaleToFit(box.width, box.height);
    const x = box.left + (box.width - width) / 2;
    const y = PAGE_HEIGHT - box.top - (box.height + height) / 2;
    this.page.drawImage(image, { x, y, width, height });
  }

  drawText(
    { lines, fontSize, lineHeight, width }: TextLayout,
    { left, top }: Position,
    alignment: Alignment = 'left',
  ): void {
    this.page.pushOperators(beginText());
    lines.forEach((line, index) => {
      const x = left + (width - getLineWidth(line)) * ALIGNMENT_FRACTIONS[alignment];
      const baseline = top + (index + 0.5) * lineHeight + HALF_CAP_HEIGHT * fontSize;
      this.page.pushOperators(setTextMatrix(1, 0, 0, 1, x, PAGE_HEIGHT - baseline));
      for (const run of listRuns(line)) this.drawRun(run, fontSize);
    });
    this.page.pushOperators(endText());
  }

  private drawRun({ first: { glyph, tone }, codes }: TextRun, fontSize: number): void {
    const color = COLORS[tone ?? 'text'];
    const text = showText(PDFHexString.of(codes));
    this.page.pushOperators(
      setFontAndSize(this.getFontKey(glyph.font), fontSize),
      setFillingColor(color),
    );
    if (!glyph.isEmboldened) {
      this.page.pushOperators(text);
      return;
    }
    this.page.pushOperators(
      setStrokingColor(color),
      setLineWidth(BOLD_OUTLINE_WIDTH * fontSize),
      setTextRenderingMode(TextRenderingMode.FillAndOutline),
      text,
      setTextRenderingMode(TextRenderingMode.Fill),
    );
  }

  private getFontKey(font: PDFFont): PDFName {
    const key = this.keysByFont.get(font) ?? this.page.node.newFontDictionary('Font', font.ref);
    this.keysByFont.set(font, key);
    return key;
  }
}
