import { createPhone, createProjectFixture, openTestWorkspace } from '../../../../test';
import { findProject } from '../../projects';
import { getWorkItemPage } from '../infrastructure/workItemPage';

let fixture: ReturnType<typeof createProjectFixture>;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function readPage(user = fixture.contractor, workItemId = fixture.workItem.id) {
  const { database, userId } = await openTestWorkspace(createPhone(fixture.server, user));
  return getWorkItemPage(database, findProject(database, fixture.projectId)!, userId, workItemId)!;
}

describe('the next step', () => {
  it('is the briefing on a new work item', async () => {
    expect((await readPage()).nextStep).toEqual({ kind: 'create', type: 'briefing' });
  });

  it('follows the furthest approved step', async () => {
    fixture.addRecord('inspectionRequest', { status: 'approved' });

    expect((await readPage()).nextStep).toEqual({ kind: 'create', type: 'concealedWork' });
  });

  it("is the contractor's returned record", async () => {
    const { id } = fixture.addRecord('firstPiece', { status: 'returned' });

    expect((await readPage()).nextStep).toMatchObject({ kind: 'act', record: { id } });
  });

  it('is the oldest submission for a supervisor', async () => {
    const { id } = fixture.addRecord('firstPiece');
    fixture.addRecord('qualityCheck');

    expect((await readPage(fixture.supervisor)).nextStep).toMatchObject({
      kind: 'act',
      record: { id },
    });
  });

  it('is the QC document after the completion test', async () => {
    fixture.addRecord('completionTest', { status: 'approved' });

    expect((await readPage()).nextStep).toEqual({ kind: 'document' });
  });
});

it('marks the briefing and first piece as missing once later work exists', async () => {
  fixture.addRecord('qualityCheck');

  const { steps } = await readPage();

  expect(steps.filter(step => step.isSkipped).map(step => step.type)).toEqual([
    'briefing',
    'firstPiece',
  ]);
});

it("points to the process's sample on another work item", async () => {
  const sample = fixture.addRecord('firstPiece', { status: 'approved' });
  const deck = fixture.addWorkItem({
    name: 'Deck',
    level: 'item',
    parentId: fixture.unit.id,
    workProcess: 'Rebar fixing',
  });

  const { steps } = await readPage(fixture.contractor, deck.id);

  expect(steps[1]).toMatchObject({ status: null, processRecord: { id: sample.id } });
});

it("includes the records of a unit's descendants", async () => {
  fixture.addRecord('firstPiece');

  expect((await readPage(fixture.admin, fixture.unit.id)).steps[1]?.status).toBe('submitted');
});

it('offers no new record below an archived unit', async () => {
  const unit = fixture.addWorkItem({
    name: 'Old bridge',
    level: 'unit',
    parentId: null,
    archived: true,
  });
  const deck = fixture.addWorkItem({ name: 'Deck', level: 'item', parentId: unit.id });

  expect((await readPage(fixture.contractor, deck.id)).nextStep).toBeNull();
});
