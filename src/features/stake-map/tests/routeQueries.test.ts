import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { getRouteLayout } from '../infrastructure/routeQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function readLayout() {
  const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.admin));
  return getRouteLayout(database, fixture.project);
}

it('gives a ramp its own line and stakes', async () => {
  fixture.addWorkItem({ alignment: 'A', stakeFrom: 'K0+000', stakeTo: 'K3+000' });

  expect((await readLayout()).ramps).toMatchObject([
    { fromMeters: 0, toMeters: 3000, ramp: { alignment: 'A', unitName: 'River Bridge' } },
  ]);
});

it('gives a unit that lies wholly on ramps no lane on the main line', async () => {
  const interchange = fixture.addWorkItem({ name: 'Interchange', level: 'unit' });
  fixture.addWorkItem({ parentId: interchange.id, alignment: 'A' });

  expect((await readLayout()).mainLineUnits).toMatchObject([{ name: 'River Bridge' }]);
});

it('keeps the lane of a unit that lies partly on a ramp', async () => {
  fixture.addWorkItem({ alignment: 'A' });

  expect((await readLayout()).mainLineUnits).toMatchObject([{ name: 'River Bridge' }]);
});

it('leaves out an archived unit and its items', async () => {
  const unit = fixture.addWorkItem({ name: 'Old bridge', level: 'unit', archived: true });
  fixture.addWorkItem({ name: 'Old ramp', parentId: unit.id, alignment: 'A' });

  expect(await readLayout()).toMatchObject({
    itemCount: 1,
    ramps: [],
    mainLineUnits: [{ name: 'River Bridge' }],
  });
});

describe('the cursor', () => {
  it('starts at the first work item of a project without records', async () => {
    expect((await readLayout()).initialMeters).toBe(2_000);
  });

  it('starts at the latest record when none is open', async () => {
    fixture.addRecord('patrol', { stakeFrom: 'K3+500' });

    expect((await readLayout()).initialMeters).toBe(3_500);
  });

  it('prefers an open record to a later settled one', async () => {
    fixture.addRecord('qualityCheck', { stakeFrom: 'K2+700' });
    fixture.addRecord('patrol', { stakeFrom: 'K3+500' });

    expect((await readLayout()).initialMeters).toBe(2_700);
  });
});
