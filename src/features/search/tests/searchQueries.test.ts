import {
  createPhone,
  createProjectFixture,
  DAY_MS,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { parseSearchText } from '../domain/searchQuery';
import { searchProject } from '../infrastructure/searchQueries';

function createSearchFixture() {
  const fixture = createProjectFixture();
  const ramp = fixture.addWorkItem({
    name: 'Ramp',
    level: 'item',
    parentId: fixture.unit.id,
    alignment: 'A',
  });
  fixture.addRecord('firstPiece', {
    title: 'Pier column 3-1',
    stakeFrom: 'K7+320',
    stakeTo: 'K7+500',
  });
  fixture.addRecord('qualityCheck', { title: '路基压实度 96%' });
  fixture.addRecord('patrol', { title: 'Опора lift_4' });
  fixture.addRecord('patrol', {
    title: 'Ramp patrol',
    workItemId: ramp.id,
    stakeFrom: 'K7+380',
    stakeTo: 'K7+380',
  });
  return fixture;
}

async function searchTitles(
  { admin, projectId, server }: ProjectFixture,
  searchText: string,
  limit = 10,
  signal?: AbortSignal,
) {
  const { database } = await openTestWorkspace(createPhone(server, admin));
  const query = parseSearchText(searchText)!;
  const { records } = await searchProject(database, {
    projectId,
    query,
    limit,
    batchSize: 2,
    signal,
  });
  return records.map(record => record.title);
}

it.each([
  ['COLUMN pier', ['Pier column 3-1']],
  ['FP-0001', ['Pier column 3-1']],
  ['fp1', ['Pier column 3-1']],
  ['ＦＰ－１', ['Pier column 3-1']],
  ['K7+380', ['Pier column 3-1']],
  ['ｋ７＋５００', ['Pier column 3-1']],
  ['7+320', ['Pier column 3-1']],
  ['K7+501', []],
  ['AK7+380', ['Ramp patrol']],
  ['A K7 + 380', ['Ramp patrol']],
  ['pier K7+380', ['Pier column 3-1']],
  ['K7+380 column', ['Pier column 3-1']],
  ['deck K7+380', []],
  ['压实', ['路基压实度 96%']],
  ['%', ['路基压实度 96%']],
  ['_', ['Опора lift_4']],
  ['ОПОРА', ['Опора lift_4']],
])('the search %j finds %j', async (searchText, expectedTitles) => {
  expect(await searchTitles(createSearchFixture(), searchText)).toEqual(expectedTitles);
});

describe('a search over several batches', () => {
  function createPatrolFixture(agesInDays: number[]) {
    const fixture = createProjectFixture();
    const timestamps = agesInDays.map(age => fixture.server.clock.getTimestamp(-age * DAY_MS));
    timestamps.forEach((occurredAt, index) =>
      fixture.addRecord('patrol', { title: `Patrol ${index}`, occurredAt }),
    );
    return fixture;
  }

  it('returns the latest matches up to the limit', async () => {
    const fixture = createPatrolFixture([5, 1, 3, 2, 4]);

    expect(await searchTitles(fixture, 'patrol', 3)).toEqual(['Patrol 1', 'Patrol 3', 'Patrol 2']);
  });

  it('stops after the current batch when it is aborted', async () => {
    const fixture = createPatrolFixture([1, 2, 3]);
    const controller = new AbortController();

    controller.abort();

    expect(await searchTitles(fixture, 'patrol', 10, controller.signal)).toHaveLength(2);
  });

  it('returns each record once when more than a batch share a time', async () => {
    const fixture = createPatrolFixture([1, 2, 2, 2, 3]);

    expect((await searchTitles(fixture, 'patrol')).sort()).toEqual([
      'Patrol 0',
      'Patrol 1',
      'Patrol 2',
      'Patrol 3',
      'Patrol 4',
    ]);
  });
});

it('has no query for blank text', () => {
  expect(parseSearchText('  ')).toBeNull();
});
