import { pino } from 'pino';
import { migrationConfigSchema, parseConfig } from './config.js';
import { createOwnerDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrations.js';

const config = parseConfig(migrationConfigSchema, process.env);
const ownerDatabase = createOwnerDatabase(config.MIGRATION_DATABASE_URL ?? config.DATABASE_URL);
try {
  await migrateDatabase(ownerDatabase, config.ADMIN_EMAILS);
  pino().info('database is up to date');
} finally {
  await ownerDatabase.destroy();
}
