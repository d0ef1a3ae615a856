import type { Request } from 'express';
import type { Knex } from 'knex';
import { hashCredential } from '../auth/credentials.js';
import { selectValue } from '../database/connection.js';
import type { Services } from '../services.js';
import { ApiError } from './errors.js';

export interface CallerContext {
  /** Row-level security limits it to what the caller may read and write. */
  transaction: Knex.Transaction;
  userId: string;
  tokenHash: string;
}

/** Runs `callback` in one transaction as the bearer token's user, and resolves after commit. */
export async function runAsCaller<Result>(
  services: Services,
  request: Request,
  callback: (caller: CallerContext) => Promise<Result>,
): Promise<Result> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError('unauthenticated', 'the Authorization header must hold a bearer token');
  }
  const tokenHash = hashCredential(services.authSecret, token);

  return services.database.transaction(async transaction => {
    const userId = await selectValue<string | null>(transaction, 'app.authenticate(?)', [
      tokenHash,
    ]);
    if (userId === null) {
      throw new ApiError('unauthenticated', 'the bearer token is unknown, revoked or expired');
    }
    return callback({ transaction, userId, tokenHash });
  });
}
