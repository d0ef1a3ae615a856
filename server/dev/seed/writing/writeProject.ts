import type { LogEntry } from '../../../src/log-entries/schemas.js';
import type { ProjectWithRole } from '../../../src/projects/schemas.js';
import { formatStake } from '../../../src/stakes.js';
import type { WorkItem } from '../../../src/work-items/schemas.js';
import { TEST_LOGINS } from '../../testLogins.js';
import type { LogEntryPlan, ProjectPlan, WorkItemPlan } from '../planning/plans.js';
import { flattenWorkItems } from '../planning/workItems.js';
import type { ProjectContext, SeedContext } from './context.js';
import { writeDrawings } from './writeDrawings.js';
import { writeRecords } from './writeRecords.js';

async function createProject({ clients }: SeedContext, plan: ProjectPlan): Promise<string> {
  const { id: projectId } = await clients.admin.callOperation<ProjectWithRole>('saveProject', {
    body: {
      name: plan.name,
      code: plan.code,
      startStake: formatStake(plan.range[0]),
      endStake: formatStake(plan.range[1]),
      contractorOrg: TEST_LOGINS.contractor.organisation,
      supervisorOrg: TEST_LOGINS.supervisor.organisation,
    },
  });
  for (const member of plan.members) {
    await clients.admin.callOperation('saveMember', { body: { projectId, ...member } });
  }
  // Listing the projects accepts the invitations.
  await Promise.all(Object.values(clients).map(client => client.callOperation('listProjects')));
  return projectId;
}

async function writeProcessesAndTeams(
  { clients, projectId }: ProjectContext,
  plan: ProjectPlan,
): Promise<void> {
  const processes = new Set(flattenWorkItems(plan.units).flatMap(({ process }) => process ?? []));
  for (const process of processes) {
    const { name, method, qualityRequirements, safetyMeasures, checkpoints, measurements } =
      process;
    await clients.admin.callOperation('saveWorkProcess', {
      body: {
        projectId,
        name,
        method,
        qualityRequirements,
        safetyMeasures,
        checkpoints,
        measurements,
        parameterNames: Object.keys(process.parameters),
      },
    });
  }
  for (const team of plan.teams) {
    await clients.admin.callOperation('saveWorkTeam', {
      body: {
        projectId,
        name: team.name,
        leader: team.roster[0]?.name,
        roster: team.roster,
        workProcesses: team.processes
          .filter(process => processes.has(process))
          .map(({ name }) => name),
      },
    });
  }
}

/** Returns the id of each work item. Codes follow the tree: 01, 01-01, 01-01-01. */
async function writeWorkItems(
  { clients, projectId }: ProjectContext,
  units: WorkItemPlan[],
): Promise<Map<WorkItemPlan, string>> {
  const workItemIds = new Map<WorkItemPlan, string>();

  async function writeSiblings(siblings: WorkItemPlan[], parent?: WorkItem): Promise<void> {
    for (const [index, plan] of siblings.entries()) {
      const ordinal = String(index + 1).padStart(2, '0');
      const workItem = await clients.admin.callOperation<WorkItem>('saveWorkItem', {
        body: {
          projectId,
          parentId: parent?.id,
          level: plan.level,
          name: plan.name,
          code: parent ? `${parent.code}-${ordinal}` : ordinal,
          alignment: plan.alignment,
          stakeFrom: formatStake(plan.range[0]),
          stakeTo: formatStake(plan.range[1]),
          workProcess: plan.process?.name,
        },
      });
      workItemIds.set(plan, workItem.id);
      await writeSiblings(plan.children ?? [], workItem);
    }
  }
  await writeSiblings(units);
  return workItemIds;
}

async function writeLogEntries(
  { clients, ownerDatabase, projectId }: ProjectContext,
  plans: LogEntryPlan[],
): Promise<void> {
  for (const plan of plans) {
    const { id } = await clients.supervisor.callOperation<LogEntry>('saveLogEntry', {
      body: {
        projectId,
        ...plan,
      },
    });
    await ownerDatabase('log_entries')
      .where({ id })
      .update({ updated_at: new Date(`${plan.date}T18:00`) });
  }
}

export async function writeProject(seedContext: SeedContext, plan: ProjectPlan): Promise<void> {
  const context = { ...seedContext, projectId: await createProject(seedContext, plan) };
  const [workItemIds] = await Promise.all([
    writeWorkItems(context, plan.units),
    writeProcessesAndTeams(context, plan),
    writeDrawings(context, plan),
    writeLogEntries(context, plan.logEntries ?? []),
  ]);
  await writeRecords(context, workItemIds, plan.records);
}
