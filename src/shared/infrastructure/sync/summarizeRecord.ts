import type { QualityRecord } from '../../domain/models';
import { getNameKey } from '../../domain/names';
import { getProcessName, getTeamName } from '../../domain/recordFields';
import { getStakeMeters } from '../../domain/stakes';
import type { RecordSummary } from '../database/schema';

export function summarizeRecord(record: QualityRecord): RecordSummary {
  const lastAction = record.actions.at(-1);
  const lastSnapshot = record.actions.flatMap(action => action.snapshot ?? []).at(-1);
  const attachments = record.attachments.filter(attachment => !attachment.isRemoved);
  const processName = getProcessName(record);
  const teamName = getTeamName(record);
  return {
    id: record.id,
    projectId: record.projectId,
    type: record.type,
    status: record.status,
    serialNo: record.serialNo,
    title: record.title,
    searchText: `${record.title}\n${record.serialNo ?? ''}`.toLowerCase(),
    workItemId: record.workItemId,
    alignment: lastSnapshot?.alignment ?? '',
    fromMeters: getStakeMeters(record.stakeFrom),
    toMeters: getStakeMeters(record.stakeTo),
    occurredAt: record.type === 'standby' ? record.extra.startAt : record.occurredAt,
    endedAt: record.type === 'standby' ? record.extra.endAt : record.occurredAt,
    dueAt: record.dueAt,
    requestedFor: record.type === 'inspectionRequest' ? record.extra.requestedFor : null,
    statusChangedAt: lastAction?.at ?? record.updatedAt,
    lastActorId: lastAction?.actorId ?? record.createdBy,
    returnCount: record.actions.filter(({ action }) => action === 'return').length,
    createdBy: record.createdBy,
    version: record.version,
    processName,
    processKey: getNameKey(processName),
    teamName,
    teamKey: getNameKey(teamName),
    sourceRecordId: record.type === 'instruction' ? record.extra.sourceRecordId : null,
    coverPhotoId: attachments.find(attachment => attachment.kind === 'photo')?.id ?? null,
    attachmentCount: attachments.length,
    signatureCount: record.type === 'briefing' ? record.extra.signatures.length : 0,
  };
}
