import type { Span } from '../../domain/documentModel';
import { getLineWidth, type MeasuredCharacter, wrapLines } from '../../domain/wrapLines';
import { type FontSet, type Glyph, normalizeText } from './FontSet';
import { BODY_FONT_SIZE } from './pageStyle';

const LINE_HEIGHT_RATIO = 1.42;

export interface StyledCharacter extends MeasuredCharacter {
  glyph: Glyph;
  tone: Span['tone'];
}

export interface TextLayout {
  lines: StyledCharacter[][];
  fontSize: number;
  lineHeight: number;
  /** The width within which the lines are aligned. */
  width: number;
}

function measureSpans(fonts: FontSet, spans: Span[], fontSize: number): StyledCharacter[] {
  return spans.flatMap(({ text, font = 'regular', tone }) =>
    Array.from(normalizeText(text), character => {
      const glyph = fonts.getGlyph(character, font);
      return { character, glyph, tone, width: glyph.width * fontSize };
    }),
  );
}

export function layOutText(
  fonts: FontSet,
  spans: Span[],
  width: number,
  fontSize = BODY_FONT_SIZE,
): TextLayout {
  const lines = wrapLines(measureSpans(fonts, spans, fontSize), width);
  return { lines, fontSize, width, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** Lays out one line, which ends in an ellipsis if `span` is wider than `width`. */
export function layOutLine(
  fonts: FontSet,
  span: Span,
  width: number,
  fontSize: number,
): TextLayout {
  const line = measureSpans(fonts, [{ ...span, text: span.text.replace(/\s+/g, ' ') }], fontSize);
  if (getLineWidth(line) > width) {
    line.push(...measureSpans(fonts, [{ ...span, text: '…' }], fontSize));
    while (line.length > 1 && getLineWidth(line) > width) line.splice(-2, 1);
  }
  return { lines: [line], fontSize, width, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export function getTextHeight({ lines, lineHeight }: TextLayout): number {
  return lines.length * lineHeight;
}
