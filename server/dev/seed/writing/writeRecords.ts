import { randomUUID } from 'node:crypto';
import type { Attachment } from '../../../src/attachments/schemas.js';
import type { RequestedAction } from '../../../src/records/actionSchemas.js';
import type { QualityRecord, RecordType } from '../../../src/records/schemas.js';
import { formatStake } from '../../../src/stakes.js';
import { renderPhoto } from '../files/photos.js';
import { addMinutes } from '../planning/calendar.js';
import type { FilePlan, RecordPlan, WorkItemPlan } from '../planning/plans.js';
import { getSubmissionTime, scheduleActions } from '../planning/schedule.js';
import { getCoordinates } from '../planning/stakes.js';
import type { SeedClient } from './apiClient.js';
import type { ProjectContext } from './context.js';

interface RecordContext extends ProjectContext {
  workItemIds: Map<WorkItemPlan, string>;
  writtenRecords: QualityRecord[];
}

/** A record refers only to records of earlier batches. */
const TYPE_BATCHES: RecordType[][] = [
  ['briefing', 'patrol'],
  ['firstPiece', 'instruction'],
  [
    'teamFirstPiece',
    'inspectionRequest',
    'concealedWork',
    'qualityCheck',
    'completionTest',
    'standby',
  ],
];
const SUPERVISOR_TYPES: RecordType[] = ['standby', 'patrol', 'instruction'];
const PHOTO_AGE_MINUTES = 12;

function getActor(
  { clients }: RecordContext,
  plan: RecordPlan,
  action: RequestedAction,
): SeedClient {
  const isContractorAction =
    action === 'reply' || (action === 'submit' && !SUPERVISOR_TYPES.includes(plan.content.type));
  const role = isContractorAction ? 'contractor' : 'supervisor';
  return clients[plan[role] ?? role];
}

/** Finds the records that `plan` follows. The API ignores references that its type doesn't have. */
function findReferences({ writtenRecords }: RecordContext, plan: RecordPlan): object {
  const { extra = {} } = plan.content;
  const teamName = 'teamName' in extra ? extra.teamName : undefined;
  const approvedRecords = writtenRecords.filter(
    record =>
      record.status === 'approved' &&
      new Date(record.occurredAt) < plan.occurredAt &&
      'workProcess' in record.extra &&
      record.extra.workProcess === plan.workItem.process?.name,
  );
  return {
    briefingRecordId: approvedRecords.findLast(
      record => record.type === 'briefing' && record.extra.teamName === teamName,
    )?.id,
    sampleRecordId: approvedRecords.findLast(record => record.type === 'firstPiece')?.id,
    sourceRecordId: writtenRecords.find(record => record.title === plan.sourceTitle)?.id,
  };
}

function buildRecordInput(context: RecordContext, plan: RecordPlan): object {
  const [fromMeters, toMeters] = plan.range ?? plan.workItem.range;
  const hasPosition = Boolean(plan.files?.length) && !plan.workItem.alignment;
  return {
    projectId: context.projectId,
    workItemId: context.workItemIds.get(plan.workItem),
    stakeFrom: formatStake(fromMeters),
    stakeTo: formatStake(toMeters),
    ...(hasPosition && getCoordinates(fromMeters)),
    title: plan.title,
    description: plan.description,
    occurredAt: plan.occurredAt,
    dueAt: plan.dueAt,
    ...plan.content,
    extra: { ...plan.content.extra, ...findReferences(context, plan) },
  };
}

async function uploadRecordFile(
  actor: SeedClient,
  record: QualityRecord,
  file: FilePlan,
  takenAt: Date,
): Promise<Attachment> {
  const fields = {
    id: randomUUID(),
    projectId: record.projectId,
    recordId: record.id,
    kind: file.kind,
    takenAt: takenAt.toISOString(),
  };
  if (file.kind === 'pdf') {
    return actor.callOperation('uploadAttachment', {
      body: { ...fields, name: file.name },
      file: await file.renderPdf(),
    });
  }
  const { subject, variantIndex, caption } = file;
  const name = `${subject}-${variantIndex + 1}.jpg`;
  return actor.callOperation('uploadAttachment', {
    body: { ...fields, name, caption },
    file: await renderPhoto(subject, variantIndex),
  });
}

async function writeRecord(context: RecordContext, plan: RecordPlan): Promise<QualityRecord> {
  const { ownerDatabase } = context;
  const author = getActor(context, plan, 'submit');
  let record = await author.callOperation<QualityRecord>('saveRecord', {
    body: buildRecordInput(context, plan),
  });
  const actions = scheduleActions(plan);

  for (const { action, at, comment, content, files = [] } of actions) {
    const actor = getActor(context, plan, action);
    if (content) {
      const body = { ...buildRecordInput(context, { ...plan, content }), version: record.version };
      record = await actor.callOperation('saveRecord', { id: record.id, body });
    }
    const uploadedIds: string[] = [];
    for (const file of files) {
      const takenAt = addMinutes(at, -PHOTO_AGE_MINUTES);
      uploadedIds.push((await uploadRecordFile(actor, record, file, takenAt)).id);
    }
    // Without the list, a submission holds all of the record's files.
    const attachmentIds = action === 'reply' ? uploadedIds : undefined;
    record = await actor.callOperation(`${action}Record`, {
      id: record.id,
      body: { version: record.version, comment, attachmentIds },
    });
    await ownerDatabase('approval_actions')
      .where({ record_id: record.id, record_version: record.version })
      .update({ at });
  }

  await ownerDatabase('quality_records')
    .where({ id: record.id })
    .update({ updated_at: actions.at(-1)?.at ?? plan.occurredAt });
  return record;
}

/** Writes each type in order of submission, so that serial numbers follow the dates. */
export async function writeRecords(
  projectContext: ProjectContext,
  workItemIds: Map<WorkItemPlan, string>,
  plans: RecordPlan[],
): Promise<void> {
  const context: RecordContext = { ...projectContext, workItemIds, writtenRecords: [] };
  const sortedPlans = plans.toSorted(
    (first, second) => getSubmissionTime(first).getTime() - getSubmissionTime(second).getTime(),
  );

  async function writeRecordsOfType(type: RecordType): Promise<void> {
    for (const plan of sortedPlans.filter(({ content }) => content.type === type)) {
      context.writtenRecords.push(await writeRecord(context, plan));
    }
  }
  for (const types of TYPE_BATCHES) {
    await Promise.all(types.map(writeRecordsOfType));
  }
}
