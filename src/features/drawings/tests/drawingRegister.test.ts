import '../../../shared/i18n/language';

import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { applyChanges } from '../../../shared/infrastructure/sync/serverCopies';
import { createDrawingFormSchema, suggestNextRevision } from '../domain/drawingForm';
import { getDrawingFile } from '../domain/drawingRegister';
import {
  listDrawingFolders,
  listRevisionHistory,
  listRevisions,
  searchRevisions,
} from '../infrastructure/drawingQueries';

function openContractorWorkspace({ server, contractor }: ProjectFixture) {
  return openTestWorkspace(createPhone(server, contractor));
}

describe('queries', () => {
  it('orders numbers by value, and revisions from the newest', async () => {
    const fixture = createProjectFixture();
    fixture.addDrawing({ number: 'D-10' });
    fixture.addDrawing({ number: 'D-2', revision: 'A' });
    fixture.addDrawing({ number: 'D-2', revision: 'B' });
    const { database } = await openContractorWorkspace(fixture);

    const revisions = listRevisions(database, fixture.projectId);

    expect(revisions.map(({ number, revision }) => `${number} ${revision}`)).toEqual([
      'D-2 B',
      'D-2 A',
      'D-10 A',
    ]);
  });

  it('counts the current and saved revisions of each folder, with the unnamed folder last', async () => {
    const fixture = createProjectFixture();
    fixture.addDrawing({ number: 'G-01' });
    fixture.addDrawing({ folder: 'Bridges', number: 'D-02' });
    fixture.addDrawing({ folder: 'Bridges', revision: 'A' });
    const savedDrawing = fixture.addDrawing({ folder: 'Bridges', revision: 'B' });
    const { database, attachmentStore } = await openContractorWorkspace(fixture);
    await attachmentStore.fetchFile(getDrawingFile(savedDrawing), 'original');

    expect(listDrawingFolders(database, fixture.projectId)).toEqual([
      { name: 'Bridges', currentCount: 2, savedCount: 1 },
      { name: '', currentCount: 1, savedCount: 0 },
    ]);
  });

  it.each(['s-07', 'CROSS SECTION'])('finds a drawing by "%s"', async searchText => {
    const fixture = createProjectFixture();
    fixture.addDrawing();
    const { id } = fixture.addDrawing({
      folder: 'Subgrade',
      number: 'S-07',
      title: 'Typical cross section',
    });
    const { database } = await openContractorWorkspace(fixture);

    expect(searchRevisions(database, fixture.projectId, searchText)).toMatchObject([{ id }]);
  });

  it('reports a revision as superseded as soon as its successor is stored', async () => {
    const fixture = createProjectFixture();
    const { id } = fixture.addDrawing({ revision: 'A' });
    const { database } = await openContractorWorkspace(fixture);
    const successor = fixture.addDrawing({ revision: 'B' });

    applyChanges(database, [{ entity: 'drawing', id: successor.id, data: successor }]);

    expect(listRevisionHistory(database, fixture.projectId, id)).toMatchObject([
      { revision: 'B', status: 'current' },
      { revision: 'A', status: 'superseded' },
    ]);
  });
});

describe('form', () => {
  it.each([
    ['A', 'B'],
    ['9', '10'],
    ['P01', 'P02'],
    ['Z', ''],
    ['Final', ''],
  ])('follows revision "%s" with "%s"', (revision, expectedRevision) => {
    expect(suggestNextRevision(revision)).toBe(expectedRevision);
  });

  it('reports every missing field at once', () => {
    const values = { file: null, number: ' ', revision: '', title: '', folder: '' };

    const { error } = createDrawingFormSchema([]).safeParse(values);

    expect(error?.issues.map(issue => issue.path[0])).toEqual([
      'file',
      'number',
      'revision',
      'title',
    ]);
  });

  it('keeps the existing spelling of a number and a folder', () => {
    const schema = createDrawingFormSchema([
      createProjectFixture().addDrawing({ folder: 'Bridges' }),
    ]);

    const fields = schema.parse({
      file: {},
      number: 'd-01',
      revision: 'B',
      title: 'Layout',
      folder: 'bridges ',
    });

    expect(fields).toMatchObject({ number: 'D-01', folder: 'Bridges' });
  });
});
