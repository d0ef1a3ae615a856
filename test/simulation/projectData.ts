import type { Change, Member } from '../../src/shared/domain/models';
import type { LocalDatabase } from '../../src/shared/infrastructure/database/LocalDatabase';
import {
  drawingTable,
  logEntryTable,
  memberTable,
  recordDocumentTable,
  workProcessTable,
} from '../../src/shared/infrastructure/database/schema';
import { getSubmittedRecord } from '../../src/shared/infrastructure/sync/getSubmittedRecord';
import type { ContractUser } from '../contract/support/createContractProject';

type DataOf<Entity> = NonNullable<Extract<Change, { entity: Entity }>['data']>;

export type ProjectData = ReturnType<typeof readPhoneData>;

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => first.id.localeCompare(second.id));
}

export function readPhoneData(database: LocalDatabase) {
  const documents = database.select().from(recordDocumentTable).all();
  return {
    records: sortById(documents.map(document => document.data)),
    members: sortById<Member>(database.select().from(memberTable).all()),
    processes: sortById(database.select().from(workProcessTable).all()),
    logEntries: sortById(database.select().from(logEntryTable).all()),
    drawings: sortById(database.select().from(drawingTable).all()),
  };
}

/** Returns all that `user` may read, including any hidden draft that a phone left behind. */
export async function readServerData(user: ContractUser, projectId: string): Promise<ProjectData> {
  const changes: Change[] = [];
  let page = { items: changes, nextCursor: '', hasMore: true };
  while (page.hasMore) {
    page = await user.callOperation('listChanges', {
      id: projectId,
      query: { cursor: page.nextCursor, limit: '500' },
    });
    changes.push(...page.items);
  }
  const listRows = <Entity extends Change['entity']>(entity: Entity) =>
    sortById(
      changes.flatMap(change => (change.entity === entity && change.data) || []),
    ) as DataOf<Entity>[];
  return {
    records: listRows('record').map(getSubmittedRecord),
    members: listRows('member'),
    processes: listRows('workProcess'),
    logEntries: listRows('logEntry'),
    drawings: listRows('drawing'),
  };
}

/** Returns the token of every write that the data holds, as often as it occurs. */
export function listStoredTokens({
  records,
  processes,
  logEntries,
  drawings,
}: ProjectData): string[] {
  return [
    ...records.flatMap(record => record.actions.map(action => action.comment)),
    ...processes.flatMap(process => process.method.split(' ')),
    ...logEntries.flatMap(entry => entry.activities.split(' ')),
    ...drawings.map(drawing => drawing.title),
  ];
}
