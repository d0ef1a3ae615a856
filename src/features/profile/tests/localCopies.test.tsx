import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  pressButton,
  type ProjectFixture,
  renderApp,
} from '../../../../test';
import { writeDraft } from '../../../shared/infrastructure/database/draftStore';
import { pullStateTable } from '../../../shared/infrastructure/database/schema';
import { listBlockedDrafts } from '../infrastructure/blockedDrafts';
import { countRetainedCopies } from '../infrastructure/retainedCopies';

describe('a draft', () => {
  async function storeDraft() {
    const fixture = createProjectFixture();
    const phone = createPhone(fixture.server, fixture.contractor);
    const workspace = await openTestWorkspace(phone);
    writeDraft(workspace.database, {
      kind: 'record',
      id: 'draft-1',
      projectId: fixture.projectId,
      values: { type: 'firstPiece', title: 'Pier 5 cap', description: 'Cover checked', files: [] },
      baseVersion: null,
      updatedAt: fixture.server.clock.getTimestamp(),
    });
    return { fixture, phone, workspace };
  }

  it('is not listed while it can be sent', async () => {
    const { workspace } = await storeDraft();

    expect(listBlockedDrafts(workspace.database)).toEqual([]);
  });

  it.each<[string, (fixture: ProjectFixture) => unknown]>([
    ['projectLost', fixture => fixture.removeMember(fixture.contractor)],
    ['projectArchived', fixture => fixture.updateProject({ archived: true })],
    ['roleChanged', fixture => fixture.changeRole(fixture.contractor, 'supervisor')],
  ])('is listed with the blocker %s', async (blocker, changeProject) => {
    const { fixture, workspace } = await storeDraft();

    changeProject(fixture);
    await workspace.syncEngine.pull();

    expect(listBlockedDrafts(workspace.database)).toMatchObject([{ title: 'Pier 5 cap', blocker }]);
  });

  it('opens from Profile after the project is lost', async () => {
    const { fixture, phone } = await storeDraft();
    fixture.removeMember(fixture.contractor);
    await renderApp(phone, 'Profile');

    await pressButton(/Pier 5 cap/);

    expect(screen.getByText(/Cover checked/)).toBeOnTheScreen();
  });
});

describe('after the server is restored from a backup', () => {
  async function restoreOlderBackup() {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece', { title: 'Pier 1 cap' });
    const backup = fixture.server.createBackup();
    fixture.addRecord('firstPiece', { title: 'Pier 2 cap', status: 'approved' });
    const phone = createPhone(fixture.server, fixture.contractor);
    const workspace = await openTestWorkspace(phone);
    fixture.server.restoreBackup(backup);
    await workspace.syncEngine.pull();
    return { phone, database: workspace.database };
  }

  it('counts only what the server lost', async () => {
    const { database } = await restoreOlderBackup();

    expect(countRetainedCopies(database)).toBe(1);
  });

  it('counts nothing while the resync is incomplete', async () => {
    const { database } = await restoreOlderBackup();

    database.update(pullStateTable).set({ completedAt: null, remainingCount: 250 }).run();

    expect(countRetainedCopies(database)).toBe(0);
  });

  it('opens a lost record with its timeline from Profile', async () => {
    const { phone } = await restoreOlderBackup();
    await renderApp(phone, 'Profile');

    await pressButton(/It lost 1 item/);
    await pressButton(/Pier 2 cap/);

    expect(screen.getByText(/Approved · Chen Jing/)).toBeOnTheScreen();
  });

  it('discards a lost record after confirmation', async () => {
    const { phone } = await restoreOlderBackup();
    await renderApp(phone, 'RetainedCopies');
    await pressButton(/Pier 2 cap/);

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(screen.getByText('Nothing left to enter again')).toBeOnTheScreen();
  });
});
