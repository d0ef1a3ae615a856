import escapeHtml from 'escape-html';
import { format as formatNumber, isValidFormat } from 'numfmt';
import { getAttribute } from './workbookXml.js';

/** Zero padding, as in `0000` or `0.00` for a code and `"K"0+000` for a stake. */
const PADDING_FORMAT = /^([^.,[]*00|0\.0)/;
/** By `numFmtId`. A workbook uses these without declaring them. */
const BUILT_IN_PADDING_FORMATS = { 2: '0.00' };
const NUMBER_FORMAT_TAG = /<numFmt [^<>]*>/g;
const CELL_STYLE_TAG = /<xf\b[^<>]*>/g;
const VALUE_CELL = /(<c [^<>]*[^/<>]>)(?:<f\b[^<]*(?:<\/f>)?)?<v>([^<]+)<\/v>/g;
/** Bounds how much a sheet can grow. */
const MAX_FORMAT_LENGTH = 40;

/** Returns the padding formats of `xl/styles.xml` by the value of a cell's `s` attribute. */
export function readPaddingFormats(stylesXml: string): Map<string, string> {
  const formatById = new Map(Object.entries(BUILT_IN_PADDING_FORMATS));
  for (const tag of stylesXml.match(NUMBER_FORMAT_TAG) ?? []) {
    const format = getAttribute(tag, 'formatCode').replaceAll('&quot;', '"');
    if (
      format.length <= MAX_FORMAT_LENGTH &&
      PADDING_FORMAT.test(format) &&
      isValidFormat(format)
    ) {
      formatById.set(getAttribute(tag, 'numFmtId'), format);
    }
  }
  const styleTags = stylesXml.split('cellXfs')[1]?.match(CELL_STYLE_TAG) ?? [];
  return new Map(
    styleTags.flatMap((tag, styleIndex) => {
      const format = formatById.get(getAttribute(tag, 'numFmtId'));
      return format ? [[String(styleIndex), format]] : [];
    }),
  );
}

/** Replaces padded numbers with the text that Excel shows: read-excel-file drops number formats. */
export function applyPaddingFormats(sheetXml: string, formatByStyle: Map<string, string>): string {
  if (formatByStyle.size === 0) {
    return sheetXml;
  }
  return sheetXml.replace(VALUE_CELL, (cellXml, tag: string, value: string) => {
    const format = formatByStyle.get(getAttribute(tag, 's'));
    if (!format || !['', 'n'].includes(getAttribute(tag, 't'))) {
      return cellXml;
    }
    const text = escapeHtml(formatNumber(format, Number(value)));
    return `<c r="${getAttribute(tag, 'r')}" t="str"><v>${text}</v>`;
  });
}
