// Importing this module gives the test file an API of its own, on its own database and storage.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, inject } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/databaseServer.js';
import { createApp, createHttpServer } from '../../src/app.js';
import { createApiDatabase, createOwnerDatabase } from '../../src/database/connection.js';
import { UndeliverableMailError } from '../../src/mail/mailer.js';
import { createDiskStorage } from '../../src/storage/fileStorage.js';
import { generateDatabaseName } from './databaseNames.js';

const POOL_SIZE = 6;

const databaseName = generateDatabaseName();
await createDatabase(databaseName, inject('templateName'));

export const databaseUrl = getDatabaseUrl(databaseName);
/** Bypasses policies and grants; for arranging and inspecting only. */
export const ownerDatabase = createOwnerDatabase(databaseUrl);
export const storageDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-test-'));
export const logLines = [];

export const mailer = {
  sentMails: [],
  failingAddresses: new Set(),
  refusedAddresses: new Set(),
  async sendMail(mail) {
    if (this.refusedAddresses.has(mail.to)) {
      throw new UndeliverableMailError('550 unknown user');
    }
    if (this.failingAddresses.has(mail.to)) {
      throw new Error('connection refused');
    }
    this.sentMails.push(mail);
  },
};

export const services = {
  database: createApiDatabase(databaseUrl, POOL_SIZE),
  mailer,
  fileStorage: await createDiskStorage(storageDirectory),
  logger: pino({}, { write: line => logLines.push(line) }),
  authSecret: 'test-auth-secret-of-at-least-32-characters',
};

const server = createHttpServer(createApp(services)).listen(0, '127.0.0.1');
await once(server, 'listening');
export const apiUrl = `http://127.0.0.1:${server.address().port}`;

afterAll(async () => {
  server.close();
  server.closeAllConnections();
  await Promise.all([services.database.destroy(), ownerDatabase.destroy()]);
  await rm(storageDirectory, { recursive: true });
});
