// Recovers from a workbook's XML what read-excel-file does not report.

const ERROR_CELL_TYPE = /(<c [^<>]*?\bt=)"e"/g;
const UNCALCULATED_CELL = /(<c [^<>]*[^/<>]>)<f\b[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const SHEET_TAG = /<(?:\w+:)?sheet [^<>]*>/g;
const RELATIONSHIP_TAG = /<Relationship [^<>]*>/g;
const RELATIONSHIP_ID = /:id="([^"]*)/;
const MERGED_RANGE = /mergeCell ref="([A-Z]+\d+):[A-Z]+(\d+)"/g;
const ROW_TAG = /<(?:\w+:)?row [^<>]*>/g;

interface SheetTab {
  /** In the archive. */
  path: string;
  isHidden: boolean;
}

export function getAttribute(tag: string, name: string): string {
  return tag.split(` ${name}="`)[1]?.split('"')[0] ?? '';
}

/** Turns a formula error, or a formula without a result, into text. Both would read as empty. */
export function convertFormulaErrors(sheetXml: string): string {
  return sheetXml
    .replace(ERROR_CELL_TYPE, '$1"str"')
    .replace(UNCALCULATED_CELL, (cellXml, tag: string) =>
      getAttribute(tag, 't') === 'str'
        ? cellXml
        : `<c r="${getAttribute(tag, 'r')}" t="str"><v>#N/A</v></c>`,
    );
}

export function listSheetTabs(xmlByPath: Map<string, string>): SheetTab[] {
  const sheetTags = xmlByPath.get('xl/workbook.xml')?.match(SHEET_TAG) ?? [];
  const relationshipTags =
    xmlByPath.get('xl/_rels/workbook.xml.rels')?.match(RELATIONSHIP_TAG) ?? [];
  const targetById = new Map(
    relationshipTags.map(tag => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  return sheetTags.map(tag => {
    const target = targetById.get(RELATIONSHIP_ID.exec(tag)?.[1] ?? '') ?? '';
    return {
      path: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
      isHidden: ['hidden', 'veryHidden'].includes(getAttribute(tag, 'state')),
    };
  });
}

/** A filter and a collapsed outline group hide their rows with the same attribute as a user does. */
export function readHiddenRowNumbers(sheetXml: string): Set<number> {
  const hiddenTags = (sheetXml.match(ROW_TAG) ?? []).filter(tag =>
    ['1', 'true'].includes(getAttribute(tag, 'hidden')),
  );
  return new Set(hiddenTags.map(tag => Number(getAttribute(tag, 'r'))));
}

/** Returns the last row number of each merged range by the address of its first cell. */
export function readMergedRanges(sheetXml: string): Map<string, number> {
  return new Map(
    Array.from(sheetXml.matchAll(MERGED_RANGE), ([, address = '', lastRowNumber]) => [
      address,
      Number(lastRowNumber),
    ]),
  );
}
