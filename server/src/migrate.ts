import { pino } from 'pino';
import { migrationConfigSchema, parseConfig } from './config.js';
import { createOwnerDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrations.js';
import { attributeToSetting, runCommand } from './runCommand.js';

await runCommand(async () => {
  const config = parseConfig(migrationConfigSchema, process.env);
  const ownerDatabase = createOwnerDatabase(config.MIGRATION_DATABASE_URL ?? config.DATABASE_URL);
  await migrateDatabase(ownerDatabase, config.ADMIN_EMAILS).catch(
    attributeToSetting('MIGRATION_DATABASE_URL'),
  );
  await ownerDatabase.destroy();
  pino().info('database is up to date');
});
