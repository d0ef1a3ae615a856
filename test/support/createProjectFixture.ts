import { randomUUID } from 'node:crypto';

import type { ApiSchemas, RoadProject, WorkItem } from '../../src/shared/domain/models';
import { FakeServer, type TestUser } from '../fake-server/FakeServer';
import { createRecordBuilders } from './recordBuilders';
import {
  createMemberBuilders,
  createSetupBuilders,
  ORGANISATIONS,
  signInAs,
} from './resourceBuilders';

type ProjectFields = Partial<ApiSchemas['ProjectInput']>;

export type ProjectFixture = ReturnType<typeof createProjectFixture>;

/**
 * Creates a project with one member per role, a unit and a work item in it. Pass the `server` of
 * another fixture, and a `code`, for a second project with the same members.
 */
export function createProjectFixture({
  server = new FakeServer(),
  ...projectFields
}: ProjectFields & { server?: FakeServer } = {}) {
  const admin = signInAs(server, 'admin', 'Anna Zhou');
  const projectId: string = randomUUID();
  const project = server.callOperation(admin, 'saveProject', {
    id: projectId,
    body: {
      name: 'East Ring Road',
      code: 'ERR-1',
      startStake: 'K0+000',
      endStake: 'K20+000',
      contractorOrg: ORGANISATIONS.contractor,
      supervisorOrg: ORGANISATIONS.supervisor,
      ...projectFields,
    },
  });
  const memberBuilders = createMemberBuilders(server, admin, projectId);
  const contractor = memberBuilders.addMember('contractor', 'Li Wei');
  const supervisor = memberBuilders.addMember('supervisor', 'Chen Jing');
  const unit = addWorkItem({
    level: 'unit',
    name: 'River Bridge',
    stakeFrom: 'K1+000',
    stakeTo: 'K5+000',
  });
  const workItem = addWorkItem({ name: 'Pier caps' });

  function addWorkItem({
    level = 'item',
    ...fields
  }: Partial<ApiSchemas['WorkItemInput']> = {}): WorkItem {
    const parentId = level === 'unit' ? null : unit.id;
    const body = {
      projectId,
      parentId,
      level,
      name: 'Bored piles',
      stakeFrom: 'K2+000',
      stakeTo: 'K4+000',
      ...fields,
    };
    return server.callOperation(admin, 'saveWorkItem', { id: randomUUID(), body });
  }

  function addLogEntry({
    author = supervisor,
    ...fields
  }: Partial<ApiSchemas['LogEntryInput']> & { author?: TestUser } = {}) {
    const body = { projectId, date: '2027-03-16', utcOffsetMinutes: 480, ...fields };
    return server.callOperation(author, 'saveLogEntry', { id: randomUUID(), body });
  }

  function updateProject(fields: ProjectFields): RoadProject {
    const body = { ...project, ...server.state.project.get(projectId), ...fields };
    return server.callOperation(admin, 'saveProject', { id: projectId, body });
  }

  return {
    server,
    project,
    projectId,
    admin,
    contractor,
    supervisor,
    unit,
    workItem,
    addWorkItem,
    addLogEntry,
    updateProject,
    ...memberBuilders,
    ...createSetupBuilders(server, admin, projectId),
    ...createRecordBuilders({ server, contractor, supervisor, workItem }),
  };
}
