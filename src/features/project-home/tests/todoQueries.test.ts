import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  DAY_MS,
  HOUR_MS,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { findProject } from '../../projects';
import { countModuleItems } from '../domain/todoItems';
import { listTodoItems } from '../infrastructure/todoQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function openWorkspaceAs(user: typeof fixture.admin) {
  return openTestWorkspace(createPhone(fixture.server, user));
}

function readTodoItems({ database, userId, serverClock }: Workspace) {
  return listTodoItems(
    database,
    findProject(database, fixture.projectId)!,
    userId,
    serverClock.getTimeMs(),
  );
}

async function listTodoIds(user: typeof fixture.admin) {
  return readTodoItems(await openWorkspaceAs(user)).map(item => item.id);
}

describe("a contractor's to-do", () => {
  it('lists issued instructions before returned records', async () => {
    const returned = fixture.addRecord('firstPiece', { status: 'returned' });
    const instruction = fixture.addRecord('instruction');
    fixture.addRecord('qualityCheck');

    expect(await listTodoIds(fixture.contractor)).toEqual([instruction.id, returned.id]);
  });

  it("omits another contractor's returned record", async () => {
    fixture.addRecord('firstPiece', { status: 'returned' });

    expect(await listTodoIds(fixture.addMember('contractor', 'Wang Fang'))).toEqual([]);
  });

  it('puts an overdue instruction before an older one', async () => {
    const older = fixture.addRecord('instruction');
    const overdue = fixture.addRecord('instruction', {
      dueAt: fixture.server.clock.getTimestamp(-DAY_MS),
    });

    expect(await listTodoIds(fixture.contractor)).toEqual([overdue.id, older.id]);
  });
});

describe("a supervisor's to-do", () => {
  it('lists submissions oldest first, then replies, then the log', async () => {
    const replied = fixture.addRecord('instruction', { status: 'replied' });
    const older = fixture.addRecord('firstPiece');
    const newer = fixture.addRecord('briefing');

    expect(await listTodoIds(fixture.supervisor)).toEqual([older.id, newer.id, replied.id, 'log']);
  });

  it.each([
    { delayMs: HOUR_MS, expectedIndex: 0 },
    { delayMs: 7 * DAY_MS, expectedIndex: 1 },
  ])(
    'puts an inspection requested in $delayMs ms at index $expectedIndex',
    async ({ delayMs, expectedIndex }) => {
      fixture.addRecord('firstPiece');
      const request = fixture.addRecord('inspectionRequest', {
        extra: { requestedFor: fixture.server.clock.getTimestamp(delayMs) },
      });

      expect((await listTodoIds(fixture.supervisor)).indexOf(request.id)).toBe(expectedIndex);
    },
  );

  it('omits a record that they submitted as a contractor', async () => {
    const record = fixture.addRecord('firstPiece');
    fixture.changeRole(fixture.contractor, 'supervisor');

    expect(await listTodoIds(fixture.contractor)).not.toContain(record.id);
  });

  it("omits the log once today's entry exists", async () => {
    fixture.addRecord('patrol');
    fixture.addLogEntry({ date: '2027-03-16' });

    expect(await listTodoIds(fixture.supervisor)).toEqual([]);
  });

  it('omits a record whose decision is waiting to upload', async () => {
    const record = fixture.addRecord('firstPiece');
    const phone = createPhone(fixture.server, fixture.supervisor);
    const workspace = await openTestWorkspace(phone);
    phone.network.isOffline = true;

    workspace.enqueueWrite(createActionRequest(record, 'approve'));

    expect(readTodoItems(workspace)).toEqual([]);
  });

  it('lists a record with a refused decision once', async () => {
    const record = fixture.addRecord('concealedWork', { photoCount: 0 });
    const workspace = await openWorkspaceAs(fixture.supervisor);

    workspace.enqueueWrite(createActionRequest(record, 'approve'));
    await workspace.syncEngine.syncNow();

    expect(readTodoItems(workspace)).toMatchObject([{ group: 'refused', module: 'concealedWork' }]);
  });

  it.each([
    { module: 'firstPiece', expectedCount: 2 },
    { module: 'instruction', expectedCount: 1 },
    { module: 'approvalQueue', expectedCount: 3 },
    { module: 'log', expectedCount: 1 },
    { module: 'patrol', expectedCount: 0 },
  ] as const)('gives $module a badge of $expectedCount', async ({ module, expectedCount }) => {
    fixture.addRecord('firstPiece');
    fixture.addRecord('firstPiece');
    fixture.addRecord('briefing');
    fixture.addRecord('instruction', { status: 'replied' });

    const items = readTodoItems(await openWorkspaceAs(fixture.supervisor));

    expect(countModuleItems(items, module)).toBe(expectedCount);
  });
});

it('gives an admin no to-do', async () => {
  fixture.addRecord('firstPiece');

  expect(await listTodoIds(fixture.admin)).toEqual([]);
});

it('gives no to-do in an archived project', async () => {
  fixture.addRecord('firstPiece');
  fixture.updateProject({ archived: true });

  expect(await listTodoIds(fixture.supervisor)).toEqual([]);
});
