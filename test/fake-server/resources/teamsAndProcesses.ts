import type { Role, WorkProcess } from '../../../src/shared/domain/models';
import { isSameName } from '../../../src/shared/domain/names';
import { getProcessName, getTeamName } from '../../../src/shared/domain/recordFields';
import { requireRole } from '../access';
import { createApiError } from '../errors';
import type { Call, Handlers } from '../operations';
import { deleteRow, getNextVersion, listProjectRows, listRows, requireRow, saveRow } from '../rows';

/** Records refer to these by name. */
type NamedEntity = 'workTeam' | 'workProcess';

interface NamedRow {
  projectId: string;
  name: string;
  version: number | null;
}

const EDITOR_ROLES: Record<NamedEntity, Role[]> = {
  workTeam: ['admin', 'contractor'],
  workProcess: ['admin', 'supervisor'],
};

function checkNameUnused(call: Call, entity: NamedEntity, { projectId, name }: NamedRow): void {
  const getName = entity === 'workTeam' ? getTeamName : getProcessName;
  const isInUse = listRows(call, 'record', projectId).some(
    record => record.status !== 'draft' && isSameName(getName(record), name),
  );
  if (isInUse) throw createApiError('name_in_use');
}

function createNextRow<Body extends NamedRow>(
  call: Call<Body>,
  entity: NamedEntity,
): Body & { id: string; version: number } {
  const { state, id, body } = call;
  requireRole(call, body.projectId, EDITOR_ROLES[entity]);
  const version = getNextVersion(call, entity);
  if (
    listRows(call, entity, body.projectId).some(
      row => row.id !== id && isSameName(row.name, body.name),
    )
  ) {
    throw createApiError('duplicate_name');
  }
  const stored = state[entity].get(id);
  if (stored && !isSameName(stored.name, body.name)) checkNameUnused(call, entity, stored);
  return { ...body, id, version };
}

function renameProcessReferences(
  call: Call,
  oldName: string,
  { projectId, name }: WorkProcess,
): void {
  const isOldName = (processName: string): boolean => isSameName(processName, oldName);
  for (const workItem of listRows(call, 'workItem', projectId)) {
    if (!isOldName(workItem.workProcess)) continue;
    saveRow(call, 'workItem', { ...workItem, workProcess: name, version: workItem.version + 1 });
  }
  for (const team of listRows(call, 'workTeam', projectId)) {
    if (!team.workProcesses.some(isOldName)) continue;
    const otherNames = team.workProcesses.filter(
      other => !isOldName(other) && !isSameName(other, name),
    );
    saveRow(call, 'workTeam', {
      ...team,
      workProcesses: [...otherNames, name],
      version: team.version + 1,
    });
  }
}

function deleteNamedRow(call: Call, entity: NamedEntity): void {
  const row = requireRow(call, entity, EDITOR_ROLES[entity]);
  checkNameUnused(call, entity, row);
  deleteRow(call, entity, row);
}

export const teamAndProcessHandlers: Handlers = {
  listWorkTeams: call => listProjectRows(call, 'workTeam'),
  saveWorkTeam: call => saveRow(call, 'workTeam', createNextRow(call, 'workTeam')),
  deleteWorkTeam: call => deleteNamedRow(call, 'workTeam'),
  listWorkProcesses: call => listProjectRows(call, 'workProcess'),
  saveWorkProcess(call) {
    const oldName = call.state.workProcess.get(call.id)?.name;
    const process = saveRow(call, 'workProcess', createNextRow(call, 'workProcess'));
    if (oldName && oldName !== process.name) renameProcessReferences(call, oldName, process);
    return process;
  },
  deleteWorkProcess: call => deleteNamedRow(call, 'workProcess'),
};
