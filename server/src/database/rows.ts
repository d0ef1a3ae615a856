import { createNotFoundError } from '../http/errors.js';

/** Returns the result of a query by id, or throws 404 when the caller sees no such row. */
export function requireRow<Row>([row]: Row[], resourceName: string, id: string): Row {
  if (row === undefined) {
    throw createNotFoundError(resourceName, id);
  }
  return row;
}
