import { describe, expect, it } from 'vitest';
import { expectError, expectFieldErrors } from '../support/client.js';
import {
  buildWorkItemInput,
  createProjectFixture,
  createResource,
  listResources,
  putNewResource,
} from '../support/projects.js';
import { createDraft, createSubmittedRecord } from '../support/records.js';

function putNewWorkItem(user, overrides) {
  return putNewResource(user, '/work-items', buildWorkItemInput(overrides));
}

describe('PUT /work-items/:id', () => {
  it('stores every field', async () => {
    const { admin, contractor, workItem } = await createProjectFixture();
    const input = buildWorkItemInput({
      level: 'item',
      parentId: workItem.id,
      code: '007',
      alignment: 'Z',
      workProcess: 'Box culvert',
    });

    await createResource(admin, '/work-items', input);

    expect(await listResources(contractor, '/work-items')).toMatchObject([workItem, input]);
  });

  it('returns 403 to a supervisor', async () => {
    const { supervisor } = await createProjectFixture();

    expectError(await putNewWorkItem(supervisor), 403, 'forbidden');
  });

  it.each(['subunit', 'item'])('refuses level %s without a parent', async level => {
    const { admin } = await createProjectFixture();

    expectFieldErrors(await putNewWorkItem(admin, { level }), 'parentId');
  });

  it('refuses a cycle', async () => {
    const { admin, workItem } = await createProjectFixture();
    const { body: child } = await putNewWorkItem(admin, {
      level: 'subunit',
      parentId: workItem.id,
    });

    const response = await admin.put(`/work-items/${workItem.id}`, {
      ...workItem,
      parentId: child.id,
    });

    expectFieldErrors(response, 'parentId');
  });

  it('refuses a parent in another project', async () => {
    const { admin } = await createProjectFixture();
    const { workItem } = await createProjectFixture();

    const response = await putNewWorkItem(admin, { level: 'subunit', parentId: workItem.id });

    expectFieldErrors(response, 'parentId');
  });

  it('refuses to change the level', async () => {
    const { admin, workItem } = await createProjectFixture();

    const response = await admin.put(`/work-items/${workItem.id}`, { ...workItem, level: 'item' });

    expectFieldErrors(response, 'level');
  });

  it.each([undefined, 2])('returns 409 for an edit with version %s', async version => {
    const { admin, workItem } = await createProjectFixture();

    const response = await admin.put(`/work-items/${workItem.id}`, { ...workItem, version });

    expectError(response, 409, 'version_conflict');
  });

  it('returns 404 for the id of a work item in another project', async () => {
    const { admin } = await createProjectFixture();
    const { workItem } = await createProjectFixture();

    const response = await admin.put(`/work-items/${workItem.id}`, {
      ...workItem,
      projectId: admin.projectId,
    });

    expectError(response, 404, 'not_found');
  });

  it('returns 404 for an edit of a deleted work item', async () => {
    const { admin, workItem } = await createProjectFixture();
    await admin.delete(`/work-items/${workItem.id}`).expect(204);

    expectError(await admin.put(`/work-items/${workItem.id}`, workItem), 404, 'not_found');
  });

  it('archives a work item that a record refers to', async () => {
    const { admin, contractor, workItem } = await createProjectFixture();
    await createSubmittedRecord(contractor);

    const response = await admin.put(`/work-items/${workItem.id}`, { ...workItem, archived: true });

    expect(response.body).toEqual({ ...workItem, archived: true, version: 2 });
  });
});

describe('DELETE /work-items/:id', () => {
  it('deletes an unused work item', async () => {
    const { admin, workItem } = await createProjectFixture();

    await admin.delete(`/work-items/${workItem.id}`).expect(204);

    expect(await listResources(admin, '/work-items')).toEqual([]);
  });

  it('refuses a work item that a record refers to', async () => {
    const { admin, contractor, workItem } = await createProjectFixture();
    await createDraft(contractor);

    expectError(await admin.delete(`/work-items/${workItem.id}`), 422, 'work_item_in_use');
  });

  it('refuses a work item that has children', async () => {
    const { admin, workItem } = await createProjectFixture();
    await putNewWorkItem(admin, { level: 'subunit', parentId: workItem.id });

    expectError(await admin.delete(`/work-items/${workItem.id}`), 422, 'work_item_in_use');
  });

  it('returns 403 to a contractor', async () => {
    const { contractor, workItem } = await createProjectFixture();

    expectError(await contractor.delete(`/work-items/${workItem.id}`), 403, 'forbidden');
  });
});
