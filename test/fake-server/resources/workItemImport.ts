import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '../../../src/shared/domain/models';
import { checkProjectWritable, requireRole } from '../access';
import type { Call, Handlers } from '../operations';
import { saveRow } from '../rows';

function saveNewNodes(call: Call, nodes: ApiSchemas['ImportNode'][]): void {
  const ids: string[] = [];
  for (const node of nodes) {
    const { level, name, stakeFrom, stakeTo, alignment, code, workProcess } = node;
    const values = { level, name, stakeFrom, stakeTo, alignment, code, workProcess };
    const id = randomUUID();
    const parentId = ids[node.parentIndex ?? -1] ?? null;
    ids.push(id);
    if (!node.isNew) continue;
    saveRow(call, 'workItem', {
      ...values,
      id,
      parentId,
      projectId: call.id,
      archived: false,
      version: 1,
    });
  }
}

/** Only the real server parses sheets. Here the uploaded file is the JSON of its own report. */
export const workItemImportHandlers: Handlers = {
  importWorkItems(call) {
    requireRole(call, call.id, ['admin']);
    checkProjectWritable(call, call.id);
    const report = JSON.parse(Buffer.from(call.body.file).toString()) as ApiSchemas['ImportReport'];
    const isApplied = call.query.dryRun !== 'true' && report.errors.length === 0;
    if (isApplied) saveNewNodes(call, report.nodes);
    return { ...report, isApplied };
  },
};
