import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  pressButton,
  pressByRole,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';
import { findMemberByUserId, listMembers } from '../infrastructure/memberQueries';
import { createMemberRequest } from '../infrastructure/memberWrites';

const EMAIL = 'lin.hao@example.com';

function openMembersScreen({ server, admin, projectId }: ProjectFixture, user = admin) {
  return renderApp(createPhone(server, user), 'Members', { projectId });
}

async function inviteSupervisor(email: string) {
  await pressButton('Invite');
  await typeInto('E-mail', email);
  await pressByRole('radio', /Supervisor/);
  await pressButton('Send invitation');
}

describe('inviting', () => {
  it('tells a lone admin whom to invite', async () => {
    const fixture = createProjectFixture();
    fixture.removeMember(fixture.contractor);
    fixture.removeMember(fixture.supervisor);

    await openMembersScreen(fixture);

    expect(screen.getByText(/Invite the contractor’s inspectors/)).toBeOnTheScreen();
  });

  it('does not call the admin the only member before the project has downloaded', async () => {
    const { server, admin, projectId } = createProjectFixture();
    const phone = createPhone(server, admin);
    phone.network.holdResponse(/changes/);

    await renderApp(phone, 'Members', { projectId });

    expect(screen.getByText('Still downloading')).toBeOnTheScreen();
  });

  it('stores the invitation with the chosen role', async () => {
    const fixture = createProjectFixture();
    await openMembersScreen(fixture);

    await inviteSupervisor(EMAIL);

    expect(fixture.getMember({ email: EMAIL })).toMatchObject({
      role: 'supervisor',
      status: 'invited',
    });
  });

  it('lists an invitation made offline as waiting to upload', async () => {
    const app = await openMembersScreen(createProjectFixture());
    await app.goOffline();

    await inviteSupervisor(EMAIL);

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('refuses a member’s address in another letter case while offline', async () => {
    const fixture = createProjectFixture();
    const app = await openMembersScreen(fixture);
    await app.goOffline();

    await inviteSupervisor(fixture.contractor.email.toUpperCase());

    expect(screen.getByText('This person is already on the project.')).toBeOnTheScreen();
  });

  it('marks an invitation that the mail server refused', async () => {
    const fixture = createProjectFixture();
    fixture.server.refuseMailTo(EMAIL);
    fixture.inviteMember('contractor', EMAIL);

    await openMembersScreen(fixture);

    expect(screen.getByText('Not delivered')).toBeOnTheScreen();
  });

  it('resends an invitation', async () => {
    const fixture = createProjectFixture();
    fixture.inviteMember('contractor', EMAIL);
    await openMembersScreen(fixture);

    await pressButton(new RegExp(EMAIL));
    await pressButton('Resend invitation');

    expect(screen.getByText('Invitation sent again')).toBeOnTheScreen();
  });

  it('withdraws an invitation', async () => {
    const fixture = createProjectFixture();
    fixture.inviteMember('contractor', EMAIL);
    await openMembersScreen(fixture);

    await pressButton(/lin\.hao/);
    await pressButton('Withdraw invitation');
    await pressButton('Withdraw invitation');

    expect(fixture.getMember({ email: EMAIL }).status).toBe('removed');
  });
});

describe('managing a member', () => {
  it('changes the role', async () => {
    const fixture = createProjectFixture();
    await openMembersScreen(fixture);

    await pressButton(/Li Wei/);
    await pressButton('Change role');
    await pressByRole('radio', /Admin/);
    await pressButton('Save');

    expect(fixture.getMember(fixture.contractor).role).toBe('admin');
  });

  it('takes a removed member off the list', async () => {
    await openMembersScreen(createProjectFixture());

    await pressButton(/Li Wei/);
    await pressButton('Remove from project');
    await pressButton('Remove from project');

    expect(screen.queryByText('Li Wei')).toBeNull();
  });

  it('keeps the last admin while another admin is only invited', async () => {
    const fixture = createProjectFixture();
    fixture.inviteMember('admin', EMAIL);
    await openMembersScreen(fixture);

    await pressButton(/Anna Zhou/);

    expect(screen.getByText('You’re the only admin')).toBeOnTheScreen();
  });

  it('lets an admin leave when another admin remains', async () => {
    const fixture = createProjectFixture();
    fixture.addMember('admin', 'Wang Fang');
    await openMembersScreen(fixture);

    await pressButton(/Anna Zhou/);
    await pressButton('Leave project');
    await pressButton('Leave project');

    expect(await screen.findByText('You’re no longer on this project')).toBeOnTheScreen();
  });
});

describe('access', () => {
  it('is refused to a supervisor', async () => {
    const fixture = createProjectFixture();

    await openMembersScreen(fixture, fixture.supervisor);

    expect(screen.getByText('Not available to you')).toBeOnTheScreen();
  });

  it('is read-only in an archived project', async () => {
    const fixture = createProjectFixture();
    fixture.updateProject({ archived: true });

    await openMembersScreen(fixture);

    expect(screen.getByRole('button', { name: /Li Wei/ })).toBeDisabled();
    expect(screen.queryByText('Invite')).toBeNull();
  });
});

describe('member queries', () => {
  async function openAfterRemoval() {
    const fixture = createProjectFixture();
    fixture.removeMember(fixture.contractor);
    const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.supervisor));
    return { ...fixture, database };
  }

  it('lists the remaining members by name', async () => {
    const { database, projectId } = await openAfterRemoval();

    expect(listMembers(database, projectId).map(member => member.displayName)).toEqual([
      'Anna Zhou',
      'Chen Jing',
    ]);
  });

  it('does not list a removed member whose delayed role change was refused', async () => {
    const { server, admin, contractor, projectId, getMember, removeMember } =
      createProjectFixture();
    const workspace = await openTestWorkspace(createPhone(server, admin));
    const roleChange = createMemberRequest({ ...getMember(contractor), role: 'supervisor' });
    removeMember(contractor);

    workspace.enqueueWrite(roleChange);
    await workspace.syncEngine.syncNow();

    expect(listMembers(workspace.database, projectId).map(member => member.userId)).not.toContain(
      contractor.id,
    );
  });

  it('still finds a removed member by user id', async () => {
    const { database, projectId, contractor } = await openAfterRemoval();

    expect(findMemberByUserId(database, projectId, contractor.id)?.status).toBe('removed');
  });
});
