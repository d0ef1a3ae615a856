import type { OutboxOperation } from './operations';

const GENERATED_KEY_PATTERN =
  /(Id|At|By|For)$|^(id|kind|entity|action|type|status|role|level|result|path|sha256|textHash|outboxState|refusal)$/;

function collectTypedTexts(value: unknown): string[] {
  if (typeof value === 'string') return value === '' ? [] : [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value)
    .filter(([key]) => !GENERATED_KEY_PATTERN.test(key))
    .flatMap(([, child]) => collectTypedTexts(child));
}

/** Returns all the text that the user typed into `values`, one value per line, for copying. */
export function getTypedText(values: unknown): string {
  return collectTypedTexts(values).join('\n');
}

export function getOperationText(operation: OutboxOperation): string {
  return getTypedText((operation.kind === 'submit' && operation.formValues) || operation);
}
