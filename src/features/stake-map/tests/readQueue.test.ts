import { createPhone, createProjectFixture, openTestWorkspace } from '../../../../test';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { enqueueRead } from '../infrastructure/readQueue';

let database: LocalDatabase;

beforeEach(async () => {
  const { server, admin } = createProjectFixture();
  database = (await openTestWorkspace(createPhone(server, admin))).database;
});

it('runs a due timer between two reads', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await Promise.all([
    enqueueRead(database, () => events.push('first read')),
    enqueueRead(database, () => events.push('second read')),
  ]);

  expect(events).toEqual(['first read', 'timer', 'second read']);
});

it('rejects a read that is aborted in the queue', async () => {
  const controller = new AbortController();
  const result = enqueueRead(database, () => 'rows', controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});

it('continues after a read throws', async () => {
  const failedRead = enqueueRead(database, () => {
    throw new Error('disk I/O error');
  });
  await expect(failedRead).rejects.toThrow();

  expect(await enqueueRead(database, () => 'rows')).toBe('rows');
});
