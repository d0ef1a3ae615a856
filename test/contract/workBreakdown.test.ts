import { randomUUID } from 'node:crypto';

import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

const CASES: ContractCase[] = [
  [
    'a list of work items in pages',
    'success',
    async ({ admin, projectId }) => {
      const { nextCursor } = await admin.callOperation('listWorkItems', {
        id: projectId,
        query: { limit: '1' },
      });
      await admin.callOperation('listWorkItems', {
        id: projectId,
        query: { limit: '1', cursor: String(nextCursor) },
      });
    },
  ],
  [
    'a work item from a supervisor',
    'forbidden',
    ({ supervisor, unit }) =>
      supervisor.callOperation('saveWorkItem', { id: randomUUID(), body: unit }),
  ],
  [
    'an item under another item',
    'validation_failed',
    ({ admin, workItem }) =>
      admin.callOperation('saveWorkItem', {
        id: randomUUID(),
        body: { ...workItem, parentId: workItem.id },
      }),
  ],
  [
    'the deletion of a unit with children',
    'work_item_in_use',
    ({ admin, unit }) => admin.callOperation('deleteWorkItem', { id: unit.id }),
  ],
  [
    'the deletion of a work item with a record',
    'work_item_in_use',
    async ({ admin, workItem, addRecord }) => {
      await addRecord('patrol', 'draft');
      await admin.callOperation('deleteWorkItem', { id: workItem.id });
    },
  ],
  [
    'an edit of a deleted work item',
    'not_found',
    async ({ admin, workItem }) => {
      await admin.callOperation('deleteWorkItem', { id: workItem.id });
      await admin.callOperation('saveWorkItem', { id: workItem.id, body: workItem });
    },
  ],
  [
    'a contractor who adds and deletes a team',
    'success',
    async ({ contractor, projectId }) => {
      const { id } = await contractor.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'Rebar Team 1', roster: [{ name: 'Wang Fang' }] },
      });
      await contractor.callOperation('listWorkTeams', { id: projectId });
      await contractor.callOperation('deleteWorkTeam', { id });
    },
  ],
  [
    'a team from a supervisor',
    'forbidden',
    ({ supervisor, projectId }) =>
      supervisor.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'Team 1' },
      }),
  ],
  [
    'a team name that differs only in case and spaces',
    'duplicate_name',
    async ({ admin, projectId }) => {
      await admin.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'Team 1' },
      });
      await admin.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'team1' },
      });
    },
  ],
  [
    'a new name for a team that a record names',
    'name_in_use',
    async ({ admin, projectId, addRecord }) => {
      const team = await admin.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'Team 1' },
      });
      await addRecord('briefing', 'submitted', { extra: { teamName: team.name } });
      await admin.callOperation('saveWorkTeam', { id: team.id, body: { ...team, name: 'Team 2' } });
    },
  ],
  [
    'a supervisor who adds and deletes a process',
    'success',
    async ({ supervisor, projectId }) => {
      const { id } = await supervisor.callOperation('saveWorkProcess', {
        id: randomUUID(),
        body: { projectId, name: 'Earth fill', measurements: [{ name: 'Compaction' }] },
      });
      await supervisor.callOperation('listWorkProcesses', { id: projectId });
      await supervisor.callOperation('deleteWorkProcess', { id });
    },
  ],
  [
    'a new name for a process that a team and a work item name',
    'success',
    async ({ admin, projectId, workItem }) => {
      const process = await admin.callOperation('saveWorkProcess', {
        id: randomUUID(),
        body: { projectId, name: 'Fil' },
      });
      await admin.callOperation('saveWorkItem', {
        id: workItem.id,
        body: { ...workItem, workProcess: 'fil' },
      });
      await admin.callOperation('saveWorkTeam', {
        id: randomUUID(),
        body: { projectId, name: 'Team 1', workProcesses: ['Fil', 'Paving'] },
      });
      await admin.callOperation('saveWorkProcess', {
        id: process.id,
        body: { ...process, name: 'Fill' },
      });
      await admin.callOperation('listWorkTeams', { id: projectId });
      await admin.callOperation('listWorkItems', { id: projectId });
    },
  ],
  [
    'a process from a contractor',
    'forbidden',
    ({ contractor, projectId }) =>
      contractor.callOperation('saveWorkProcess', {
        id: randomUUID(),
        body: { projectId, name: 'Fill' },
      }),
  ],
  [
    'the deletion of a process that a record names',
    'name_in_use',
    async ({ admin, projectId, addRecord }) => {
      const { id, name } = await admin.callOperation('saveWorkProcess', {
        id: randomUUID(),
        body: { projectId, name: 'Fill' },
      });
      await addRecord('inspectionRequest', 'submitted', { extra: { processName: name } });
      await admin.callOperation('deleteWorkProcess', { id });
    },
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
