import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Request } from 'express';
import type { Knex } from 'knex';
import { z } from 'zod';
import { ApiError } from './errors.js';
import { parseInput } from './validation.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional().meta({
    description: 'Repeating a successful request with its key returns the first response.',
  }),
});

const rawBodyByRequest = new WeakMap<IncomingMessage, Buffer>();

/** Keeps the bytes of a JSON body, so that a request's hash does not depend on any schema. */
export function retainRawBody(request: IncomingMessage, rawBody: Buffer): void {
  rawBodyByRequest.set(request, rawBody);
}

function hashRequest(request: Request): string {
  return createHash('sha256')
    .update(`${request.method} ${request.originalUrl}\n`)
    .update(rawBodyByRequest.get(request) ?? '')
    .digest('hex');
}

/**
 * Runs `write` at most once per user and `Idempotency-Key`. The key and the result are stored in
 * the write's own transaction, so a failure stores neither, and a concurrent duplicate waits on
 * the key's row until the first request ends.
 */
export async function runIdempotently(
  transaction: Knex.Transaction,
  request: Request,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
  if (key === undefined) {
    return write();
  }

  const row = { key, request_hash: hashRequest(request) };
  const insertedRows = await transaction('idempotency_keys')
    .insert(row)
    .onConflict()
    .ignore()
    .returning('key');

  if (insertedRows.length === 1) {
    const result = await write();
    await transaction('idempotency_keys')
      .where({ key })
      .update({ response_body: JSON.stringify(result ?? null) });
    return result;
  }

  const stored = await transaction('idempotency_keys')
    .where(row)
    .first<{ result: unknown } | undefined>('response_body as result');
  if (!stored) {
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for another request`,
    );
  }
  return stored.result;
}
