import { createPhone, createProjectFixture, openTestWorkspace } from '../../../../test';
import { parseSearchText } from '../domain/searchQuery';
import { searchProject } from '../infrastructure/searchQueries';

async function searchTitles(searchText: string) {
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
  const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.admin));
  return searchProject(database, fixture.projectId, parseSearchText(searchText)!, 10).records.map(
    record => record.title,
  );
}

it.each([
  ['COLUMN pier', ['Pier column 3-1']],
  ['FP-0001', ['Pier column 3-1']],
  ['fp1', ['Pier column 3-1']],
  ['K7+380', ['Pier column 3-1']],
  ['ｋ７＋５００', ['Pier column 3-1']],
  ['7+320', ['Pier column 3-1']],
  ['K7+501', []],
  ['AK7+380', ['Ramp patrol']],
  ['压实', ['路基压实度 96%']],
  ['%', ['路基压实度 96%']],
  ['_', ['Опора lift_4']],
  ['ОПОРА', ['Опора lift_4']],
])('the search %j finds %j', async (searchText, expectedTitles) => {
  expect(await searchTitles(searchText)).toEqual(expectedTitles);
});

it('has no query for blank text', () => {
  expect(parseSearchText('  ')).toBeNull();
});
