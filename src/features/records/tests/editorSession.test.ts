import {
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  type ProjectFixture,
} from '../../../../test';
import { writeRecordDraft } from '../infrastructure/recordDrafts';
import { changeRecordSubject } from '../infrastructure/recordSubject';
import { openEditorWorkspace, RECORD_ID, startRecord } from './editorSessions';

function addItemWithProcess(fixture: ProjectFixture, name: string, stakeTo = 'K2+500') {
  fixture.addWorkProcess({
    name,
    method: `${name} method`,
    checkpoints: [`${name} set out`, `${name} clean`],
    measurements: [{ name: 'Level', upperLimit: 10 }],
    parameterNames: ['Slump'],
  });
  return fixture.addWorkItem({ name: `${name}s`, workProcess: name, stakeFrom: 'K2+100', stakeTo });
}

describe('a new record', () => {
  it('takes the stakes, process, title, checklist, limits and parameters from its work item', async () => {
    const fixture = createProjectFixture();
    const workItemId = addItemWithProcess(fixture, 'Column').id;

    const { values } = await startRecord(fixture, 'firstPiece', { workItemId });

    expect(values).toMatchObject({
      title: 'Columns first piece',
      stakeTo: 'K2+500',
      checkpoints: [{ label: 'Column set out', result: null }, { result: null }],
      extra: {
        workProcess: 'Column',
        measurements: [{ upperLimit: '10' }],
        parameters: [{ name: 'Slump' }],
      },
    });
  });

  it('replaces what was suggested and keeps what was typed when the work item changes', async () => {
    const fixture = createProjectFixture();
    const [columns, piles] = [
      addItemWithProcess(fixture, 'Column'),
      addItemWithProcess(fixture, 'Pile', 'K2+900'),
    ];
    const { workspace, values } = await startRecord(fixture, 'firstPiece', {
      workItemId: columns.id,
    });
    values.title = 'My title';
    values.checkpoints[0]!.result = 'pass';

    const changed = changeRecordSubject(workspace.database, values, { workItemId: piles.id });

    expect(changed).toMatchObject({
      title: 'My title',
      stakeTo: 'K2+900',
      checkpoints: [
        { label: 'Column set out' },
        { label: 'Pile set out' },
        { label: 'Pile clean' },
      ],
    });
  });

  it('fills a briefing with the process’s text and no checklist', async () => {
    const fixture = createProjectFixture();
    addItemWithProcess(fixture, 'Column');

    const { values } = await startRecord(fixture, 'briefing', { workProcess: 'Column' });

    expect(values).toMatchObject({
      checkpoints: [],
      extra: { method: 'Column method', briefer: 'Li Wei' },
    });
  });

  it('starts a team first piece from the approved sample and the briefing, without results', async () => {
    const fixture = createProjectFixture();
    const subject = { workProcess: 'Rebar fixing', teamName: 'Bridge 2' };
    const briefing = fixture.addRecord('briefing', { status: 'approved', extra: subject });
    const sample = fixture.addRecord('firstPiece', {
      status: 'approved',
      checkpoints: [{ label: 'Cover', result: 'pass' }],
      extra: { measurements: [{ name: 'Level', readings: [4] }] },
    });

    const { values } = await startRecord(fixture, 'teamFirstPiece', subject);

    expect(values).toMatchObject({
      checkpoints: [{ label: 'Cover', result: null }],
      extra: {
        sampleRecordId: sample.id,
        briefingRecordId: briefing.id,
        measurements: [{ readings: [] }],
      },
    });
  });

  it('copies a record without its results, readings and photos', async () => {
    const fixture = createProjectFixture();
    const original = fixture.addRecord('qualityCheck', {
      photoCount: 1,
      checkpoints: [{ label: 'Cover', result: 'fail', note: 'Thin' }],
      extra: { measurements: [{ name: 'Level', readings: [4] }] },
    });

    const { values } = await startRecord(fixture, 'qualityCheck', { copiedRecordId: original.id });

    expect(values).toMatchObject({
      title: original.title,
      files: [],
      checkpoints: [{ label: 'Cover', result: null, note: '' }],
      extra: { measurements: [{ name: 'Level', readings: [] }] },
    });
  });

  it('names its own author as the briefer of a copied briefing', async () => {
    const fixture = createProjectFixture();
    const original = fixture.addRecord('briefing', { extra: { briefer: 'Zhou Ming' } });

    const { values } = await startRecord(fixture, 'briefing', { copiedRecordId: original.id });

    expect(values.extra.briefer).toBe('Li Wei');
  });

  it('carries a patrol’s stakes and findings into an instruction', async () => {
    const fixture = createProjectFixture();
    const patrol = fixture.addRecord('patrol', {
      stakeTo: 'K2+050',
      extra: { findings: 'Soft spots' },
    });

    const { values } = await startRecord(fixture, 'instruction', { sourceRecordId: patrol.id });

    expect(values).toMatchObject({
      stakeTo: 'K2+050',
      description: 'Soft spots',
      extra: { sourceRecordId: patrol.id },
    });
  });
});

describe('a draft whose reference no longer exists', () => {
  const LOST_ID = '00000000-0000-4000-8000-00000000dead';

  it('links the current sample in place of a lost one', async () => {
    const fixture = createProjectFixture();
    const sample = fixture.addRecord('firstPiece', { status: 'approved' });
    const { workspace, startDraft } = await openEditorWorkspace(fixture);
    const draft = startDraft('qualityCheck', { workProcess: 'Rebar fixing' });
    draft.values.extra.sampleRecordId = LOST_ID;
    writeRecordDraft(workspace.database, draft, draft.values.occurredAt);

    expect(startDraft('qualityCheck').values.extra.sampleRecordId).toBe(sample.id);
  });

  it('opens without its deleted work item', async () => {
    const { workspace, startDraft } = await openEditorWorkspace(createProjectFixture());
    const draft = startDraft('qualityCheck');
    draft.values.workItemId = LOST_ID;
    writeRecordDraft(workspace.database, draft, draft.values.occurredAt);

    expect(startDraft('qualityCheck').values.workItemId).toBeNull();
  });
});

describe('the editor is blocked', () => {
  it('for a role that cannot write the type', async () => {
    const { startSession } = await openEditorWorkspace(createProjectFixture());

    expect(startSession({ type: 'patrol' })).toMatchObject({ reason: 'supervisorOnly' });
  });

  it('in an archived project', async () => {
    const fixture = createProjectFixture();
    fixture.updateProject({ archived: true });
    const { startSession } = await openEditorWorkspace(fixture);

    expect(startSession({ type: 'briefing' })).toMatchObject({ reason: 'archived' });
  });

  it('until the outcome of an interrupted submission is known', async () => {
    const fixture = createProjectFixture();
    const { phone, workspace, startSession } = await openEditorWorkspace(fixture);
    phone.network.dropResponse(/submit$/);
    workspace.enqueueWrite(
      createSubmitRequest(createRecordContent(fixture.workItem, 'briefing'), {
        recordId: RECORD_ID,
      }),
    );
    await workspace.syncEngine.push();

    expect(startSession({})).toMatchObject({ reason: 'queued' });
  });
});
