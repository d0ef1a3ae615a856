import type { Knex } from 'knex';
import type { ProjectWithRole } from '../../src/projects/schemas.js';
import type { QualityRecord } from '../../src/records/schemas.js';
import type { WorkItem } from '../../src/work-items/schemas.js';
import { TEST_LOGINS } from '../testLogins.js';
import { createSeedClient, type SeedClient } from './apiClient.js';

export interface SeedContext {
  apiUrl: string;
  /** Bypasses every policy and grant, for what the API cannot do, such as backdating. */
  ownerDatabase: Knex;
}

async function seedProject(admin: SeedClient): Promise<string> {
  const project = await admin.createResource<ProjectWithRole>('/projects', {
    name: 'Qingshan Expressway',
    code: 'QS-TJ2',
    startStake: 'K0+000',
    endStake: 'K18+600',
    contractorOrg: TEST_LOGINS.contractor.organisation,
    supervisorOrg: TEST_LOGINS.supervisor.organisation,
  });
  for (const role of ['contractor', 'supervisor'] as const) {
    await admin.createResource('/members', {
      projectId: project.id,
      inviteEmail: TEST_LOGINS[role].email,
      role,
    });
  }
  return project.id;
}

/** Returns the work item on which the records are written. */
async function seedWorkItems(admin: SeedClient, projectId: string): Promise<WorkItem> {
  const createWorkItem = (input: Partial<WorkItem>): Promise<WorkItem> =>
    admin.createResource('/work-items', {
      projectId,
      stakeFrom: 'K0+000',
      stakeTo: 'K18+600',
      ...input,
    });

  const subgrade = await createWorkItem({ level: 'unit', name: 'Subgrade' });
  const culverts = await createWorkItem({
    level: 'subunit',
    parentId: subgrade.id,
    name: 'Culverts',
  });
  await createWorkItem({
    level: 'item',
    parentId: culverts.id,
    name: 'Pipe culvert 3',
    stakeFrom: 'K5+120',
    stakeTo: 'K5+145',
  });
  const earthworks = await createWorkItem({
    level: 'subunit',
    parentId: subgrade.id,
    name: 'Earthworks',
  });
  return createWorkItem({
    level: 'item',
    parentId: earthworks.id,
    name: 'Embankment fill, section 2',
    stakeFrom: 'K3+200',
    stakeTo: 'K4+800',
    workProcess: 'Embankment fill',
  });
}

async function seedRecords(
  contractor: SeedClient,
  supervisor: SeedClient,
  workItem: WorkItem,
): Promise<void> {
  const { id: workItemId, projectId, stakeFrom, stakeTo, workProcess } = workItem;
  async function submitRecord(input: object): Promise<QualityRecord> {
    const draft = await contractor.createResource<QualityRecord>('/records', {
      projectId,
      workItemId,
      stakeFrom,
      stakeTo,
      ...input,
    });
    return contractor.applyAction(draft, 'submit');
  }

  const briefing = await submitRecord({
    type: 'briefing',
    title: 'Embankment fill briefing, Earthworks Team 1',
    extra: {
      topic: 'Lift thickness and compaction',
      attendees: ['Li Wei', 'Zhao Min'],
      workProcess,
      teamName: 'Earthworks Team 1',
    },
  });
  await supervisor.applyAction(briefing, 'approve');

  await submitRecord({
    type: 'firstPiece',
    title: 'Embankment trial section',
    checkpoints: [
      { label: 'Base cleared of topsoil and roots', result: 'pass' },
      { label: 'Loose lift no thicker than 30 cm', result: 'pass' },
    ],
    extra: { workProcess, teamName: 'Earthworks Team 1', briefingRecordId: briefing.id },
  });

  const teamFirstPiece = await submitRecord({
    type: 'teamFirstPiece',
    title: 'First lift by Earthworks Team 2',
    extra: { workProcess, teamName: 'Earthworks Team 2' },
  });
  await supervisor.applyAction(teamFirstPiece, 'return', {
    comment: 'Add the compaction readings for the left shoulder.',
  });
}

export async function seedDevDatabase({ apiUrl }: SeedContext): Promise<void> {
  await createSeedClient(apiUrl, TEST_LOGINS.adminWithoutProjects);
  const admin = await createSeedClient(apiUrl, TEST_LOGINS.admin);
  const workItem = await seedWorkItems(admin, await seedProject(admin));

  const contractor = await createSeedClient(apiUrl, TEST_LOGINS.contractor);
  const supervisor = await createSeedClient(apiUrl, TEST_LOGINS.supervisor);
  await seedRecords(contractor, supervisor, workItem);
}
