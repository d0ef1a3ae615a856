import { findApprovedSample, findLatestBriefing, getFirstPieceWarning } from '..';
import { createReadinessFixture, type ReadinessFixture } from './createReadinessFixture';

let fixture: ReadinessFixture;
let otherItemId: string;

beforeEach(() => {
  fixture = createReadinessFixture();
  otherItemId = fixture.addWorkItem().id;
});

describe('findApprovedSample', () => {
  async function findSampleId() {
    const database = await fixture.openDatabase();
    return findApprovedSample(database, fixture.projectId, 'Pier column', fixture.workItem.id)?.id;
  }

  it('prefers the sample on the same work item to a later one', async () => {
    const ownSample = fixture.addFirstPiece();
    fixture.addFirstPiece({ workItemId: otherItemId });

    expect(await findSampleId()).toBe(ownSample.id);
  });

  it('falls back to the latest approved sample', async () => {
    fixture.addFirstPiece({ workItemId: otherItemId });
    const latestSample = fixture.addFirstPiece({ workItemId: otherItemId });
    fixture.addFirstPiece({ status: 'submitted' });

    expect(await findSampleId()).toBe(latestSample.id);
  });
});

describe('findLatestBriefing', () => {
  async function findBriefing() {
    return findLatestBriefing(
      await fixture.openDatabase(),
      fixture.projectId,
      'Pier column',
      'Bridge 1',
    );
  }

  it('prefers the team’s own briefing to a later one without a team', async () => {
    const ownBriefing = fixture.addBriefing();
    fixture.addBriefing({ teamName: '' });

    expect(await findBriefing()).toMatchObject({ id: ownBriefing.id });
  });

  it('ignores rejected briefings and those of other teams', async () => {
    fixture.addBriefing({ status: 'rejected' });
    fixture.addBriefing({ teamName: 'Bridge 2' });

    expect(await findBriefing()).toBeNull();
  });
});

describe('getFirstPieceWarning', () => {
  async function getWarning() {
    const { projectId, workItem } = fixture;
    return getFirstPieceWarning(await fixture.openDatabase(), {
      projectId,
      workItemId: workItem.id,
      processName: 'Pier column',
    });
  }

  it('is absent when the work item has an approved first piece', async () => {
    fixture.addFirstPiece();

    expect(await getWarning()).toBeNull();
  });

  it('stays while the first piece is in review', async () => {
    fixture.addFirstPiece({ status: 'submitted' });

    expect(await getWarning()).toEqual({ sample: null });
  });

  it('names the sample on another work item', async () => {
    const { id } = fixture.addFirstPiece({ workItemId: otherItemId });

    expect(await getWarning()).toMatchObject({ sample: { id } });
  });
});
