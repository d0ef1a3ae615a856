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
import { listBlockedDrafts } from '../infrastructure/blockedDrafts';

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

    expect(screen.getByText(/Description: Cover checked/)).toBeOnTheScreen();
  });
});

it('lists a team’s draft by its name once the role cannot edit teams', async () => {
  const { server, supervisor, projectId } = createProjectFixture();
  const { database } = await openTestWorkspace(createPhone(server, supervisor));

  writeDraft(database, {
    kind: 'workTeam',
    id: 'draft-1',
    projectId,
    values: { name: 'Rebar Team 2' },
    baseVersion: null,
    updatedAt: server.clock.getTimestamp(),
  });

  expect(listBlockedDrafts(database)).toMatchObject([
    { title: 'Rebar Team 2', blocker: 'roleChanged' },
  ]);
});

it('lists a reply’s draft once its author is a supervisor', async () => {
  const { server, supervisor, projectId } = createProjectFixture();
  const { database } = await openTestWorkspace(createPhone(server, supervisor));

  writeDraft(database, {
    kind: 'action',
    id: 'record-1:reply',
    projectId,
    values: { title: 'Blocked drain', comment: 'Cleared', files: [] },
    baseVersion: 2,
    updatedAt: server.clock.getTimestamp(),
  });

  expect(listBlockedDrafts(database)).toMatchObject([{ blocker: 'roleChanged' }]);
});
