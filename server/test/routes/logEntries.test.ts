import { describe, expect, it } from 'vitest';
import { expectError, expectFieldErrors } from '../support/client.js';
import {
  addMember,
  createProjectFixture,
  createResource,
  listResources,
  putNewResource,
} from '../support/projects.js';

const DATE = '2025-03-01';

function getCurrentDate(utcOffsetMinutes) {
  return new Date(Date.now() + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

async function createLogFixture() {
  const fixture = await createProjectFixture();
  const entry = await createResource(fixture.supervisor, '/log-entries', { date: DATE });
  return { ...fixture, entry, url: `/log-entries/${entry.id}` };
}

describe('PUT /log-entries/:id', () => {
  it('stores every field with its author', async () => {
    const { supervisor } = await createProjectFixture();
    await supervisor.patch('/me', { displayName: 'Maya Okafor' });
    const input = {
      date: DATE,
      utcOffsetMinutes: -300,
      weather: 'Snow',
      temperatureC: -5.5,
      activities: 'Paving',
      problems: 'Frost',
      actions: 'Stopped work',
    };

    const entry = await createResource(supervisor, '/log-entries', input);

    expect(entry).toMatchObject({
      ...input,
      authorId: supervisor.id,
      authorName: 'Maya Okafor',
      version: 1,
    });
  });

  it('adds 1 to the version on an edit', async () => {
    const { supervisor, entry, url } = await createLogFixture();

    const response = await supervisor.put(url, { ...entry, weather: 'Rain' });

    expect(response.body).toMatchObject({ weather: 'Rain', version: 2 });
  });

  it('returns version_conflict for an edit without a version', async () => {
    const { supervisor, entry, url } = await createLogFixture();

    expectError(await supervisor.put(url, { ...entry, version: null }), 409, 'version_conflict');
  });

  it('returns duplicate_log_entry for a second id on one date', async () => {
    const { supervisor } = await createLogFixture();

    const response = await putNewResource(supervisor, '/log-entries', { date: DATE });

    expectError(response, 409, 'duplicate_log_entry');
  });

  it('accepts the same date from another supervisor', async () => {
    const { admin } = await createLogFixture();
    const otherSupervisor = await addMember(admin, 'supervisor');

    expect((await putNewResource(otherSupervisor, '/log-entries', { date: DATE })).status).toBe(
      200,
    );
  });

  it('returns 403 for an edit by another supervisor', async () => {
    const { admin, entry, url } = await createLogFixture();
    const otherSupervisor = await addMember(admin, 'supervisor');

    expectError(await otherSupervisor.put(url, entry), 403, 'forbidden');
  });

  it.each(['admin', 'contractor'])('returns 403 to role %s', async role => {
    const fixture = await createProjectFixture();

    expectError(
      await putNewResource(fixture[role], '/log-entries', { date: DATE }),
      403,
      'forbidden',
    );
  });

  it('accepts the current date of UTC+14 from an author there', async () => {
    const { supervisor } = await createProjectFixture();
    const input = { date: getCurrentDate(840), utcOffsetMinutes: 840 };

    expect(await createResource(supervisor, '/log-entries', input)).toMatchObject(input);
  });

  it('refuses the current date of UTC+14 from an author in UTC-12', async () => {
    const { supervisor } = await createProjectFixture();
    const input = { date: getCurrentDate(840), utcOffsetMinutes: -720 };

    expectFieldErrors(await putNewResource(supervisor, '/log-entries', input), 'date');
  });

  it.each(['2025-02-30', '0000-01-01', '2025-03-01T00:00:00Z'])('refuses date %s', async date => {
    const { supervisor } = await createProjectFixture();

    expectFieldErrors(await putNewResource(supervisor, '/log-entries', { date }), 'date');
  });
});

describe('GET /projects/:id/log-entries', () => {
  it('lists the entries for an admin', async () => {
    const { admin, entry } = await createLogFixture();

    expect(await listResources(admin, '/log-entries')).toEqual([entry]);
  });

  it('returns 403 to a contractor', async () => {
    const { contractor, project } = await createLogFixture();

    expectError(await contractor.get(`/projects/${project.id}/log-entries`), 403, 'forbidden');
  });
});
