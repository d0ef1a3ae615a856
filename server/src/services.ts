import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer.js';
import type { RelyingParty } from './passkeys/relyingParty.js';
import type { FileStorage } from './storage/fileStorage.js';

/** What the API needs from outside. `server.ts`, the dev entry and the tests each pass their own. */
export interface Services {
  /** A pool from `createApiDatabase`, to which row-level security applies. */
  database: Knex;
  mailer: Mailer;
  fileStorage: FileStorage;
  logger: Logger;
  authSecret: string;
  /** Without it, passkeys are disabled. */
  relyingParty?: RelyingParty;
  /** Where an invitation links to. */
  appDownloadUrl?: string;
}
