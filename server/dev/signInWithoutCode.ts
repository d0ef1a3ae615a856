import type { Knex } from 'knex';
import { generateToken, hashCredential } from '../src/auth/credentials.js';
import type { Session } from '../src/auth/schemas.js';
import { completeSignIn } from '../src/auth/signIn.js';
import { selectValue } from '../src/database/connection.js';

/** Needs the owner's connection: the API's role cannot create a session without a credential. */
export function signInWithoutCode(
  ownerDatabase: Knex,
  authSecret: string,
  email: string,
): Promise<Session> {
  return ownerDatabase.transaction(async transaction => {
    const token = generateToken();
    await selectValue(transaction, "app.create_session(?, ?, 'en')", [
      email,
      hashCredential(authSecret, token),
    ]);
    return completeSignIn(transaction, token);
  });
}
