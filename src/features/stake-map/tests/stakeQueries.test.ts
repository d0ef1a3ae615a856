import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { getExactCursor } from '../domain/routeCursor';
import { getMainLine } from '../domain/routeLines';
import { getSettledRecords } from '../infrastructure/stakeQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function listSettledRecords(meters: number) {
  const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.admin));
  return getSettledRecords(database, getMainLine(fixture.project), getExactCursor(meters), 10)
    .records;
}

it.each([
  { stakeFrom: 'K3+000', stakeTo: 'K3+000', expectedCount: 1 },
  { stakeFrom: 'K2+000', stakeTo: 'K3+000', expectedCount: 1 },
  { stakeFrom: 'K1+999', stakeTo: 'K3+000', expectedCount: 1 },
  { stakeFrom: 'K2+500', stakeTo: 'K20+000', expectedCount: 1 },
  { stakeFrom: 'K0+000', stakeTo: 'K2+999', expectedCount: 0 },
  { stakeFrom: 'K3+001', stakeTo: 'K20+000', expectedCount: 0 },
])(
  'lists a record from $stakeFrom to $stakeTo $expectedCount times at K3+000',
  async ({ expectedCount, ...stakes }) => {
    fixture.addRecord('patrol', stakes);

    expect(await listSettledRecords(3_000)).toHaveLength(expectedCount);
  },
);

it('counts a returned record as settled once its author has left', async () => {
  const { id } = fixture.addRecord('qualityCheck', { status: 'returned' });
  fixture.removeMember(fixture.contractor);

  expect(await listSettledRecords(3_000)).toMatchObject([{ id }]);
});

it("leaves out another project's records", async () => {
  createProjectFixture({ server: fixture.server, code: 'WRR-2' }).addRecord('patrol');

  expect(await listSettledRecords(3_000)).toEqual([]);
});
