import { randomUUID } from 'node:crypto';
import { createUser, generateEmail } from './client.js';
import { ownerDatabase } from './testServer.js';

/** Sends PUT to a new id under `collectionPath`. */
export function putNewResource(user, collectionPath, input) {
  return user.put(`${collectionPath}/${randomUUID()}`, { projectId: user.projectId, ...input });
}

export async function createResource(user, collectionPath, input) {
  const response = await putNewResource(user, collectionPath, input).expect(200);
  return response.body;
}

export async function listResources(user, collectionPath) {
  const response = await user.get(`/projects/${user.projectId}${collectionPath}`).expect(200);
  return response.body.items;
}

export function buildProjectInput(overrides) {
  return {
    name: 'Test Road',
    code: randomUUID(),
    startStake: 'K0+000',
    endStake: 'K5+000',
    ...overrides,
  };
}

export function buildWorkItemInput(overrides) {
  return { level: 'unit', name: 'Subgrade', stakeFrom: 'K0+000', stakeTo: 'K5+000', ...overrides };
}

export async function createProjectCreator() {
  const user = await createUser();
  await ownerDatabase('project_creators').insert({ email: user.email });
  return user;
}

/** Returns a new user who is an active member of the admin's project. */
export async function addMember(admin, role) {
  const member = await createResource(admin, '/members', { inviteEmail: generateEmail(), role });
  const user = await createUser(member.inviteEmail);
  return { ...user, projectId: admin.projectId, workItemId: admin.workItemId, memberId: member.id };
}

export function changeRole(admin, user, role) {
  return admin.put(`/members/${user.memberId}`, {
    projectId: admin.projectId,
    inviteEmail: user.email,
    role,
  });
}

/** Creates a project with one work item. Each user carries `projectId`, `workItemId`, `memberId`. */
export async function createProjectFixture() {
  const creator = await createProjectCreator();
  const project = await createResource(creator, '/projects', buildProjectInput());
  const workItem = await createResource(
    creator,
    '/work-items',
    buildWorkItemInput({ projectId: project.id }),
  );
  const membership = await ownerDatabase('memberships').where({ project_id: project.id }).first();
  const admin = {
    ...creator,
    projectId: project.id,
    workItemId: workItem.id,
    memberId: membership.id,
  };

  return {
    project,
    workItem,
    admin,
    contractor: await addMember(admin, 'contractor'),
    supervisor: await addMember(admin, 'supervisor'),
  };
}
