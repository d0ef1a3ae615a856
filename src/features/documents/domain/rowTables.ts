import { t } from 'i18next';

import { formatDecimal, formatNumber } from '../../../shared/domain/decimals';
import type { Checkpoint, Measurement } from '../../../shared/domain/models';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
import {
  evaluateMeasurement,
  formatAllLimits,
  formatStatistic,
  isReadingWithinLimits,
} from '../../measurements';
import { type DetailRow, formatDeviation, isTestItemPassed } from '../../records';
import type { Cell, Span, TableBlock } from './documentModel';
import { createCell, createNumberedTable, createTextTable } from './tables';

const READING_GAP = ' '.repeat(4);

type RowOfKind<Kind extends DetailRow['kind']> = Extract<DetailRow, { kind: Kind }>;

function createResultCell(result: Checkpoint['result']): Cell {
  return createCell(t(`records.results.${result}`), {
    font: 'strong',
    tone: result === 'na' ? 'muted' : result,
  });
}

function createChecklistTable({ label, items }: RowOfKind<'checklist'>): TableBlock {
  return createNumberedTable(
    label,
    [
      { heading: t('documents.columns.checkpoint'), width: 48 },
      { heading: t('documents.columns.note'), width: 34 },
      { heading: t('documents.columns.result'), width: 12, isCentered: true },
    ],
    items.map(item => [
      createCell(item.label),
      createCell(item.note),
      createResultCell(item.result),
    ]),
  );
}

/** An asterisk marks a reading outside the limits, since a photocopy loses the color. */
function listReadingSpans(measurement: Measurement): Span[] {
  const spans = measurement.readings.map((reading): Span =>
    isReadingWithinLimits(measurement, reading)
      ? { text: `${formatNumber(reading)}${READING_GAP}` }
      : { text: `${formatNumber(reading)}*${READING_GAP}`, tone: 'fail' },
  );
  const legend: Span = { text: `\n* ${t('measurements.outsideLimits')}`, tone: 'fail' };
  return spans.some(span => span.tone) ? [...spans, legend] : spans;
}

function createMeasurementCells(measurement: Measurement): Cell[] {
  const { name, readings } = measurement;
  const { status, passCount, mean, representativeValue } = evaluateMeasurement(measurement);
  const statistics = [
    mean !== null && `${t('measurements.mean')} ${formatStatistic(mean, readings)}`,
    representativeValue !== null &&
      measurement.representativeLowerLimit !== null &&
      `${t('measurements.representativeValue')} ${formatStatistic(representativeValue, readings)}`,
  ].filter(Boolean);
  const isIncomplete = status === 'incomplete';
  return [
    createCell(name),
    createCell(formatAllLimits(measurement).replace(/ · /g, '\n')),
    {
      spans: [
        ...listReadingSpans(measurement),
        ...statistics.map((text): Span => ({ text: `\n${text}`, tone: 'muted' })),
      ],
    },
    createCell(isIncomplete ? '' : `${passCount}/${readings.length}`),
    isIncomplete
      ? createCell(t('measurements.results.incomplete'), { tone: 'muted' })
      : createResultCell(status),
  ];
}

function createMeasurementTable({ label, items }: RowOfKind<'measurements'>): TableBlock {
  return createNumberedTable(
    label,
    [
      { heading: t('documents.columns.item'), width: 18 },
      { heading: t('documents.columns.limits'), width: 23 },
      { heading: t('documents.columns.readings'), width: 31 },
      { heading: t('documents.columns.withinLimits'), width: 10, isCentered: true },
      { heading: t('documents.columns.result'), width: 12, isCentered: true },
    ],
    items.map(createMeasurementCells),
  );
}

function createTestItemTable({ label, items }: RowOfKind<'testItems'>): TableBlock {
  const figureKeys = ['designValue', 'tolerance', 'measured', 'deviation'] as const;
  return createNumberedTable(
    label,
    [
      { heading: t('documents.columns.item'), width: 22 },
      { heading: t('inspections.testItems.unit'), width: 8, isCentered: true },
      ...figureKeys.map(key => ({
        heading: t(`inspections.testItems.${key}`),
        width: 13,
        isCentered: true,
      })),
      { heading: t('documents.columns.result'), width: 12, isCentered: true },
    ],
    items.map(item => [
      createCell(item.name),
      createCell(item.unit),
      ...[item.designValue, item.tolerance, item.measured].map(value =>
        createCell(formatDecimal(value)),
      ),
      createCell(formatDeviation(item)),
      createResultCell(isTestItemPassed(item) ? 'pass' : 'fail'),
    ]),
  );
}

function createAttendeeCells({
  name,
  signature,
  isSignatureOutdated,
}: RowOfKind<'attendees'>['items'][number]): Cell[] {
  if (!signature) {
    return [
      createCell(name),
      createCell(''),
      createCell(t('documents.form.notSigned'), { tone: 'muted' }),
      createCell(''),
    ];
  }
  const timeSpans: Span[] = [{ text: formatFullDateTime(signature.signedAt) }];
  if (isSignatureOutdated)
    timeSpans.push({ text: `\n${t('briefing.outdatedSignature')}`, tone: 'warning' });
  return [
    createCell(name),
    createCell(signature.trade),
    { spans: [], signaturePath: signature.path },
    { spans: timeSpans },
  ];
}

function createAttendeeTable({ label, items }: RowOfKind<'attendees'>): TableBlock {
  return createNumberedTable(
    label,
    [
      { heading: t('documents.columns.name'), width: 23 },
      { heading: t('documents.columns.trade'), width: 21 },
      { heading: t('documents.columns.signature'), width: 21, isCentered: true },
      { heading: t('documents.columns.signedAt'), width: 29 },
    ],
    items.map(createAttendeeCells),
  );
}

function createPairTable(
  title: string,
  [firstHeading, secondHeading]: string[],
  pairs: string[][],
): TableBlock {
  return createNumberedTable(
    title,
    [
      { heading: firstHeading, width: 44 },
      { heading: secondHeading, width: 50 },
    ],
    pairs.map(texts => texts.map(text => createCell(text))),
  );
}

/** Returns null for a fact or a link, which belong to the table at the head of the form. */
export function createRowTable(row: DetailRow): TableBlock | null {
  switch (row.kind) {
    case 'fact':
    case 'link':
      return null;
    case 'text':
      return createTextTable(row.label, { text: row.text });
    case 'checklist':
      return createChecklistTable(row);
    case 'measurements':
      return createMeasurementTable(row);
    case 'testItems':
      return createTestItemTable(row);
    case 'attendees':
      return createAttendeeTable(row);
    case 'parameters':
      return createPairTable(
        row.label,
        [t('documents.columns.parameter'), t('documents.columns.value')],
        row.items.map(({ name, value }) => [name, value]),
      );
    case 'problems':
      return createPairTable(
        row.label,
        [t('documents.columns.problem'), t('firstPiece.problems.treatment')],
        row.items.map(({ problem, treatment }) => [problem, treatment]),
      );
  }
}
