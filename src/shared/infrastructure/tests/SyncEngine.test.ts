import { DAY_MS, HOUR_MS, openTestWorkspace } from '../../../../test';
import { listOutboxItems } from '../outbox/outboxStore';
import { createSyncFixture, flushPromises, listStoredRecords } from './createSyncFixture';

const STEP_MS = 5_000;

async function startEngine() {
  const fixture = await createSyncFixture();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  fixture.syncEngine.start(fixture.phone.deviceEvents);
  await flushPromises();

  async function advanceTime(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      fixture.server.clock.advanceTime(STEP_MS);
      jest.advanceTimersByTime(STEP_MS);
      await flushPromises();
    }
  }
  return { ...fixture, advanceTime };
}

describe('retries', () => {
  it('follow after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const { server, network, submitRecord, advanceTime } = await startEngine();
    const startMs = server.clock.getTimeMs();
    const attemptSeconds: number[] = [];
    const refuseAttempt = () => {
      attemptSeconds.push((server.clock.getTimeMs() - startMs) / 1_000);
      return { status: 502, headers: {}, body: '' };
    };
    network.interceptRequests(/PUT/, refuseAttempt, Infinity);

    await submitRecord();
    await advanceTime(1_400_000);

    expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1_355]);
  });

  it('run at once when a network appears', async () => {
    const { phone, network, submitRecord, listOutbox } = await startEngine();
    network.dropRequest(/PUT/);
    await submitRecord();

    phone.deviceEvents.emitNetworkChange();
    await flushPromises();

    expect(listOutbox()).toEqual([]);
  });

  it('run at once when the app returns to the foreground', async () => {
    const { phone, network, submitRecord, listOutbox } = await startEngine();
    network.dropRequest(/PUT/);
    await submitRecord();
    phone.deviceEvents.emitForegroundChange(false);

    phone.deviceEvents.emitForegroundChange(true);
    await flushPromises();

    expect(listOutbox()).toEqual([]);
  });

  it('run on time after a clock that was a year ahead is corrected', async () => {
    const { phone, network, submitRecord, advanceTime, listOutbox } = await startEngine();
    phone.clock.advanceTime(365 * DAY_MS);
    network.dropRequest(/PUT/);
    await submitRecord();

    phone.clock.advanceTime(-365 * DAY_MS);
    await advanceTime(5_000);

    expect(listOutbox()).toEqual([]);
  });

  it('continue after a request that never settles', async () => {
    const { network, submitRecord, advanceTime, listRecords } = await startEngine();
    network.holdResponse(/PUT/);
    void submitRecord();
    await flushPromises();

    await advanceTime(35_000);

    expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('polling', () => {
  it('brings another user’s record within 30 s', async () => {
    const { database, addRecord, advanceTime } = await startEngine();
    addRecord('patrol');

    await advanceTime(30_000);

    expect(listStoredRecords(database)).toHaveLength(1);
  });

  it('stops in the background', async () => {
    const { phone, network, advanceTime } = await startEngine();
    const requestCount = network.listRequests().length;

    phone.deviceEvents.emitForegroundChange(false);
    await advanceTime(HOUR_MS);

    expect(network.listRequests()).toHaveLength(requestCount);
  });

  it('follows the API’s reachability without any event from the system', async () => {
    const { network, workspace, advanceTime } = await startEngine();

    network.isOffline = true;
    await advanceTime(30_000);
    expect(workspace.statusStore.getStatus().isOffline).toBe(true);

    network.isOffline = false;
    await advanceTime(30_000);
    expect(workspace.statusStore.getStatus().isOffline).toBe(false);
  });
});

describe('the session', () => {
  it.each([401, 403])('survives a captive portal’s %d', async status => {
    const { network, workspace, syncEngine } = await createSyncFixture();
    network.respondWithHtml(/./, status);

    await syncEngine.pull();

    expect(workspace.statusStore.getStatus()).toMatchObject({
      isOffline: true,
      isSessionExpired: false,
    });
  });

  it('survives a connection that fails before any response, as on a TLS error', async () => {
    const { network, workspace, submitRecord, listOutbox } = await createSyncFixture();
    network.dropRequest(/./);

    await submitRecord();

    expect(workspace.statusStore.getStatus().isSessionExpired).toBe(false);
    expect(listOutbox()).toMatchObject([{ state: 'pending' }]);
  });

  it('pauses the outbox when it has expired', async () => {
    const { server, contractor, network, syncEngine, submitRecord, listOutbox } =
      await createSyncFixture();
    server.expireSession(contractor);

    await submitRecord();
    await submitRecord();
    await syncEngine.syncNow();

    expect(network.listRequests(/PUT/)).toHaveLength(1);
    expect(listOutbox()).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
  });

  it('resumes the outbox when the same user signs in again', async () => {
    const { server, contractor, phone, submitRecord, listRecords } = await createSyncFixture();
    server.expireSession(contractor);
    await submitRecord({ photoCount: 1 });

    phone.storeSession(server.signIn(contractor.email));
    await (await openTestWorkspace(phone)).syncEngine.syncNow();

    expect(listRecords()).toMatchObject([{ status: 'submitted' }]);
  });

  it('of the next user neither shows nor sends the work that the first had in flight', async () => {
    const { supervisor, phone, network, syncEngine, submitRecord, listOutbox } =
      await createSyncFixture();
    const releaseResponse = network.holdResponse(/PUT/);
    void submitRecord();
    await flushPromises();

    syncEngine.stop();
    phone.storeSession(supervisor);
    const nextWorkspace = await openTestWorkspace(phone);
    releaseResponse();
    await nextWorkspace.syncEngine.syncNow();

    expect(network.listRequests(/^(PUT|POST)/)).toHaveLength(1);
    expect(listOutboxItems(nextWorkspace.database)).toEqual([]);
    expect(listOutbox()).toMatchObject([{ state: 'pending' }]);
  });
});
