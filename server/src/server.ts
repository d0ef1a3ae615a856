import { once } from 'node:events';
import type { Server } from 'node:http';
import { pino } from 'pino';
import { createApp, createHttpServer } from './app.js';
import { parseConfig, serverConfigSchema, type ServerConfig } from './config.js';
import { assertRowSecurityActive, createApiDatabase } from './database/connection.js';
import { assertMigrated } from './database/migrations.js';
import { createSmtpMailer } from './mail/mailer.js';
import { startBackgroundJobs } from './maintenance/backgroundJobs.js';
import { createRelyingParty } from './passkeys/relyingParty.js';
import { attributeToSetting, runCommand } from './runCommand.js';
import type { Services } from './services.js';
import { createDiskStorage } from './storage/fileStorage.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function createServices(config: ServerConfig): Promise<Services> {
  const database = createApiDatabase(config.DATABASE_URL);
  await assertMigrated(database).catch(attributeToSetting('DATABASE_URL'));
  await assertRowSecurityActive(database);
  return {
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY).catch(
      attributeToSetting('STORAGE_DIRECTORY'),
    ),
    logger: pino(),
    authSecret: config.AUTH_SECRET,
    relyingParty: createRelyingParty(config),
    appDownloadUrl: config.APP_DOWNLOAD_URL,
  };
}

/** The listeners stay, because a terminal and npm each deliver the same signal. */
function waitForShutdownSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Refuses new connections, and lets requests in progress finish until the timeout. */
async function closeServer(server: Server): Promise<void> {
  // A keep-alive connection would otherwise stay open after its last response.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
}

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const services = await createServices(config);
  const app = createApp(services).set('trust proxy', config.TRUSTED_PROXY_COUNT);
  const shutdownSignal = waitForShutdownSignal();

  const server = createHttpServer(app).listen(config.PORT, config.HOST);
  await once(server, 'listening').catch(attributeToSetting('HOST and PORT'));
  const stopBackgroundJobs = startBackgroundJobs(services);
  services.logger.info({ address: server.address() }, 'listening');

  await shutdownSignal;
  services.logger.info('shutting down');
  await Promise.all([closeServer(server), stopBackgroundJobs()]);
  await services.database.destroy();
});
