import type { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Returns the parsed value, or throws 422 with a message per field. */
export function parseInput<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
  if (!schema) {
    return value as Output;
  }
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => [issue.path.join('.') || 'body', issue.message] as const);
  throw new ApiError('validation_failed', entries.map(entry => entry.join(': ')).join('; '), {
    fields: Object.fromEntries(entries),
  });
}
