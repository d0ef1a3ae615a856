import { t } from 'i18next';

import { joinParts } from '../../domain/joinParts';
import type { Checkpoint, Role } from '../../domain/models';
import { formatFullDate, formatFullDateTime } from '../../i18n/dateFormats';
import type { OutboxOperation } from './operations';

type Fields = Record<string, unknown>;

/** The fields of a list item that are understood without a label. */
const UNLABELED_ITEM_KEYS = [
  'name',
  'label',
  'problem',
  'treatment',
  'result',
  'note',
  'value',
  'unit',
  'trade',
];

function formatValue(key: string, value: unknown): string {
  if (Array.isArray(value)) return value.filter(entry => entry !== '').join('; ');
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string' || value === '') return '';
  switch (key) {
    case 'date':
    case 'dueAt':
      return formatFullDate(value);
    case 'occurredAt':
    case 'requestedFor':
    case 'startAt':
    case 'endAt':
      return formatFullDateTime(value);
    case 'result':
      return t(`records.results.${value as Checkpoint['result']}`);
    case 'role':
      return t(`common.roles.${value as Role}`);
    case 'weather':
      return t(`log.weather.${value}`, { defaultValue: value });
    default:
      return value.trim();
  }
}

function formatField(fields: Fields, key: string, label: string): string {
  const text = formatValue(key, fields[key]);
  return text && t('sync.labeledText', { label, text });
}

function formatItem(item: string | Fields): string {
  if (typeof item === 'string') return item.trim();
  const labels = Object.entries(t('sync.itemFields', { returnObjects: true }));
  return joinParts(
    ...UNLABELED_ITEM_KEYS.map(key => formatValue(key, item[key])),
    ...labels.map(([key, label]) => formatField(item, key, label)),
  );
}

/** Returns a resource or a form's values, valid or not, as labeled text without the empty fields. */
export function getTypedText(values: object): string {
  const fields: Fields = { ...values, ...(values as { extra?: Fields }).extra };
  const labels = Object.entries(t('sync.fields', { returnObjects: true }));
  return labels
    .flatMap(([key, label]) => {
      const value = fields[key];
      if (!Array.isArray(value)) return formatField(fields, key, label) || [];
      const lines = value.map(formatItem).filter(Boolean);
      return lines.length > 0 ? [label, ...lines.map(line => `• ${line}`)] : [];
    })
    .join('\n');
}

export function getOperationText(operation: OutboxOperation): string {
  switch (operation.kind) {
    case 'put':
      // A project's `role` is the user's own, which no form edits.
      return getTypedText({
        ...operation.data,
        ...(operation.entity === 'project' && { role: '' }),
      });
    case 'submit':
      return getTypedText(
        operation.formValues ?? { ...operation.content, comment: operation.comment },
      );
    case 'action':
      return operation.comment;
    case 'delete':
      return '';
  }
}
