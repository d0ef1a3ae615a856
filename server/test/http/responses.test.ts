import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/databaseServer.js';
import { createApp, createHttpServer } from '../../src/app.js';
import { createApiDatabase } from '../../src/database/connection.js';
import { anonymous, createUser, expectError } from '../support/client.js';
import { generateDatabaseName } from '../support/databaseNames.js';
import { createProjectFixture } from '../support/projects.js';
import { putNewRecord } from '../support/records.js';
import { logLines, ownerDatabase, services } from '../support/testServer.js';

describe('response headers', () => {
  it.each([
    ['/health', 200],
    ['/me', 401],
    ['/unknown', 404],
  ])('forbid caching and report the server time on %s with status %i', async (url, status) => {
    const { headers } = await anonymous.get(url).expect(status);

    expect(headers['cache-control']).toBe('no-store');
    expect(headers['x-server-time']).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
  });
});

describe('GET /health', () => {
  it('returns 503 when the database does not answer', async () => {
    const database = createApiDatabase(getDatabaseUrl(generateDatabaseName()));
    onTestFinished(() => database.destroy());

    const response = await supertest(createApp({ ...services, database })).get('/health');

    expectError(response, 503, 'database_unavailable');
  });
});

describe('an unexpected database error', () => {
  async function sendFailingRequest() {
    const { contractor } = await createProjectFixture();
    // PostgreSQL quotes the title in the message of the failed cast.
    await ownerDatabase.raw(
      'alter table quality_records add constraint failing check (title::integer > 0)',
    );
    onTestFinished(() => ownerDatabase.raw('alter table quality_records drop constraint failing'));
    return { contractor, response: await putNewRecord(contractor, { title: 'Confidential' }) };
  }

  it('returns a coded 500 without its cause', async () => {
    const { response } = await sendFailingRequest();

    expectError(response, 500, 'internal_error');
    expect(response.text).not.toContain('Confidential');
  });

  it('is logged by SQLSTATE, without the token or record text', async () => {
    const { contractor } = await sendFailingRequest();

    const log = logLines.join('');
    expect(log).toContain('22P02');
    expect(log).not.toContain('Confidential');
    expect(log).not.toContain(contractor.token);
  });
});

it('allows a request the time that 50 MB take at 50 kB/s', () => {
  const uploadTimeMs = ((50 * 1_048_576) / 50_000) * 1000;

  expect(createHttpServer(createApp(services)).requestTimeout).toBeGreaterThan(uploadTimeMs);
});

it('recovers after its database connections are terminated', async () => {
  const user = await createUser();
  const { rows } = await user.executeSql('select pg_backend_pid() as pid');

  await ownerDatabase.raw('select pg_terminate_backend(?, 5000)', [rows[0].pid]);

  expect((await user.get('/me')).status).toBe(200);
});
