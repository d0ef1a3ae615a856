import { t } from 'i18next';

import { joinParts } from '../../../../shared/domain/joinParts';
import { formatFullDateTime } from '../../../../shared/i18n/dateFormats';
import type { DocumentContent } from '../../domain/documentModel';
import type { FontSet } from './FontSet';
import type { PageCanvas } from './PageCanvas';
import type { PageFlow } from './PageFlow';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, RULE_WIDTH } from './pageStyle';
import { layOutLine } from './textLayout';

const FONT_SIZE = 7.5;
const LEFT_TEXT_WIDTH = 380;
const HEADER = { textTop: 36, ruleTop: 51 };
const FOOTER = { textTop: 802, ruleTop: 798 };

function drawMargin(
  canvas: PageCanvas,
  fonts: FontSet,
  { textTop: top, ruleTop }: typeof HEADER,
  [leftText, rightText]: [string, string],
): void {
  const left = layOutLine(fonts, { text: leftText, tone: 'muted' }, LEFT_TEXT_WIDTH, FONT_SIZE);
  const right = layOutLine(fonts, { text: rightText }, CONTENT_WIDTH - LEFT_TEXT_WIDTH, FONT_SIZE);
  canvas.drawText(left, { left: CONTENT_LEFT, top });
  canvas.drawText(right, { left: CONTENT_LEFT + LEFT_TEXT_WIDTH, top }, 'right');
  canvas.drawBox(
    { left: CONTENT_LEFT, top: ruleTop, width: CONTENT_WIDTH, height: RULE_WIDTH },
    { fill: COLORS.rule },
  );
}

/** Draws the running header and the footer. Call it last, when the page count is known. */
export function drawPageMargins(
  { fonts, pages }: PageFlow,
  { cover, name, project, title }: DocumentContent,
  generatedAtMs: number,
): void {
  const subject = joinParts(project.name, title, name);
  const origin = t('documents.generated', {
    time: formatFullDateTime(generatedAtMs),
    // One UTC offset would be wrong for times across a daylight saving transition.
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  pages.forEach(({ canvas, form }, index) => {
    const reference = joinParts(form?.partName, form?.reference);
    const pageText = t('documents.pageOf', { pageNumber: index + 1, pageCount: pages.length });
    if (index > 0 || !cover) drawMargin(canvas, fonts, HEADER, [subject, reference]);
    drawMargin(canvas, fonts, FOOTER, [origin, pageText]);
  });
}
