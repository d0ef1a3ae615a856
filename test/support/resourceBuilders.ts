import { randomUUID } from 'node:crypto';

import type { ApiSchemas, Member, Role } from '../../src/shared/domain/models';
import type { FakeServer, TestUser } from '../fake-server/FakeServer';
import { createPdfBytes } from './sampleFiles';

export const ORGANISATIONS: Record<Role, string> = {
  admin: 'Provincial Highways',
  contractor: 'Northern Roadworks',
  supervisor: 'Meridian Supervision',
};

type Fields<Name extends keyof ApiSchemas> = Partial<ApiSchemas[Name]>;

/** "Li Wei" signs in as li.wei@example.com. */
export function signInAs(server: FakeServer, role: Role, displayName: string): TestUser {
  const email = `${displayName.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@example.com`;
  return server.signIn(email, {
    displayName,
    organisation: ORGANISATIONS[role],
    canCreateProjects: role === 'admin',
  });
}

export function createMemberBuilders(server: FakeServer, admin: TestUser, projectId: string) {
  function getMember({ email }: { email: string }): Member {
    const member = [...server.state.member.values()].findLast(
      row => row.projectId === projectId && row.inviteEmail === email,
    );
    if (!member) throw new Error(`${email} is not a member of project ${projectId}`);
    return member;
  }

  function inviteMember(role: Role, inviteEmail: string): Member {
    return server.callOperation(admin, 'saveMember', {
      id: randomUUID(),
      body: { projectId, role, inviteEmail },
    });
  }

  function addMember(role: Role, displayName: string): TestUser {
    const user = signInAs(server, role, displayName);
    inviteMember(role, user.email);
    server.callOperation(user, 'listProjects');
    return user;
  }

  function changeRole(user: TestUser, role: Role): void {
    const member = getMember(user);
    server.callOperation(admin, 'saveMember', { id: member.id, body: { ...member, role } });
  }

  function removeMember(user: TestUser): void {
    server.callOperation(admin, 'removeMember', { id: getMember(user).id });
  }

  return { getMember, inviteMember, addMember, changeRole, removeMember };
}

export function createSetupBuilders(server: FakeServer, admin: TestUser, projectId: string) {
  function addWorkTeam(fields: Fields<'WorkTeamInput'> = {}) {
    const body = { projectId, name: 'Rebar Team 1', ...fields };
    return server.callOperation(admin, 'saveWorkTeam', { id: randomUUID(), body });
  }

  function addWorkProcess(fields: Fields<'WorkProcessInput'> = {}) {
    const body = { projectId, name: 'Rebar fixing', ...fields };
    return server.callOperation(admin, 'saveWorkProcess', { id: randomUUID(), body });
  }

  /** A number that exists gets a new revision, which supersedes the current one. */
  function addDrawing({
    file = createPdfBytes(),
    ...fields
  }: Fields<'DrawingInput'> & { file?: Uint8Array } = {}) {
    const id = randomUUID();
    const attachment = server.callOperation(admin, 'uploadAttachment', {
      body: { id: randomUUID(), projectId, drawingId: id, kind: 'pdf', file },
    });
    const body = {
      projectId,
      number: 'D-01',
      title: 'General arrangement',
      revision: 'A',
      ...fields,
    };
    return server.callOperation(admin, 'saveDrawing', {
      id,
      body: { ...body, fileAttachmentId: attachment.id },
    });
  }

  return { addWorkTeam, addWorkProcess, addDrawing };
}
