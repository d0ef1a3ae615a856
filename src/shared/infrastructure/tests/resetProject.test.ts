import { approvalCountTable } from '../database/schema';
import { storeRecords } from '../sync/recordCopies';
import { resetProject } from '../sync/resetProject';
import { createSyncFixture } from './createSyncFixture';

it('counts an approval that a push stored in the middle of a reset', async () => {
  const { database, projectId, syncEngine, addRecord } = await createSyncFixture('supervisor');
  // Their 100 timeline rows fill one batch, so the reset pauses after it has deleted the records.
  for (let index = 0; index < 50; index += 1) addRecord('qualityCheck', { status: 'rejected' });
  await syncEngine.pull();

  const reset = resetProject(database, projectId, 'role_changed');
  storeRecords(database, [addRecord('qualityCheck', { status: 'approved' })]);
  await reset;
  await syncEngine.pull();

  expect(database.select().from(approvalCountTable).all()).toMatchObject([{ approvedCount: 1 }]);
});
