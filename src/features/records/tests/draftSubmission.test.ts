import { createProjectFixture } from '../../../../test';
import type { RecordType } from '../../../shared/domain/models';
import type { ExtraValues } from '../domain/recordForm';
import { reviewSubmission, submitDraft } from '../infrastructure/draftSubmission';
import { RECORD_ID, startRecord } from './editorSessions';

function createSignatures(path: string) {
  const attendees = Array.from({ length: 200 }, (_item, index) => `Worker ${index}`);
  const signedAt = '2027-03-16T02:00:00.000Z';
  return {
    attendees,
    signatures: attendees.map(attendee => ({ attendee, trade: '', path, signedAt, textHash: '' })),
  };
}

describe('submitting', () => {
  it.each<[RecordType, Partial<ExtraValues>]>([
    ['briefing', {}],
    ['firstPiece', { workProcess: 'Rebar' }],
    ['teamFirstPiece', { workProcess: 'Rebar', teamName: 'Bridge 1' }],
    ['inspectionRequest', {}],
    ['concealedWork', {}],
    ['qualityCheck', {}],
    [
      'completionTest',
      { testItems: [{ name: 'Depth', unit: '', designValue: '9', tolerance: '1', measured: '9' }] },
    ],
    ['standby', { startAt: '2027-03-15T14:00:00.000Z', endAt: '2027-03-15T18:00:00.000Z' }],
    ['patrol', {}],
    ['instruction', { requirement: 'Clear the drain' }],
  ])('accepts a %s with only its required fields', async (type, extra) => {
    const fixture = createProjectFixture();
    const { workspace, draft } = await startRecord(fixture, type, {}, extra);

    submitDraft(workspace, draft);
    await workspace.syncEngine.syncNow();

    expect(fixture.getRecord(RECORD_ID).serialNo).toMatch(/-0001$/);
  });

  it('uploads a briefing with 200 signatures of the greatest length', async () => {
    const fixture = createProjectFixture();
    const signed = createSignatures('M100 100'.padEnd(8_000, 'L200 120'));
    const { workspace, draft } = await startRecord(fixture, 'briefing', {}, signed);

    reviewSubmission(workspace.database, draft.values);
    submitDraft(workspace, draft);
    await workspace.syncEngine.syncNow();

    expect(fixture.getRecord(RECORD_ID).extra).toMatchObject(signed);
  });

  it('names the 2 MB limit when the content is larger', async () => {
    const problems = Array.from({ length: 150 }, () => ({
      problem: '裂'.repeat(5_000),
      treatment: '',
    }));
    const { workspace, values } = await startRecord(
      createProjectFixture(),
      'firstPiece',
      { workProcess: 'Rebar' },
      { problems },
    );

    expect(() => reviewSubmission(workspace.database, values)).toThrow(/2 MB/);
  });
});
