import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type {
  AttachedFile,
  Drawing,
  SupervisionLogEntry,
  WorkProcess,
} from '../../src/shared/domain/models';
import {
  drawingTable,
  logEntryTable,
  memberTable,
  workProcessTable,
} from '../../src/shared/infrastructure/database/schema';
import {
  applyQueuedWrites,
  type WithOutboxState,
} from '../../src/shared/infrastructure/outbox/applyQueuedWrites';
import { NEW_VERSION } from '../../src/shared/infrastructure/outbox/operations';
import { DAY_MS } from '../fake-services/FakeClock';
import { createPutRequest } from '../support/outboxRequests';
import { computeSha256, createPdfBytes, encodeText } from '../support/sampleFiles';
import { enqueueTrackedWrite, type SimulatedPhone } from './SimulatedPhone';

// An edit appends its token to the text that the phone shows, so an overwritten edit leaves a gap.

/** A resource with this version gets no more edits, which keeps its text within the limit. */
const MAX_VERSION = 20;
const DRAWING_NUMBERS = ['D-01', 'D-02', 'D-03', 'D-04', 'D-05', 'D-06'];

function isEditable({
  version,
  outboxState = 'pending',
}: WithOutboxState<{ version: number }>): boolean {
  return outboxState === 'pending' && version < MAX_VERSION;
}

function listProcesses({ workspace: { database } }: SimulatedPhone): WorkProcess[] {
  const serverCopies = database.select().from(workProcessTable).all();
  return applyQueuedWrites(database, { entity: 'workProcess' }, serverCopies).filter(isEditable);
}

export function saveProcess(phone: SimulatedPhone): boolean {
  const id = randomUUID();
  const process = phone.random.pickItem([...listProcesses(phone), null]) ?? {
    id,
    projectId: phone.workItem.projectId,
    name: id,
    method: '',
    qualityRequirements: '',
    safetyMeasures: '',
    checkpoints: [],
    measurements: [],
    parameterNames: [],
    archived: false,
    version: NEW_VERSION,
  };
  enqueueTrackedWrite(phone, token =>
    createPutRequest('workProcess', { ...process, method: `${process.method} ${token}`.trim() }),
  );
  return true;
}

export function deleteProcess(phone: SimulatedPhone): boolean {
  const process = phone.random.pickItem(listProcesses(phone));
  if (!process) return false;
  enqueueTrackedWrite(phone, title => ({
    projectId: process.projectId,
    entityId: process.id,
    title,
    payload: { kind: 'delete', entity: 'workProcess' },
  }));
  return true;
}

function createLogEntry({ user, history, workItem }: SimulatedPhone): SupervisionLogEntry {
  const updatedAt = new Date(Date.now() - history.allocateNumber() * DAY_MS).toISOString();
  return {
    id: randomUUID(),
    projectId: workItem.projectId,
    authorId: user.id,
    authorName: '',
    date: updatedAt.slice(0, 'YYYY-MM-DD'.length),
    utcOffsetMinutes: 0,
    weather: '',
    temperatureC: null,
    activities: '',
    problems: '',
    actions: '',
    updatedAt,
    version: NEW_VERSION,
  };
}

export function saveLogEntry(phone: SimulatedPhone): boolean {
  const { database, userId } = phone.workspace;
  const serverCopies = database
    .select()
    .from(logEntryTable)
    .where(eq(logEntryTable.authorId, userId))
    .all();
  const entries = applyQueuedWrites(database, { entity: 'logEntry' }, serverCopies);
  const entry = phone.random.pickItem(entries.filter(isEditable)) ?? createLogEntry(phone);
  enqueueTrackedWrite(phone, token =>
    createPutRequest('logEntry', { ...entry, activities: `${entry.activities} ${token}`.trim() }),
  );
  return true;
}

export async function uploadDrawing(phone: SimulatedPhone): Promise<boolean> {
  const { attachmentStore, database, fileStore, serverClock, userId } = phone.workspace;
  const fileId = randomUUID();
  const bytes = new Uint8Array([...createPdfBytes(), ...encodeText(`%${fileId}\n%%EOF\n`)]);
  const file: AttachedFile = {
    id: fileId,
    kind: 'pdf',
    name: 'drawing.pdf',
    caption: '',
    sizeBytes: bytes.length,
    sha256: computeSha256(bytes),
    takenAt: serverClock.getTimestamp(),
  };
  await fileStore.writeBytes(attachmentStore.getPath(file), bytes);

  const number = phone.random.pickItem(DRAWING_NUMBERS) ?? '';
  const revisions = database
    .select()
    .from(drawingTable)
    .where(eq(drawingTable.number, number))
    .all();
  const drawing: Omit<Drawing, 'title'> = {
    id: randomUUID(),
    projectId: phone.workItem.projectId,
    folder: '',
    number,
    revision: String(phone.history.allocateNumber()),
    status: 'current',
    fileAttachmentId: file.id,
    fileSizeBytes: file.sizeBytes,
    supersedesDrawingId: revisions.findLast(({ status }) => status === 'current')?.id ?? null,
    createdBy: userId,
    createdByName: '',
    createdAt: file.takenAt,
  };
  enqueueTrackedWrite(phone, title => createPutRequest('drawing', { ...drawing, title }, [file]));
  return true;
}

export function changeReaderRole(phone: SimulatedPhone): boolean {
  const member = phone.workspace.database
    .select()
    .from(memberTable)
    .where(eq(memberTable.userId, phone.readerId))
    .get();
  if (!member) return false;
  const role = member.role === 'contractor' ? 'supervisor' : 'contractor';
  enqueueTrackedWrite(phone, () => createPutRequest('member', { ...member, role }));
  return true;
}
