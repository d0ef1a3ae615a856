import { DAY_MS, MINUTE_MS } from '../../../../test';
import { createSyncFixture } from './createSyncFixture';

async function createFixtureWithClockAhead() {
  const fixture = await createSyncFixture();
  fixture.phone.clock.advanceTime(365 * DAY_MS);
  await fixture.syncEngine.pull();
  fixture.network.isOffline = true;
  return fixture;
}

it('corrects a wrong device clock after a restart without a network', async () => {
  const { server, restartWorkspace } = await createFixtureWithClockAhead();

  const { serverClock } = await restartWorkspace();

  expect(serverClock.getTimestamp()).toBe(server.clock.getTimestamp());
});

it('stops correcting a clock that the user has set right while offline', async () => {
  const { server, phone, workspace } = await createFixtureWithClockAhead();

  phone.clock.advanceTime(-365 * DAY_MS);

  expect(workspace.serverClock.getTimestamp()).toBe(server.clock.getTimestamp());
});

it('does not take a slow download for a wrong clock', async () => {
  const { server, network, workspace, addDrawing } = await createSyncFixture();
  const { fileAttachmentId } = addDrawing();
  network.interceptRequests(/attachments/, ({ forwardRequest }) =>
    forwardRequest().finally(() => server.clock.advanceTime(17 * MINUTE_MS)),
  );

  await workspace.attachmentStore.fetchFile({ id: fileAttachmentId, kind: 'pdf' }, 'original');

  expect(workspace.serverClock.getOffsetMs()).toBe(0);
});
