import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { findProject } from '../../projects';
import { getWorkItemPage } from '../infrastructure/workItemPage';

let fixture: ProjectFixture;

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

  it('is the first piece while it is in review', async () => {
    const { id } = fixture.addRecord('firstPiece');

    expect((await readPage()).nextStep).toEqual({ kind: 'awaitFirstPiece', recordId: id });
  });

  it('is an inspection request once a team has built the approved sample', async () => {
    fixture.addRecord('firstPiece', { status: 'approved', extra: { teamName: 'Bridge 1' } });

    expect((await readPage()).nextStep).toEqual({ kind: 'create', type: 'inspectionRequest' });
  });

  it('is a team first piece when the approved sample names no team', async () => {
    fixture.addRecord('firstPiece', { status: 'approved' });

    expect((await readPage()).nextStep).toEqual({ kind: 'create', type: 'teamFirstPiece' });
  });

  it('is not a record whose decision is waiting to upload', async () => {
    const record = fixture.addRecord('firstPiece');
    const phone = createPhone(fixture.server, fixture.supervisor);
    const { database, enqueueWrite, userId } = await openTestWorkspace(phone);
    const project = findProject(database, fixture.projectId)!;
    phone.network.isOffline = true;

    enqueueWrite(createActionRequest(record, 'approve'));

    expect(getWorkItemPage(database, project, userId, fixture.workItem.id)?.nextStep).toEqual({
      kind: 'create',
      type: 'patrol',
    });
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

  it("is not one part's next step on the page of its unit", async () => {
    fixture.addRecord('qualityCheck', { status: 'approved' });

    const { nextStep } = await readPage(fixture.contractor, fixture.unit.id);

    expect(nextStep).toEqual({ kind: 'document' });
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

it("marks no step of a unit as missing when its part follows another unit's sample", async () => {
  fixture.addRecord('briefing', { status: 'approved', extra: { workProcess: 'Rebar fixing' } });
  fixture.addRecord('firstPiece', { status: 'approved' });
  const unit = fixture.addWorkItem({ name: 'Creek Bridge', level: 'unit', parentId: null });
  const deck = fixture.addWorkItem({
    name: 'Deck',
    level: 'item',
    parentId: unit.id,
    workProcess: 'Rebar fixing',
  });
  fixture.addRecord('qualityCheck', { workItemId: deck.id });

  const { steps } = await readPage(fixture.contractor, unit.id);

  expect(steps.filter(step => step.isSkipped)).toEqual([]);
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
