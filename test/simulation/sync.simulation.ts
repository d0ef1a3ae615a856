import { CONTRACTOR_TYPES } from '../../src/shared/domain/recordFields';
import {
  approvalCountTable,
  unverifiedWriteTable,
} from '../../src/shared/infrastructure/database/schema';
import { getOperationFiles } from '../../src/shared/infrastructure/outbox/operations';
import { listOutboxItems } from '../../src/shared/infrastructure/outbox/outboxStore';
import { TemporaryServer } from '../real-server/TemporaryServer';
import { runCleanups } from '../support/cleanup';
import { RECORD_TYPES } from '../support/recordSamples';
import { computeSha256 } from '../support/sampleFiles';
import type { Write } from './History';
import { listStoredTokens, type ProjectData, readPhoneData, readServerData } from './projectData';
import { hasRefusalCause } from './refusalCauses';
import { runSimulation } from './runSimulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 600);

// Every injected fault creates several errors, and Jest maps 100 frames of each to their source.
Error.stackTraceLimit = 3;
jest.setTimeout(180_000 + OPERATION_COUNT * 200);

let server: TemporaryServer;
let simulation: Awaited<ReturnType<typeof runSimulation>>;
let serverData: ProjectData;
let writes: Write[];
let acceptedWrites: Write[];

function printSummary(durationMs: number): void {
  const counts = {
    ...simulation.history.countByEvent,
    acceptedWrite: acceptedWrites.length,
    refusedWrite: writes.length - acceptedWrites.length,
    storedRecord: serverData.records.length,
    storedFile: getAcceptedFiles().size,
  };
  const lines = Object.entries(counts).map(([name, count]) => `${name} ${count}`);
  const seconds = Math.round(durationMs / 1_000);
  process.stdout.write(
    `Seed ${SEED}, ${OPERATION_COUNT} operations, ${seconds} s: ${lines.sort().join(', ')}\n`,
  );
}

function getAcceptedFiles() {
  const files = acceptedWrites.flatMap(write => getOperationFiles(write.payload));
  return new Map(files.map(file => [file.id, file]));
}

beforeAll(async () => {
  const startMs = Date.now();
  server = new TemporaryServer();
  await server.start();
  simulation = await runSimulation(server, SEED, OPERATION_COUNT);
  serverData = await readServerData(simulation.admin, simulation.projectId);
  writes = [...simulation.history.writeByItemId.values()];
  acceptedWrites = writes.filter(write => !write.refusedItem);
  printSummary(Date.now() - startMs);
});

afterAll(async () => {
  runCleanups();
  await server.stop();
});

it('covers uploads and conflicts', () => {
  expect(getAcceptedFiles().size).toBeGreaterThan(0);
  expect(writes.some(write => write.refusedItem?.state === 'conflict')).toBe(true);
});

it('leaves no write waiting to upload', () => {
  const pendingItems = simulation.phones.flatMap(({ workspace }) =>
    listOutboxItems(workspace.database, { states: ['pending'] }),
  );

  expect(pendingItems).toEqual([]);
});

it('stores every accepted write exactly once, and no refused one', () => {
  const deletions = acceptedWrites.filter(write => write.payload.kind === 'delete');
  const deletedIds = new Set(deletions.map(write => write.entityId));
  const expectedTokens = acceptedWrites
    .filter(write => write.payload.entity !== 'member' && !deletedIds.has(write.entityId))
    .map(write => write.token);

  expect(listStoredTokens(serverData).sort()).toEqual(expectedTokens.sort());
});

it('stores every submission, decision and reply on its record with its own text and files', () => {
  const actions = serverData.records.flatMap(record => record.actions);
  const actionByToken = new Map(actions.map(action => [action.comment, action]));

  for (const { token, entityId, payload } of acceptedWrites) {
    if (payload.entity !== 'record') continue;
    expect(actionByToken.get(token)).toMatchObject({
      recordId: entityId,
      attachmentIds: getOperationFiles(payload).map(file => file.id),
      ...(payload.kind === 'action'
        ? { action: payload.action }
        : { snapshot: { description: token } }),
    });
  }
});

it('stores every file exactly once', () => {
  const storedIds = [
    ...serverData.records.flatMap(record => record.attachments.map(({ id }) => id)),
    ...serverData.drawings.map(drawing => drawing.fileAttachmentId),
  ];

  expect(storedIds.sort()).toEqual([...getAcceptedFiles().keys()].sort());
});

it('serves every file with the bytes that were attached', async () => {
  for (const { id, sha256 } of getAcceptedFiles().values()) {
    const bytes: unknown = await simulation.admin.callOperation('downloadAttachment', { id });

    expect(computeSha256(bytes as Uint8Array)).toBe(sha256);
  }
});

it('leaves no file with other bytes on a phone', () => {
  const files = [...getAcceptedFiles().values()];

  const damagedFiles = simulation.phones.flatMap(({ services, workspace }) =>
    files.filter(file => {
      const bytes = services.fileStore.bytesByPath.get(workspace.attachmentStore.getPath(file));
      return bytes && computeSha256(bytes) !== file.sha256;
    }),
  );

  expect(damagedFiles).toEqual([]);
});

it('numbers the records of each type without a gap', () => {
  for (const type of RECORD_TYPES) {
    const numbers = serverData.records
      .filter(record => record.type === type)
      .map(record => Number(record.serialNo?.split('-')[1]))
      .sort((first, second) => first - second);

    expect(numbers).toEqual(numbers.map((_number, index) => index + 1));
  }
});

it('refuses a write only because of another write', () => {
  const falseRefusals = writes.filter(
    write => write.refusedItem && !hasRefusalCause(write, writes),
  );

  expect(falseRefusals.map(write => write.refusedItem)).toEqual([]);
});

it('leaves every phone with the server’s data', async () => {
  for (const { user, workspace } of simulation.phones) {
    expect(readPhoneData(workspace.database)).toEqual(
      await readServerData(user, simulation.projectId),
    );
  }
});

it('counts each approval once on every phone', () => {
  for (const { workspace } of simulation.phones) {
    const approvedRecords = readPhoneData(workspace.database).records.filter(
      ({ status, type }) => status === 'approved' && CONTRACTOR_TYPES.includes(type),
    );

    const counts = workspace.database.select().from(approvalCountTable).get();

    expect(counts?.approvedCount ?? 0).toBe(approvedRecords.length);
  }
});

it('finds every accepted write in the change feed', () => {
  const unverifiedWrites = simulation.phones.flatMap(({ workspace }) =>
    workspace.database.select().from(unverifiedWriteTable).all(),
  );

  expect(unverifiedWrites).toEqual([]);
});

it('downloads the project only once unless the user’s role changes', () => {
  for (const { role, services } of simulation.phones) {
    if (role !== 'reader') expect(services.network.listRequests(/changes\?limit/)).toHaveLength(1);
  }
});
