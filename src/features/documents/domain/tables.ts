import { t } from 'i18next';

import type { RoadProject } from '../../../shared/domain/models';
import type { Cell, Fact, Span, TableBlock } from './documentModel';

const FACT_COLUMNS = [{ width: 17 }, { width: 33 }, { width: 17 }, { width: 33 }];

export function createCell(text: string, style: Omit<Span, 'text'> = {}): Cell {
  return { spans: [{ ...style, text }] };
}

export function createMonoCell(text: string): Cell {
  return createCell(text, { font: 'mono' });
}

function createFactCells({ label, text, font, tone }: Fact, columnSpan: number): Cell[] {
  return [
    { ...createCell(label), isLabel: true },
    { ...createCell(text, { font, tone }), columnSpan },
  ];
}

/** Puts two facts in a row where it can. Facts without text are left out. */
export function createFactTable(facts: Fact[]): TableBlock {
  const factRows: Fact[][] = [];
  for (const fact of facts.filter(({ text }) => text !== '')) {
    const lastRow = factRows.at(-1);
    if (lastRow?.length === 1 && !lastRow[0]?.isWide && !fact.isWide) lastRow.push(fact);
    else factRows.push([fact]);
  }
  const rows = factRows.map(row =>
    row.flatMap(fact => createFactCells(fact, row.length === 1 ? FACT_COLUMNS.length - 1 : 1)),
  );
  return { kind: 'table', columns: FACT_COLUMNS, rows };
}

export function createTextTable(title: string, span: Span): TableBlock {
  return { kind: 'table', title, columns: [{ width: 1 }], rows: [[{ spans: [span] }]] };
}

/** Adds a first column that counts the rows. The widths of `columns` add up to about 94. */
export function createNumberedTable(
  title: string,
  columns: TableBlock['columns'],
  rows: Cell[][],
): TableBlock {
  return {
    kind: 'table',
    title,
    columns: [{ heading: t('documents.columns.number'), width: 6, isCentered: true }, ...columns],
    rows: rows.map((cells, index) => [createCell(String(index + 1), { tone: 'muted' }), ...cells]),
  };
}

export function listProjectFacts(project: RoadProject): Fact[] {
  return [
    { label: t('documents.facts.project'), text: project.name },
    { label: t('documents.facts.projectCode'), text: project.code, font: 'mono' },
    { label: t('documents.facts.contractorOrg'), text: project.contractorOrg },
    { label: t('documents.facts.supervisorOrg'), text: project.supervisorOrg },
  ];
}
