import {
  createPhone,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
} from '../../../../../test';
import { getTeamReadiness, listReadiness, listUnbriefedWorkers } from '..';
import { createReadinessFixture, type ReadinessFixture } from './createReadinessFixture';

let fixture: ReadinessFixture;

beforeEach(() => {
  fixture = createReadinessFixture();
});

describe('getTeamReadiness', () => {
  async function readReadiness() {
    const database = await fixture.openDatabase();
    const { steps, isCleared } = getTeamReadiness(
      database,
      fixture.projectId,
      'Pier column',
      'Bridge 1',
    );
    return { steps, isCleared, states: steps.map(step => step.state) };
  }

  it('clears a team whose three steps are approved', async () => {
    const records = [
      fixture.addBriefing(),
      fixture.addFirstPiece({ teamName: 'Bridge 2' }),
      fixture.addTeamPiece(),
    ];

    const { steps, isCleared } = await readReadiness();

    expect(isCleared).toBe(true);
    expect(steps.map(step => step.record?.id)).toEqual(records.map(record => record.id));
  });

  it('needs no second piece from the team that built the sample', async () => {
    fixture.addBriefing();
    fixture.addFirstPiece();

    expect((await readReadiness()).isCleared).toBe(true);
  });

  it('shares only the first piece between teams', async () => {
    fixture.addBriefing({ teamName: 'Bridge 2' });
    fixture.addFirstPiece({ teamName: 'Bridge 2' });
    fixture.addTeamPiece({ teamName: 'Bridge 2' });

    expect(await readReadiness()).toMatchObject({
      isCleared: false,
      states: ['missing', 'approved', 'missing'],
    });
  });

  it('ignores the records of another process', async () => {
    fixture.addFirstPiece({ workProcess: 'Bored pile' });

    expect((await readReadiness()).states).toEqual(['missing', 'missing', 'missing']);
  });

  it('matches names without regard to case or spacing', async () => {
    fixture.addBriefing({ workProcess: 'PIER  COLUMN', teamName: 'bridge1' });

    expect((await readReadiness()).states[0]).toBe('approved');
  });

  it.each([
    [0, 'unsigned'],
    [1, 'approved'],
  ])(
    'treats a briefing with no signature and %d attachments as %s',
    async (photoCount, expected) => {
      fixture.addBriefing({ signers: [], photoCount });

      expect((await readReadiness()).states[0]).toBe(expected);
    },
  );

  it('keeps a signed briefing over later unsigned and rejected ones', async () => {
    const signedBriefing = fixture.addBriefing();
    fixture.addBriefing({ signers: [] });
    fixture.addBriefing({ status: 'rejected' });

    expect((await readReadiness()).steps[0]).toMatchObject({
      state: 'approved',
      recordId: signedBriefing.id,
    });
  });

  it('shows a submission that waits in the outbox', async () => {
    const phone = createPhone(fixture.server, fixture.contractor);
    const workspace = await openTestWorkspace(phone);
    phone.network.isOffline = true;
    const request = createSubmitRequest(
      createRecordContent(fixture.workItem, 'firstPiece', {
        extra: { workProcess: 'Pier column' },
      }),
    );
    workspace.enqueueWrite(request);

    const { steps } = getTeamReadiness(
      workspace.database,
      fixture.projectId,
      'Pier column',
      'Bridge 1',
    );

    expect(steps[1]).toMatchObject({ state: 'queued', recordId: request.entityId, record: null });
  });
});

describe('listReadiness', () => {
  async function listRows() {
    return listReadiness(await fixture.openDatabase(), fixture.projectId).flatMap(
      process => process.teams,
    );
  }

  it('lists the teams that perform a process or have a record for it', async () => {
    fixture.addTeamPiece({ teamName: 'Bridge 10' });
    fixture.addBriefing({ teamName: 'Bridge 2' });

    expect(await listRows()).toMatchObject([
      { teamName: 'Bridge 1', teamId: fixture.team.id, unbriefedCount: 2 },
      { teamName: 'Bridge 2', teamId: null },
      { teamName: 'Bridge 10', teamId: null },
    ]);
  });

  it('leaves out an archived team', async () => {
    fixture.addWorkTeam({ name: 'Bridge 2', workProcesses: ['Pier column'], archived: true });

    expect(await listRows()).toMatchObject([{ teamName: 'Bridge 1' }]);
  });

  it('leaves out an archived process', async () => {
    fixture.addWorkProcess({ name: 'Pier column', archived: true });

    expect(await listRows()).toEqual([]);
  });
});

describe('listUnbriefedWorkers', () => {
  async function listNames() {
    const database = await fixture.openDatabase();
    return listUnbriefedWorkers(database, 'Pier column', fixture.team).map(worker => worker.name);
  }

  it('lists an attendee who did not sign', async () => {
    fixture.addBriefing({ signers: ['Ana Silva'], photoCount: 1 });

    expect(await listNames()).toEqual(['Musa Karim']);
  });

  it('adds up the signatures of several briefings', async () => {
    fixture.addBriefing({ signers: ['Ana Silva'] });
    fixture.addBriefing({ signers: ['Musa Karim'] });

    expect(await listNames()).toEqual([]);
  });

  it('counts every attendee of a briefing with a sign-in sheet', async () => {
    fixture.addBriefing({ signers: [], photoCount: 1 });

    expect(await listNames()).toEqual([]);
  });

  it('does not count a briefing that is not approved', async () => {
    fixture.addBriefing({ status: 'submitted' });

    expect(await listNames()).toEqual(['Ana Silva', 'Musa Karim']);
  });
});
