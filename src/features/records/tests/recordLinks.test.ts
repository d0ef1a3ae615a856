import { createProjectFixture, createRecordContent, createSubmitRequest } from '../../../../test';
import { reviewSubmission, submitDraft } from '../infrastructure/draftSubmission';
import { listRaisedInstructionIds, listRecentBriefings } from '../infrastructure/recordLinks';
import { openEditorWorkspace, RECORD_ID } from './editorSessions';

const SUBJECT = { workProcess: 'Rebar fixing', teamName: 'Bridge 1' };

async function queueBriefing(fixture = createProjectFixture()) {
  const editor = await openEditorWorkspace(fixture);
  editor.phone.network.isOffline = true;
  const content = createRecordContent(fixture.workItem, 'briefing', { extra: SUBJECT });
  const request = createSubmitRequest(content);
  editor.workspace.enqueueWrite(request);
  return { ...editor, fixture, briefingId: request.entityId };
}

async function raiseInstructionFromQueuedPatrol() {
  const fixture = createProjectFixture();
  const { phone, workspace, startDraft } = await openEditorWorkspace(fixture, fixture.supervisor);
  phone.network.isOffline = true;
  const request = createSubmitRequest(createRecordContent(fixture.workItem, 'patrol'));
  workspace.enqueueWrite(request);
  await workspace.syncEngine.push();
  const patrolId = request.entityId;
  const draft = startDraft('instruction', { sourceRecordId: patrolId });
  draft.values.extra.requirement = 'Clear the drain';
  const refusePatrol = async () => {
    phone.network.isOffline = false;
    phone.network.respondWithError(/PUT/, 'validation_failed');
    await workspace.syncEngine.syncNow();
  };
  return { fixture, phone, workspace, patrolId, draft, refusePatrol };
}

describe('a queued briefing', () => {
  it('is among the briefings that a first piece can follow', async () => {
    const { workspace, fixture, briefingId } = await queueBriefing();

    expect(listRecentBriefings(workspace.database, fixture.projectId)).toMatchObject([
      { id: briefingId, outboxState: 'pending' },
    ]);
  });

  it('is uploaded before the first piece that follows it', async () => {
    const { phone, workspace, fixture, startDraft, briefingId } = await queueBriefing();
    submitDraft(workspace, startDraft('firstPiece', SUBJECT));
    await workspace.syncEngine.push();
    phone.network.isOffline = false;
    phone.network.respondWithError(new RegExp(briefingId), 'internal_error');
    await workspace.syncEngine.syncNow();

    await workspace.syncEngine.syncNow();

    expect(fixture.getRecord(RECORD_ID).extra).toMatchObject({ briefingRecordId: briefingId });
  });

  it('is not suggested for another team', async () => {
    const { startDraft } = await queueBriefing();

    const { values } = startDraft('firstPiece', { ...SUBJECT, teamName: 'Bridge 2' });

    expect(values.extra.briefingRecordId).toBeNull();
  });

  it('is not suggested in place of the team’s approved briefing', async () => {
    const fixture = createProjectFixture();
    const approvedBriefing = fixture.addRecord('briefing', { status: 'approved', extra: SUBJECT });
    const { startDraft } = await queueBriefing(fixture);

    const { values } = startDraft('firstPiece', SUBJECT);

    expect(values.extra.briefingRecordId).toBe(approvedBriefing.id);
  });
});

describe('an instruction raised from a queued patrol', () => {
  it('is listed on the patrol while both are queued', async () => {
    const { workspace, patrolId, draft } = await raiseInstructionFromQueuedPatrol();

    submitDraft(workspace, draft);

    expect(listRaisedInstructionIds(workspace.database, patrolId)).toEqual([RECORD_ID]);
  });

  it('is uploaded with its link', async () => {
    const { fixture, phone, workspace, patrolId, draft } = await raiseInstructionFromQueuedPatrol();
    phone.network.isOffline = false;

    submitDraft(workspace, draft);
    await workspace.syncEngine.syncNow();

    expect(fixture.getRecord(RECORD_ID).extra).toMatchObject({ sourceRecordId: patrolId });
  });

  it('warns that it loses its link once the patrol is refused', async () => {
    const { workspace, draft, refusePatrol } = await raiseInstructionFromQueuedPatrol();

    await refusePatrol();

    expect(reviewSubmission(workspace.database, draft.values)).toEqual([
      expect.stringContaining('won’t be linked'),
    ]);
  });

  it('can still be issued once the patrol is refused', async () => {
    const { fixture, workspace, draft, refusePatrol } = await raiseInstructionFromQueuedPatrol();
    await refusePatrol();

    submitDraft(workspace, draft);
    await workspace.syncEngine.syncNow();

    expect(fixture.getRecord(RECORD_ID).status).toBe('issued');
  });
});
