import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';

/** Returns an unused name. The global teardown drops a database that has it. */
export function generateDatabaseName() {
  return `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
}
