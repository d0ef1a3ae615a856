import { once } from 'node:events';
import { cp, readdir, readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import packageJson from '../package.json' with { type: 'json' };
import { createClient } from './support/client.js';
import {
  ADMIN_EMAIL,
  createEmptyDeployment,
  outputDirectory,
  runEntryPoint,
  runProgram,
  startServerProcess,
} from './support/deployment.js';
import { createDrawing, PHOTO_BYTES, uploadPhoto } from './support/files.js';
import { buildProjectInput, buildWorkItemInput, createResource } from './support/projects.js';
import {
  applyAction,
  createDraft,
  createSubmittedRecord,
  getIds,
  getRecord,
  returnRecord,
} from './support/records.js';

const RECORD_TITLE = 'Pier 3 rebar 钢筋';

// Starting a process is slow, so the tests share these two.
const deployment = await createEmptyDeployment();
await runEntryPoint(deployment, 'migrate.js');
const [firstServer, secondServer] = await Promise.all([
  startServerProcess(deployment),
  startServerProcess(deployment),
]);
const { admin, contractor, supervisor } = await createProject();

function connectUser(user, server) {
  return { ...user, ...createClient(user.token, server.url) };
}

/** Asks the first process for a code, reads it from the SMTP listener, and signs in at `server`. */
async function signInByMail(email, server) {
  await connectUser({}, firstServer).post('/auth/code', { email }).expect(204);
  const { subject } = deployment.messages.findLast(message => /^\d{6}/.test(message.subject));
  const code = subject.slice(0, 6);
  const { body } = await connectUser({}, server).post('/auth/verify', { email, code }).expect(200);
  return connectUser({ code, token: body.token }, server);
}

/** The supervisor uses the second process, and the others the first. */
async function createProject() {
  const admin = await signInByMail(ADMIN_EMAIL, firstServer);
  const { id: projectId } = await createResource(admin, '/projects', buildProjectInput());
  const workItem = await createResource(admin, '/work-items', buildWorkItemInput({ projectId }));

  async function addMember(role, server) {
    const inviteEmail = `${role}@example.com`;
    await createResource(admin, '/members', { projectId, inviteEmail, role });
    return { ...(await signInByMail(inviteEmail, server)), projectId, workItemId: workItem.id };
  }

  return {
    admin: { ...admin, projectId },
    contractor: await addMember('contractor', firstServer),
    supervisor: await addMember('supervisor', secondServer),
  };
}

async function submitPhotoRecord() {
  const draft = await createDraft(contractor, { type: 'concealedWork', title: RECORD_TITLE });
  const attachmentIds = [(await uploadPhoto(contractor, draft)).id];
  const record = await applyAction(contractor, draft, 'submit', { attachmentIds });
  return { record, attachmentIds };
}

describe('the compiled server', () => {
  it('contains no dev code', async () => {
    expect(await readdir(outputDirectory)).toEqual(['migrations', 'src']);
  });

  it('imports no dev package', async () => {
    const fileNames = await readdir(outputDirectory, { recursive: true });
    const sources = await Promise.all(
      fileNames
        .filter(name => name.endsWith('.js'))
        .map(name => readFile(path.join(outputDirectory, name), 'utf8')),
    );
    const devPackageNames = Object.keys(packageJson.devDependencies).join('|');

    expect(sources.join('\n')).not.toMatch(new RegExp(`from '(${devPackageNames})['/]`));
  });

  it.each([
    ['AUTH_SECRET', ''],
    ['STORAGE_DIRECTORY', 'package.json'],
  ])('exits with one line that names %s when it is %j', async (name, value) => {
    const settings = { ...deployment.settings, [name]: value };

    await expect(runEntryPoint({ settings }, 'server.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(new RegExp(`^.*${name}.*\n$`)),
    });
  });

  it('refuses a database that is not migrated', async () => {
    await expect(runEntryPoint(await createEmptyDeployment(), 'server.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('run "npm run migrate"'),
    });
  });

  it("names MIGRATION_DATABASE_URL when a migration runs with the API's login", async () => {
    const ownerUrl = deployment.settings.DATABASE_URL;

    await expect(runEntryPoint({ ...deployment, ownerUrl }, 'migrate.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/MIGRATION_DATABASE_URL.*permission denied/),
    });
  });

  it('finishes a request in progress before a clean exit on SIGTERM', async () => {
    const server = await startServerProcess(deployment);
    const request = createRequest(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = server.stopProcess();
    await expect.poll(server.getLog).toContain('shutting down');
    const [response] = await once(request.end(JSON.stringify({ email: ADMIN_EMAIL })), 'response');

    expect(response.statusCode).toBe(204);
    expect(await exitCode).toBe(0);
  });

  it('logs requests without any token, code, address or record text', async () => {
    const { record } = await submitPhotoRecord();

    await expect.poll(firstServer.getLog).toContain(`/records/${record.id}/submit`);

    const secrets = [contractor.token, `\\b${contractor.code}\\b`, '@example', RECORD_TITLE];
    expect(firstServer.getLog()).not.toMatch(new RegExp(secrets.join('|')));
  });
});

describe('two processes on one database', () => {
  it('complete the approval flow between them', async () => {
    const { record, attachmentIds } = await submitPhotoRecord();

    const returned = await returnRecord(supervisor, record);
    const resubmitted = await applyAction(contractor, returned, 'submit', { attachmentIds });
    const download = await supervisor.get(`/attachments/${attachmentIds[0]}`);
    await applyAction(supervisor, resubmitted, 'approve');

    expect(download.body).toEqual(PHOTO_BYTES);
    expect(await getRecord(contractor, record.id)).toMatchObject({
      status: 'approved',
      actions: ['submit', 'return', 'resubmit', 'approve'].map(action => ({ action })),
    });
  });

  it('send the supervisor one invitation and one digest', async () => {
    const listSubjects = () =>
      deployment.messages
        .filter(
          ({ to, subject }) => to.text === 'supervisor@example.com' && !subject.includes('code'),
        )
        .map(({ subject }) => subject)
        .sort();

    await createSubmittedRecord(contractor);

    await expect
      .poll(listSubjects)
      .toEqual([expect.stringContaining('new to-do'), 'You’re invited to Test Road on Kilopost']);
  });
});

describe('a restore into an empty database and directory', () => {
  const feedPath = `/projects/${admin.projectId}/changes`;
  let originalContent, restoredContent, restoredContractor;

  /** Returns the project's whole change feed, and the bytes of each file that it refers to. */
  async function downloadProject(user) {
    const { body: feed } = await user.get(feedPath).expect(200);
    const photoIds = feed.items.flatMap(({ data }) => getIds(data.attachments ?? []));
    const filePaths = [
      ...photoIds.flatMap(id => [id, `${id}?size=thumbnail`, `${id}?size=preview`]),
      ...feed.items.flatMap(({ data }) => data.fileAttachmentId ?? []),
    ];
    const downloads = await Promise.all(
      filePaths.map(filePath => user.get(`/attachments/${filePath}`).expect(200)),
    );
    return { feed, files: downloads.map(download => download.body) };
  }

  async function restoreBackup(source, target) {
    const dumpPath = `${source.settings.STORAGE_DIRECTORY}.dump`;
    const getFileRoot = ({ settings }) => path.join(settings.STORAGE_DIRECTORY, 'files');
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.ownerUrl]);
    await runProgram('pg_restore', [
      '--single-transaction',
      `--dbname=${target.ownerUrl}`,
      dumpPath,
    ]);
    await cp(getFileRoot(source), getFileRoot(target), { recursive: true });
    await runEntryPoint(target, 'skipSerialNumbers.js', '100');
  }

  beforeAll(async () => {
    await applyAction(supervisor, (await submitPhotoRecord()).record, 'approve');
    await createSubmittedRecord(contractor, { type: 'qualityCheck' });
    await createDrawing(admin);

    const restoredDeployment = await createEmptyDeployment();
    await restoreBackup(deployment, restoredDeployment);
    restoredContractor = connectUser(contractor, await startServerProcess(restoredDeployment));
    originalContent = await downloadProject(contractor);
    restoredContent = await downloadProject(restoredContractor);
  });

  it('has every record and file identical', () => {
    expect(originalContent.files).not.toEqual([]);
    expect(restoredContent).toEqual(originalContent);
  });

  it('is reported to a phone with a newer cursor, even after new writes', async () => {
    await createSubmittedRecord(contractor);
    const { nextCursor } = (await contractor.get(feedPath)).body;
    await createSubmittedRecord(restoredContractor);

    const { body } = await restoredContractor.get(`${feedPath}?cursor=${nextCursor}`);

    expect(body.reset).toBe('server_restored');
  });

  it.each([
    ['qualityCheck', 'QC-0002', 'QC-0102'],
    ['inspectionRequest', 'IR-0001', 'IR-0101'],
  ])('gives no new %s the lost number %s', async (type, lostNumber, expectedNumber) => {
    const lostRecord = await createSubmittedRecord(contractor, { type });

    const newRecord = await createSubmittedRecord(restoredContractor, { type });

    expect([lostRecord.serialNo, newRecord.serialNo]).toEqual([lostNumber, expectedNumber]);
  });
});
