import '../../../shared/i18n/language';

import type {
  AttachedFile,
  Checkpoint,
  Measurement,
  RecordContent,
} from '../../../shared/domain/models';
import { compareSubmissions } from '../domain/recordChanges';
import type { Submission } from '../domain/submissions';
import { createContent, createThickness } from './samples';

function createSubmission(content: RecordContent, files: AttachedFile[] = []): Submission {
  return { content, files, workItemPath: ['River Bridge'], alignment: '' };
}

function compareContents(previous: RecordContent, current: RecordContent) {
  return compareSubmissions(createSubmission(previous), createSubmission(current));
}

function compareFiles(previous: AttachedFile[], current: AttachedFile[]) {
  const content = createContent('qualityCheck');
  return compareSubmissions(
    createSubmission(content, previous),
    createSubmission(content, current),
  );
}

function createPhoto(id: string, caption = ''): AttachedFile {
  return { id, kind: 'photo', name: '', caption, sizeBytes: 1, sha256: '', takenAt: '' };
}

function createChecklist(...entries: [string, Checkpoint['result']][]) {
  return createContent('qualityCheck', {
    checkpoints: entries.map(([label, result]) => ({ label, result })),
  });
}

function createReadings(measurement: Measurement) {
  return createContent('qualityCheck', { extra: { measurements: [measurement] } });
}

describe('compareSubmissions', () => {
  it('finds nothing when checkpoints are only reordered', () => {
    const changes = compareContents(
      createChecklist(['Cover', 'pass'], ['Ties', 'fail']),
      createChecklist(['Ties', 'fail'], ['Cover', 'pass']),
    );

    expect(changes).toEqual([]);
  });

  it('reports a failed checkpoint that was deleted', () => {
    const changes = compareContents(
      createChecklist(['Ties', 'fail'], ['Cover', 'pass']),
      createChecklist(['Cover', 'pass']),
    );

    expect(changes).toMatchObject([{ label: 'Ties', previous: 'fail', current: '' }]);
  });

  it('tells checkpoints with the same label apart', () => {
    const changes = compareContents(
      createChecklist(['Ties', 'pass'], ['Ties', 'fail']),
      createChecklist(['Ties', 'pass'], ['Ties', 'na']),
    );

    expect(changes).toMatchObject([{ previous: 'fail', current: 'na' }]);
  });

  it('reports a widened limit under unchanged readings', () => {
    const changes = compareContents(
      createReadings(createThickness([215])),
      createReadings(createThickness([215], { lowerLimit: -20, upperLimit: 20 })),
    );

    expect(changes).toMatchObject([
      { part: 'Limits', previous: '200 mm ± 10', current: '200 mm ± 20' },
    ]);
  });

  it('reports a changed reading', () => {
    const changes = compareContents(
      createReadings(createThickness([201, 215])),
      createReadings(createThickness([201, 205])),
    );

    expect(changes).toMatchObject([{ previous: '201, 215', current: '201, 205' }]);
  });

  it('reports a changed fact, text and parameter', () => {
    const current = createContent('firstPiece', {
      stakeTo: 'K3+000',
      extra: { parameters: [{ name: 'Passes', value: '7' }], conclusion: 'Fit for use' },
    });

    const changes = compareContents(createContent('firstPiece'), current);

    expect(changes).toMatchObject([
      { label: 'Stake' },
      { label: 'Passes' },
      { label: 'Conclusion' },
    ]);
  });

  it('reports an added test item', () => {
    const testItems = [
      { name: 'Thickness', unit: 'mm', designValue: 200, measured: 201, tolerance: 5 },
    ];

    const changes = compareContents(
      createContent('completionTest'),
      createContent('completionTest', { extra: { testItems } }),
    );

    expect(changes).toMatchObject([{ current: '201 mm against 200 mm ± 5' }]);
  });

  it('reports an added attendee', () => {
    const changes = compareContents(
      createContent('briefing'),
      createContent('briefing', { extra: { attendees: ['Ana Silva'] } }),
    );

    expect(changes).toMatchObject([{ label: 'Ana Silva', previous: '', current: 'Not signed' }]);
  });

  it('reports a replaced photo as added and removed', () => {
    expect(compareFiles([createPhoto('old')], [createPhoto('new')])).toMatchObject([
      { direction: 'added', files: [{ id: 'new' }] },
      { direction: 'removed', files: [{ id: 'old' }] },
    ]);
  });

  it('reports a changed caption', () => {
    const changes = compareFiles(
      [createPhoto('a', 'North face')],
      [createPhoto('a', 'South face')],
    );

    expect(changes).toMatchObject([{ label: 'Photo 1', current: 'South face' }]);
  });
});
