import { once } from 'node:events';
import { pino } from 'pino';
import { createApp, createHttpServer } from './app.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { assertRowSecurityActive, createApiDatabase } from './database/connection.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createDiskStorage } from './storage/fileStorage.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = parseConfig(serverConfigSchema, process.env);
const logger = pino();
const database = createApiDatabase(config.DATABASE_URL);
await assertRowSecurityActive(database);

const app = createApp({
  database,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY),
  logger,
  authSecret: config.AUTH_SECRET,
});
app.set('trust proxy', config.TRUSTED_PROXY_COUNT);

const server = createHttpServer(app).listen(config.PORT, config.HOST);
await once(server, 'listening');
logger.info({ address: server.address() }, 'listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('shutting down');
setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
await once(server.close(), 'close');
await database.destroy();
