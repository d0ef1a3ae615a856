import { t } from 'i18next';

import { formatDecimal } from '../../../shared/domain/decimals';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
import { formatAllLimits } from '../../measurements';
import type { DetailRow } from '../../records';
import { formatTestResult } from './itemTexts';

/** One value that two submissions are compared by. A `link`'s value is a record id. */
export interface RowValue {
  /** Identifies the value across submissions. */
  key: string;
  kind: 'text' | 'result' | 'link';
  label: string;
  /** Which part of the item named `label` this is, such as its limits. */
  part: string;
  value: string;
}

type UnkeyedValue = Omit<RowValue, 'key'>;
type Part =
  | 'checkpoint'
  | 'note'
  | 'limits'
  | 'readings'
  | 'parameter'
  | 'treatment'
  | 'testItem'
  | 'attendee';

function createValue(
  label: string,
  part: Part | null,
  value: string,
  kind: RowValue['kind'] = 'text',
): UnkeyedValue {
  return { kind, label, part: part ? t(`approvals.changes.parts.${part}`) : '', value };
}

function listValues(row: DetailRow): UnkeyedValue[] {
  switch (row.kind) {
    case 'fact':
    case 'text':
      return [createValue(row.label, null, row.text)];
    case 'link':
      return [createValue(row.label, null, row.recordId, 'link')];
    case 'checklist':
      return row.items.flatMap(({ label, result, note }) => [
        createValue(label, 'checkpoint', result, 'result'),
        createValue(label, 'note', note),
      ]);
    case 'measurements':
      return row.items.flatMap(item => [
        createValue(item.name, 'limits', formatAllLimits(item)),
        createValue(item.name, 'readings', item.readings.map(formatDecimal).join(', ')),
      ]);
    case 'parameters':
      return row.items.map(({ name, value }) => createValue(name, 'parameter', value));
    case 'problems':
      return row.items.flatMap(({ problem, treatment }, index) => {
        const label = t('firstPiece.problems.problem', { number: index + 1 });
        return [createValue(label, null, problem), createValue(label, 'treatment', treatment)];
      });
    case 'testItems':
      return row.items.map(item => createValue(item.name, 'testItem', formatTestResult(item)));
    case 'attendees':
      return row.items.map(({ name, signature }) => {
        const text = signature
          ? t('approvals.changes.signedAt', { time: formatFullDateTime(signature.signedAt) })
          : t('approvals.detail.notSigned');
        return createValue(name, 'attendee', text);
      });
  }
}

export function listRowValues(rows: DetailRow[]): RowValue[] {
  return rows.flatMap(row =>
    listValues(row).map(value => ({ ...value, key: `${row.key}/${value.part}/${value.label}` })),
  );
}
