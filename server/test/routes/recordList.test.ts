import { describe, expect, it } from 'vitest';
import { expectFieldErrors } from '../support/client.js';
import { createProjectFixture, listResources } from '../support/projects.js';
import { createDraft, createSubmittedRecord } from '../support/records.js';

describe('GET /projects/:id/records', () => {
  it.each([
    ['contractor', 1],
    ['admin', 1],
    ['supervisor', 0],
  ])("shows a %s %i of the contractor's drafts", async (role, expectedCount) => {
    const fixture = await createProjectFixture();
    await createDraft(fixture.contractor);

    expect(await listResources(fixture[role], '/records')).toHaveLength(expectedCount);
  });

  it('filters by type', async () => {
    const { contractor } = await createProjectFixture();
    const briefing = await createSubmittedRecord(contractor, { type: 'briefing' });
    await createSubmittedRecord(contractor, { type: 'qualityCheck' });

    expect(await listResources(contractor, '/records?type=briefing')).toEqual([briefing]);
  });

  it('filters by a comma-separated list of statuses', async () => {
    const { admin, contractor, supervisor } = await createProjectFixture();
    const submitted = await createSubmittedRecord(contractor);
    const issued = await createSubmittedRecord(supervisor, { type: 'instruction' });
    await createSubmittedRecord(supervisor, { type: 'patrol' });

    const records = await listResources(admin, '/records?status=submitted,issued');

    expect(records).toEqual([issued, submitted]);
  });

  it('pages newest first, unaffected by a record that is added in between', async () => {
    const { contractor, project } = await createProjectFixture();
    const older = await createDraft(contractor);
    const newer = await createDraft(contractor);
    const url = `/projects/${project.id}/records?limit=1`;

    const { body: firstPage } = await contractor.get(url);
    await createDraft(contractor);
    const { body: secondPage } = await contractor.get(`${url}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toEqual([newer]);
    expect(secondPage).toEqual({ items: [older], nextCursor: null });
  });

  it.each([
    ['limit=0', 'limit'],
    ['limit=501', 'limit'],
    ['cursor=abc', 'cursor'],
    ['cursor=99999999999999999999', 'cursor'],
    ['type=a&type=b', 'type'],
    ['status=open', 'status.0'],
  ])('refuses the query %s', async (query, field) => {
    const { contractor, project } = await createProjectFixture();

    expectFieldErrors(await contractor.get(`/projects/${project.id}/records?${query}`), field);
  });
});
