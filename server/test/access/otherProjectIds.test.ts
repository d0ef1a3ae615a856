import { describe, expect, it } from 'vitest';
import { sendRequest } from '../../dev/requests/apiRequest.js';
import { buildSampleRequest, runSampleRequest } from '../../dev/requests/index.js';
import { buildRecordRequest } from '../../dev/requests/recordRequests.js';
import { replaceField } from '../support/fieldPaths.js';
import { createProjectFixture, createResource } from '../support/projects.js';
import { ROLES, createSampleProject } from '../support/sampleProjects.js';
import { apiUrl, ownerDatabase } from '../support/testServer.js';

// The callers hold the same role in both projects, so no policy hides the other project's rows.
const fixture = await createProjectFixture();
const otherFixture = await createProjectFixture();
for (const role of ROLES) {
  await createResource(otherFixture.admin, '/members', { inviteEmail: fixture[role].email, role });
  await fixture[role].get('/projects').expect(200);
}
const project = createSampleProject(fixture);
const otherProject = { ...createSampleProject(otherFixture), users: project.users };

async function getErrorCode(operationId, request, fieldPath, id) {
  const changedRequest = replaceField(request, fieldPath.split('.'), id);
  const { bytes } = await sendRequest(apiUrl, operationId, changedRequest);
  return JSON.parse(bytes).code;
}

describe('an id from another project', () => {
  it.each([
    ['saveMember', 'id', 'saveMember', 'not_found'],
    ['saveWorkItem', 'id', 'saveWorkItem', 'not_found'],
    ['saveWorkItem', 'body.parentId', 'saveWorkItem', 'validation_failed'],
    ['saveWorkTeam', 'id', 'saveWorkTeam', 'not_found'],
    ['saveWorkProcess', 'id', 'saveWorkProcess', 'not_found'],
    ['saveRecord', 'id', 'saveRecord', 'not_found'],
    ['saveRecord', 'body.workItemId', 'saveWorkItem', 'validation_failed'],
    ['submitRecord', 'body.attachmentIds.0', 'uploadAttachment', 'attachment_missing'],
    ['replyRecord', 'body.attachmentIds.0', 'uploadAttachment', 'attachment_missing'],
    ['uploadAttachment', 'body.id', 'uploadAttachment', 'validation_failed'],
    ['uploadAttachment', 'body.recordId', 'saveRecord', 'not_found'],
    ['saveLogEntry', 'id', 'saveLogEntry', 'not_found'],
    ['saveDrawing', 'id', 'saveDrawing', 'validation_failed'],
    ['saveDrawing', 'body.fileAttachmentId', 'uploadAttachment', 'attachment_missing'],
    ['saveDrawing', 'body.supersedesDrawingId', 'saveDrawing', 'drawing_revision_outdated'],
  ])('is refused by %s in %s', async (operationId, fieldPath, sourceOperationId, errorCode) => {
    const { id } = await runSampleRequest(otherProject, sourceOperationId);
    const request = await buildSampleRequest(project, operationId);

    expect(await getErrorCode(operationId, request, fieldPath, id)).toBe(errorCode);
  });

  it.each([
    ['firstPiece', 'body.extra.briefingRecordId'],
    ['teamFirstPiece', 'body.extra.sampleRecordId'],
    ['instruction', 'body.extra.sourceRecordId'],
  ])('is refused by a %s record in %s', async (type, fieldPath) => {
    const { id } = await runSampleRequest(otherProject, 'approveRecord');
    const request = buildRecordRequest(project, type);

    expect(await getErrorCode('saveRecord', request, fieldPath, id)).toBe('validation_failed');
  });
});

it("restarts the feed for another project's cursor", async () => {
  const { nextCursor } = await runSampleRequest(otherProject, 'listChanges');

  const response = await fixture.supervisor.get(
    `/projects/${project.projectId}/changes?cursor=${nextCursor}`,
  );

  expect(response.body.reset).toBe('server_restored');
});

it('has project_id in every foreign key between two tables of project data', async () => {
  const constraintNames = await ownerDatabase('pg_constraint')
    .join('pg_attribute as source', 'source.attrelid', 'conrelid')
    .join('pg_attribute as target', 'target.attrelid', 'confrelid')
    .where({ contype: 'f', 'source.attname': 'project_id', 'target.attname': 'project_id' })
    .whereRaw('source.attnum <> all (conkey)')
    .pluck('conname');

  expect(constraintNames).toEqual([]);
});
