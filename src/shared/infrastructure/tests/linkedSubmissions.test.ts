import { randomUUID } from 'node:crypto';

import { createRecordContent, createSubmitRequest } from '../../../../test';
import { createSyncFixture, type SyncFixture } from './createSyncFixture';

function createInstructionRequest({ workItem }: SyncFixture, sourceRecordId: string) {
  return createSubmitRequest(
    createRecordContent(workItem, 'instruction', { extra: { sourceRecordId } }),
  );
}

/** Queues a patrol, whose `requestPattern` the server refuses, and an instruction raised from it. */
async function refusePatrol(requestPattern: RegExp) {
  const fixture = await createSyncFixture('supervisor');
  const patrolRequest = createSubmitRequest(createRecordContent(fixture.workItem, 'patrol'));
  fixture.network.respondWithError(requestPattern, 'validation_failed');
  fixture.workspace.enqueueWrite(patrolRequest);
  await fixture.attemptWrite(createInstructionRequest(fixture, patrolRequest.entityId));
  return { ...fixture, patrolRequest };
}

it.each([/PUT/, /submit$/])(
  'holds back an instruction whose patrol is refused at %s, and names the cause',
  async requestPattern => {
    const { listOutbox } = await refusePatrol(requestPattern);

    expect(listOutbox()[1]).toMatchObject({
      state: 'failed',
      lastError: { code: 'linked_record_missing' },
    });
  },
);

it('uploads the instruction after its patrol is corrected', async () => {
  const { patrolRequest, attemptWrite, listRecords } = await refusePatrol(/PUT/);

  await attemptWrite(patrolRequest);

  expect(listRecords()).toMatchObject([
    { serialNo: 'PI-0001' },
    { serialNo: 'SI-0001', extra: { sourceRecordId: patrolRequest.entityId } },
  ]);
});

it('names the cause when the patrol was discarded', async () => {
  const fixture = await createSyncFixture('supervisor');

  await fixture.attemptWrite(createInstructionRequest(fixture, randomUUID()));

  expect(fixture.listOutbox()).toMatchObject([{ lastError: { code: 'linked_record_missing' } }]);
});

it('names the cause when the work item was deleted', async () => {
  const { server, admin, workItem, submitRecord, listOutbox } = await createSyncFixture();
  server.callOperation(admin, 'deleteWorkItem', { id: workItem.id });

  await submitRecord();

  expect(listOutbox()).toMatchObject([{ lastError: { code: 'work_item_missing' } }]);
});
