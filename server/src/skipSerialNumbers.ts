// Run after a restore from backup: the numbers issued since may already be on signed documents.
import { pino } from 'pino';
import { migrationConfigSchema, parseConfig } from './config.js';
import { createOwnerDatabase } from './database/connection.js';
import { attributeToSetting, runCommand } from './runCommand.js';

// A type has no counter until its first record, which may be among the lost ones.
const ADVANCE_COUNTERS_SQL = `
  insert into serial_counters (project_id, type, last_number)
  select projects.id, record_types.type, ? from projects cross join record_types
  on conflict (project_id, type) do update
  set last_number = serial_counters.last_number + excluded.last_number`;

function parseSkipCount(argument = ''): number {
  if (!/^[1-9]\d{0,4}$/.test(argument)) {
    throw new Error(`The argument must be a count from 1 to 99999, received "${argument}".`);
  }
  return Number(argument);
}

await runCommand(async () => {
  const skipCount = parseSkipCount(process.argv[2]);
  const config = parseConfig(migrationConfigSchema, process.env);
  const ownerDatabase = createOwnerDatabase(config.MIGRATION_DATABASE_URL ?? config.DATABASE_URL);
  await ownerDatabase
    .raw(ADVANCE_COUNTERS_SQL, [skipCount])
    .catch(attributeToSetting('MIGRATION_DATABASE_URL'));
  await ownerDatabase.destroy();
  pino().info({ skipCount }, 'advanced every serial number counter');
});
