import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { getRouteLayout } from '../infrastructure/routeQueries';
import { getLineSegments, getUnitStrip } from '../infrastructure/stripQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function openRoute() {
  const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.admin));
  return { database, ...getRouteLayout(database, fixture.project) };
}

async function listUnitStates() {
  const { database, mainLine } = await openRoute();
  const { segments } = getUnitStrip(database, mainLine, fixture.unit.id);
  return segments.map(segment => segment.state).filter(state => state && state !== 'notStarted');
}

function addRamp() {
  return fixture.addWorkItem({
    name: 'Ramp fill',
    level: 'item',
    parentId: fixture.unit.id,
    alignment: 'A',
    stakeFrom: 'K0+000',
    stakeTo: 'K3+000',
  });
}

it.each([
  { type: 'qualityCheck', status: 'approved', expectedStates: ['approved'] },
  { type: 'qualityCheck', status: 'submitted', expectedStates: ['inReview'] },
  { type: 'qualityCheck', status: 'returned', expectedStates: ['returned'] },
  { type: 'instruction', status: 'issued', expectedStates: ['instruction'] },
  { type: 'instruction', status: 'replied', expectedStates: ['instruction'] },
  { type: 'instruction', status: 'closed', expectedStates: [] },
  { type: 'briefing', status: 'approved', expectedStates: [] },
  { type: 'patrol', status: 'approved', expectedStates: [] },
] as const)(
  'colors a $type that is $status as $expectedStates',
  async ({ type, status, expectedStates }) => {
    fixture.addRecord(type, { status });

    expect(await listUnitStates()).toEqual(expectedStates);
  },
);

it('shows the most urgent state where records overlap', async () => {
  fixture.addRecord('qualityCheck', { status: 'approved' });
  fixture.addRecord('qualityCheck', { status: 'returned' });
  fixture.addRecord('qualityCheck');

  expect(await listUnitStates()).toEqual(['returned']);
});

it('gives a point structure one whole cell', async () => {
  const unit = fixture.addWorkItem({
    name: 'Culvert',
    level: 'unit',
    parentId: null,
    stakeFrom: 'K9+000',
    stakeTo: 'K9+000',
  });
  const { database, mainLine } = await openRoute();

  const { segments } = getUnitStrip(database, mainLine, unit.id);

  expect(segments.filter(segment => segment.state)).toEqual([
    { firstCellIndex: 21, cellCount: 1, state: 'notStarted' },
  ]);
});

it('counts the work items that have approved work', async () => {
  fixture.addWorkItem({ name: 'Deck', level: 'item', parentId: fixture.unit.id });
  fixture.addRecord('qualityCheck', { status: 'approved' });
  const { database, mainLine } = await openRoute();

  expect(getUnitStrip(database, mainLine, fixture.unit.id)).toMatchObject({
    approvedCount: 1,
    itemCount: 2,
  });
});

it("keeps a ramp's records off the main line", async () => {
  fixture.addRecord('qualityCheck', { workItemId: addRamp().id });
  const { database, mainLine, ramps } = await openRoute();

  expect(getLineSegments(database, mainLine).map(segment => segment.state)).toEqual(['notStarted']);
  expect(getLineSegments(database, ramps[0]!).map(segment => segment.state)).toContain('inReview');
});

it('leaves the road between two approved ranges uncolored', async () => {
  fixture.addRecord('qualityCheck', { status: 'approved', stakeFrom: 'K2+000', stakeTo: 'K2+050' });
  fixture.addRecord('qualityCheck', { status: 'approved', stakeFrom: 'K3+950', stakeTo: 'K4+000' });

  expect(await listUnitStates()).toEqual(['approved', 'approved']);
});

it('does not color a returned record whose author has left', async () => {
  fixture.addRecord('qualityCheck', { status: 'returned' });
  fixture.removeMember(fixture.contractor);

  expect(await listUnitStates()).toEqual([]);
});
