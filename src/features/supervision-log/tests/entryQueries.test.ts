import { randomUUID } from 'node:crypto';

import {
  createPhone,
  createProjectFixture,
  createPutRequest,
  openTestWorkspace,
} from '../../../../test';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import { listMonthEntries } from '../infrastructure/entryQueries';

it.each([480, -300])(
  'keeps the date of an entry at UTC offset %i through two syncs',
  async utcOffsetMinutes => {
    const { server, supervisor, projectId, addLogEntry } = createProjectFixture();
    const entry = {
      ...addLogEntry({ date: '2027-01-10' }),
      id: randomUUID(),
      version: NEW_VERSION,
    };
    const { database, enqueueWrite, syncEngine } = await openTestWorkspace(
      createPhone(server, supervisor),
    );
    enqueueWrite(createPutRequest('logEntry', { ...entry, date: '2027-03-01', utcOffsetMinutes }));

    await syncEngine.syncNow();
    await syncEngine.syncNow();

    expect(listMonthEntries(database, projectId, '2027-03')).toEqual([
      { ...server.state.logEntry.get(entry.id), date: '2027-03-01' },
    ]);
  },
);
