import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { formatWorkItemStakes } from '../domain/workItemText';
import type { WorkItemEntry } from '../domain/workItemTree';
import { listRecentEntries } from '../infrastructure/listRecentEntries';
import { listTreeEntries } from '../infrastructure/listTreeEntries';
import { searchWorkItems } from '../infrastructure/searchWorkItems';
import { getWorkItemPaths } from '../infrastructure/workItemQueries';
import { createWorkItemRequest } from '../infrastructure/workItemWrites';

/** River Bridge holds Pier caps and Deck, and Deck holds Parapets. */
function createTreeFixture() {
  const fixture = createProjectFixture();
  const stakes = { stakeFrom: 'K4+500', stakeTo: 'K4+900' };
  const deck = fixture.addWorkItem({
    ...stakes,
    name: 'Deck',
    level: 'subunit',
    parentId: fixture.unit.id,
  });
  const parapets = fixture.addWorkItem({
    ...stakes,
    name: 'Parapets',
    level: 'item',
    parentId: deck.id,
    code: '02_7',
  });
  return { ...fixture, deck, parapets };
}

function getNames(entries: WorkItemEntry[]) {
  return entries.map(entry => entry.workItem.name);
}

async function openQueries({ server, contractor, projectId }: ProjectFixture, user = contractor) {
  const workspace = await openTestWorkspace(createPhone(server, user));
  workspace.syncEngine.stop();
  const { database, userId } = workspace;
  const filter = { projectId, shouldIncludeArchived: false };
  return {
    workspace,
    listTreeNames: (isExpandedById = {}) =>
      getNames(listTreeEntries(database, { ...filter, isExpandedById })),
    searchNames: (searchText: string) =>
      getNames(searchWorkItems(database, { ...filter, searchText })),
    listRecentNames: () =>
      getNames(listRecentEntries(database, { projectId, userId, selectedId: null })),
  };
}

function archiveDeck({ server, admin, deck }: ReturnType<typeof createTreeFixture>) {
  server.callOperation(admin, 'saveWorkItem', { id: deck.id, body: { ...deck, archived: true } });
}

describe('the tree', () => {
  it('starts expanded when it is small', async () => {
    const { listTreeNames } = await openQueries(createTreeFixture());

    expect(listTreeNames()).toEqual(['River Bridge', 'Pier caps', 'Deck', 'Parapets']);
  });

  it('hides the children of a collapsed node', async () => {
    const fixture = createTreeFixture();
    const { listTreeNames } = await openQueries(fixture);

    expect(listTreeNames({ [fixture.deck.id]: false })).toEqual([
      'River Bridge',
      'Pier caps',
      'Deck',
    ]);
  });

  it('shows only expanded nodes when it is large', async () => {
    const fixture = createTreeFixture();
    for (let index = 0; index < 100; index += 1) {
      fixture.addWorkItem({ name: `Span ${index}`, level: 'item', parentId: fixture.deck.id });
    }
    const { listTreeNames } = await openQueries(fixture);

    expect(listTreeNames({ [fixture.unit.id]: true })).toEqual([
      'River Bridge',
      'Pier caps',
      'Deck',
    ]);
  });

  it('sorts codes by their numbers', async () => {
    const fixture = createProjectFixture();
    fixture.addWorkItem({ name: 'Drainage', level: 'unit', parentId: null, code: '10' });
    fixture.addWorkItem({ name: 'Subgrade', level: 'unit', parentId: null, code: '9' });
    const { listTreeNames } = await openQueries(fixture);

    expect(listTreeNames().slice(0, 2)).toEqual(['Subgrade', 'Drainage']);
  });

  it('leaves out an archived node with its children', async () => {
    const fixture = createTreeFixture();
    archiveDeck(fixture);
    const { listTreeNames } = await openQueries(fixture);

    expect(listTreeNames()).toEqual(['River Bridge', 'Pier caps']);
  });
});

describe('search', () => {
  it.each([
    ['PARA', ['Parapets']],
    ['river para', ['Parapets']],
    ['deck', ['Deck', 'Parapets']],
    ['k2+500', ['Pier caps', 'River Bridge']],
    ['_', ['Parapets']],
    ['%', []],
    ['\\', []],
  ])('matches "%s"', async (searchText, expectedNames) => {
    const { searchNames } = await openQueries(createTreeFixture());

    expect(searchNames(searchText)).toEqual(expectedNames);
  });

  it.each([
    ['AK0+120', ['Ramp fill']],
    ['K0+120', []],
  ])('tells a ramp from the main line at %s', async (searchText, expectedNames) => {
    const fixture = createTreeFixture();
    fixture.addWorkItem({
      name: 'Ramp fill',
      level: 'item',
      parentId: fixture.unit.id,
      alignment: 'A',
      stakeFrom: 'K0+000',
      stakeTo: 'K0+300',
    });
    const { searchNames } = await openQueries(fixture);

    expect(searchNames(searchText)).toEqual(expectedNames);
  });

  it('leaves out the children of an archived node', async () => {
    const fixture = createTreeFixture();
    archiveDeck(fixture);
    const { searchNames } = await openQueries(fixture);

    expect(searchNames('parapets')).toEqual([]);
  });

  it('finds a name that is waiting to upload', async () => {
    const fixture = createTreeFixture();
    const { workspace, searchNames } = await openQueries(fixture);

    workspace.enqueueWrite(createWorkItemRequest({ ...fixture.parapets, name: 'Railings' }));

    expect(searchNames('rail')).toEqual(['Railings']);
  });
});

describe('paths', () => {
  it('run from the unit to the node, and omit an unknown id', async () => {
    const fixture = createTreeFixture();
    const { workspace } = await openQueries(fixture);

    const paths = getWorkItemPaths(workspace.database, [fixture.parapets.id, 'unknown']);

    expect([...paths]).toEqual([[fixture.parapets.id, ['River Bridge', 'Deck', 'Parapets']]]);
  });

  it('include a rename that is waiting to upload', async () => {
    const fixture = createTreeFixture();
    const { workspace } = await openQueries(fixture);
    workspace.enqueueWrite(createWorkItemRequest({ ...fixture.deck, name: 'Superstructure' }));

    const paths = getWorkItemPaths(workspace.database, [fixture.parapets.id]);

    expect(paths.get(fixture.parapets.id)).toEqual(['River Bridge', 'Superstructure', 'Parapets']);
  });
});

it('lists each recently used node once, latest first', async () => {
  const fixture = createTreeFixture();
  fixture.addRecord('qualityCheck', { workItemId: fixture.parapets.id });
  fixture.addRecord('qualityCheck');
  fixture.addRecord('qualityCheck', { workItemId: fixture.parapets.id });
  const { listRecentNames } = await openQueries(fixture);

  expect(listRecentNames()).toEqual(['Parapets', 'Pier caps']);
});

it('offers the node of the latest briefing to a user without records', async () => {
  const fixture = createTreeFixture();
  fixture.addRecord('briefing', { workItemId: fixture.parapets.id });
  const { listRecentNames } = await openQueries(fixture, fixture.supervisor);

  expect(listRecentNames()).toEqual(['Parapets']);
});

it('writes the alignment before each stake', () => {
  const { workItem } = createProjectFixture();

  expect(formatWorkItemStakes({ ...workItem, alignment: 'Z' })).toBe('ZK2+000 – ZK4+000');
});
