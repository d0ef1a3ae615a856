import { randomUUID } from 'node:crypto';

import type { ContractProject } from './support/createContractProject';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

function addLogEntry({ supervisor, projectId }: ContractProject, date = '2025-03-16') {
  return supervisor.callOperation('saveLogEntry', {
    id: randomUUID(),
    body: { projectId, date, temperatureC: -5 },
  });
}

const CASES: ContractCase[] = [
  [
    'an edit by the author',
    'success',
    async project => {
      const entry = await addLogEntry(project);
      await project.supervisor.callOperation('saveLogEntry', {
        id: entry.id,
        body: { ...entry, weather: 'Snow' },
      });
      await project.admin.callOperation('listLogEntries', { id: project.projectId });
    },
  ],
  [
    'an edit by another supervisor',
    'forbidden',
    async project => {
      const entry = await addLogEntry(project);
      const otherSupervisor = await project.addMember('supervisor');
      await otherSupervisor.callOperation('saveLogEntry', { id: entry.id, body: entry });
    },
  ],
  [
    'a second entry for one day',
    'duplicate_log_entry',
    async project => {
      await addLogEntry(project);
      await addLogEntry(project);
    },
  ],
  ['an entry for a future day', 'validation_failed', project => addLogEntry(project, '2999-01-01')],
  [
    'a contractor who lists the log',
    'forbidden',
    ({ contractor, projectId }) => contractor.callOperation('listLogEntries', { id: projectId }),
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});
