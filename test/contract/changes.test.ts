import { randomUUID } from 'node:crypto';

import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

const CASES: ContractCase[] = [
  [
    'a first pull in pages',
    'success',
    async ({ admin, projectId }) => {
      const { nextCursor } = await admin.callOperation('listChanges', {
        id: projectId,
        query: { limit: '3' },
      });
      await admin.callOperation('listChanges', {
        id: projectId,
        query: { limit: '3', cursor: nextCursor },
      });
    },
  ],
  [
    'a pull with nothing new',
    'success',
    async ({ admin, projectId }) => {
      const { nextCursor } = await admin.callOperation('listChanges', { id: projectId });
      await admin.callOperation('listChanges', { id: projectId, query: { cursor: nextCursor } });
    },
  ],
  [
    'a pull after an edit and a deletion',
    'success',
    async ({ admin, projectId, unit, workItem }) => {
      const { nextCursor } = await admin.callOperation('listChanges', { id: projectId });
      await admin.callOperation('deleteWorkItem', { id: workItem.id });
      await admin.callOperation('saveWorkItem', { id: unit.id, body: unit });
      await admin.callOperation('listChanges', { id: projectId, query: { cursor: nextCursor } });
    },
  ],
  [
    'each role’s pull of a draft and a log entry',
    'success',
    async ({ admin, contractor, supervisor, projectId, addRecord }) => {
      await addRecord('briefing', 'draft', { photoCount: 1 });
      await supervisor.callOperation('saveLogEntry', {
        id: randomUUID(),
        body: { projectId, date: '2025-03-16' },
      });
      for (const user of [admin, contractor, supervisor])
        await user.callOperation('listChanges', { id: projectId });
    },
  ],
  [
    'a pull after a role change',
    'success',
    async ({ contractor, projectId }) => {
      const { nextCursor } = await contractor.callOperation('listChanges', { id: projectId });
      await contractor.changeRole('supervisor');
      await contractor.callOperation('listChanges', {
        id: projectId,
        query: { cursor: nextCursor },
      });
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
