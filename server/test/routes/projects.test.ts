import { describe, expect, it } from 'vitest';
import { createUser, expectError, expectFieldErrors, generateEmail } from '../support/client.js';
import { postAttachment } from '../support/files.js';
import {
  buildProjectInput,
  buildWorkItemInput,
  changeRole,
  createProjectCreator,
  createProjectFixture,
  createResource,
  listResources,
  putNewResource,
} from '../support/projects.js';
import { createDraft, postAction, putNewRecord } from '../support/records.js';

describe('PUT /projects/:id', () => {
  it('makes the creator the admin of a new project', async () => {
    const creator = await createProjectCreator();

    const project = await createResource(creator, '/projects', buildProjectInput());

    expect(project).toMatchObject({
      name: 'Test Road',
      role: 'admin',
      createdBy: creator.id,
      archived: false,
      version: 1,
    });
  });

  it('returns 403 to a user who may not create projects', async () => {
    const response = await putNewResource(await createUser(), '/projects', buildProjectInput());

    expectError(response, 403, 'forbidden');
  });

  it('returns 409 for a code that differs from another only in case', async () => {
    await createResource(
      await createProjectCreator(),
      '/projects',
      buildProjectInput({ code: 'QS-1' }),
    );

    const response = await putNewResource(
      await createProjectCreator(),
      '/projects',
      buildProjectInput({ code: ' qs-1 ' }),
    );

    expectError(response, 409, 'duplicate_project_code');
  });

  it('compares stakes as metres', async () => {
    const input = buildProjectInput({ startStake: 'K10+000', endStake: 'K9+999' });

    expectFieldErrors(
      await putNewResource(await createProjectCreator(), '/projects', input),
      'endStake',
    );
  });

  it('adds 1 to the version on an edit', async () => {
    const { admin, project } = await createProjectFixture();

    const response = await admin.put(`/projects/${project.id}`, { ...project, name: 'Ring Road' });

    expect(response.body).toEqual({ ...project, name: 'Ring Road', version: 2 });
  });

  it.each([undefined, 2])('returns 409 for an edit with version %s', async version => {
    const { admin, project } = await createProjectFixture();

    const response = await admin.put(`/projects/${project.id}`, { ...project, version });

    expectError(response, 409, 'version_conflict');
  });

  it('returns 403 for an edit by a supervisor', async () => {
    const { supervisor, project } = await createProjectFixture();

    expectError(await supervisor.put(`/projects/${project.id}`, project), 403, 'forbidden');
  });

  it('returns 404 for an edit by a non-member', async () => {
    const { project } = await createProjectFixture();
    const nonMember = await createProjectCreator();

    expectError(await nonMember.put(`/projects/${project.id}`, project), 404, 'not_found');
  });
});

describe('GET /projects', () => {
  it("lists only the caller's projects, with their role", async () => {
    const { supervisor, project } = await createProjectFixture();
    await createProjectFixture();

    const response = await supervisor.get('/projects');

    expect(response.body).toEqual({
      items: [{ ...project, role: 'supervisor' }],
      nextCursor: null,
    });
  });

  it('activates the invitation of a user who is already signed in', async () => {
    const { admin, project } = await createProjectFixture();
    const user = await createUser();
    await createResource(admin, '/members', { inviteEmail: user.email, role: 'contractor' });

    const response = await user.get('/projects');

    expect(response.body.items).toEqual([{ ...project, role: 'contractor' }]);
  });
});

describe('an archived project', () => {
  async function createArchivedFixture() {
    const fixture = await createProjectFixture();
    const { admin, contractor, project } = fixture;
    const draft = await createDraft(contractor);
    const response = await admin
      .put(`/projects/${project.id}`, { ...project, archived: true })
      .expect(200);
    return { ...fixture, draft, project: response.body };
  }

  it.each([
    ['an edit', ({ admin, project }) => admin.put(`/projects/${project.id}`, project)],
    [
      'an invitation',
      ({ admin }) =>
        putNewResource(admin, '/members', { inviteEmail: generateEmail(), role: 'admin' }),
    ],
    ['a role change', ({ admin, contractor }) => changeRole(admin, contractor, 'supervisor')],
    ['a work item', ({ admin }) => putNewResource(admin, '/work-items', buildWorkItemInput())],
    ['a work team', ({ admin }) => putNewResource(admin, '/work-teams', { name: 'Team 1' })],
    ['a work process', ({ admin }) => putNewResource(admin, '/work-processes', { name: 'Paving' })],
    ['a record', ({ contractor }) => putNewRecord(contractor)],
    ['a submission', ({ contractor, draft }) => postAction(contractor, draft, 'submit')],
    ['an upload', ({ contractor, draft }) => postAttachment(contractor, { recordId: draft.id })],
    [
      'a log entry',
      ({ supervisor }) => putNewResource(supervisor, '/log-entries', { date: '2025-03-01' }),
    ],
  ])('refuses %s', async (_description, sendWrite) => {
    expectError(await sendWrite(await createArchivedFixture()), 422, 'project_archived');
  });

  it('stays readable', async () => {
    const { contractor, draft } = await createArchivedFixture();

    expect(await listResources(contractor, '/records')).toEqual([draft]);
  });

  it('accepts writes after it is unarchived', async () => {
    const { admin, contractor, project } = await createArchivedFixture();

    await admin.put(`/projects/${project.id}`, { ...project, archived: false }).expect(200);

    expect((await putNewRecord(contractor)).status).toBe(200);
  });
});
