import { z } from 'zod';
import { createFieldError } from '../http/errors.js';
import { idSchema } from '../http/fieldSchemas.js';
import { roleSchema } from '../members/schemas.js';

const cursorSchema = z.object({
  role: roleSchema,
  changeNumber: z.int().min(1),
  nonce: idSchema,
  entity: z.string().regex(/^[a-zA-Z]+$/),
  entityId: idSchema,
});

/** The last row of `changes` that a client has read, and the role in which it read it. */
export type ChangeCursor = z.output<typeof cursorSchema>;

/** The start of the feed, null, is the empty string. */
export function encodeCursor(cursor: ChangeCursor | null): string {
  return cursor ? Buffer.from(JSON.stringify(cursor)).toString('base64url') : '';
}

export function decodeCursor(text: string | undefined): ChangeCursor | null {
  if (!text) {
    return null;
  }
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'must be the nextCursor of an earlier page');
  }
}
