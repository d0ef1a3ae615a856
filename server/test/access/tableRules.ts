import { randomUUID } from 'node:crypto';
import { runSampleRequest } from '../../dev/requests/index.js';
import { prepareDrawing } from '../support/files.js';
import { createProjectFixture } from '../support/projects.js';
import {
  CONTRACTORS,
  createCallers,
  MEMBERS,
  SIGNED_IN_USERS,
  SUPERVISORS,
  createSampleProject,
} from '../support/sampleProjects.js';

const fixture = await createProjectFixture();
const { admin, contractor } = fixture;
const project = createSampleProject(fixture);
export const callers = await createCallers(fixture);

async function createRow(operationId) {
  const { id } = await runSampleRequest(project, operationId);
  return { id };
}

const approvedRecord = await runSampleRequest(project, 'approveRecord');
const draftPhoto = await runSampleRequest(project, 'uploadAttachment');
const drawingInput = await prepareDrawing(admin);
await runSampleRequest(project, 'requestSignInCode');
await contractor.patch('/me', {}).set('Idempotency-Key', 'stored').expect(200);

const inProject = { project_id: project.projectId };
const newRow = { id: randomUUID(), ...inProject };
const stakes = { stake_from: 'K1+000', stake_to: 'K1+200' };

/**
 * `select`, `update` and `delete` name who may do so to the rows that `where` matches; `insert`
 * and `update` also have the values to write. A statement without an entry is allowed to nobody.
 */
export const ACCESS_RULES = [
  {
    table: 'users',
    where: { id: contractor.id },
    select: MEMBERS,
    update: [['contractor'], { display_name: 'Changed' }],
  },
  {
    table: 'passkeys',
    where: await createRow('registerPasskey'),
    select: ['contractor'],
    insert: [SIGNED_IN_USERS, { name: '', credential_id: '', public_key: '', signature_count: 0 }],
    delete: ['contractor'],
  },
  {
    table: 'idempotency_keys',
    where: { key: 'stored' },
    select: ['contractor'],
    insert: [SIGNED_IN_USERS, { key: 'new', request_hash: '' }],
    update: [['contractor'], { response_body: '{}' }],
  },
  {
    table: 'rate_limits',
    select: ['anonymous'],
    insert: [['anonymous'], { key: 'new' }],
    update: [['anonymous'], { points: 0 }],
    delete: ['anonymous'],
  },
  {
    table: 'projects',
    where: { id: project.projectId },
    select: MEMBERS,
    insert: [
      ['admin', "other project's admin"],
      { id: randomUUID(), name: 'Road', code: 'R-1', start_stake: 'K0+000', end_stake: 'K1+000' },
    ],
    update: [['admin'], { archived: true }],
  },
  {
    table: 'memberships',
    where: { id: contractor.memberId },
    select: MEMBERS,
    insert: [['admin'], { ...newRow, invite_email: 'new@example.com', role: 'admin' }],
    update: [['admin'], { role: 'admin' }],
  },
  {
    table: 'work_items',
    where: await createRow('saveWorkItem'),
    select: MEMBERS,
    insert: [['admin'], { ...newRow, ...stakes, level: 'unit', name: 'Bridges' }],
    update: [['admin'], { archived: true }],
    delete: ['admin'],
  },
  {
    table: 'work_teams',
    where: await createRow('saveWorkTeam'),
    select: MEMBERS,
    insert: [['admin', ...CONTRACTORS], { ...newRow, name: 'Team 2' }],
    update: [['admin', ...CONTRACTORS], { archived: true }],
    delete: ['admin', ...CONTRACTORS],
  },
  {
    table: 'work_processes',
    where: await createRow('saveWorkProcess'),
    select: MEMBERS,
    insert: [['admin', ...SUPERVISORS], { ...newRow, name: 'Paving' }],
    update: [['admin', ...SUPERVISORS], { archived: true }],
    delete: ['admin', ...SUPERVISORS],
  },
  {
    table: 'quality_records',
    rows: 'a draft',
    where: { id: draftPhoto.recordId },
    select: ['admin', 'contractor'],
    insert: [
      CONTRACTORS,
      { ...newRow, ...stakes, work_item_id: project.workItemId, type: 'briefing', title: 'New' },
    ],
    update: [['contractor'], { title: 'Changed' }],
    delete: ['contractor'],
  },
  {
    table: 'quality_records',
    rows: 'an approved record',
    where: { id: approvedRecord.id },
    select: MEMBERS,
    update: [[], { title: 'Changed' }],
  },
  {
    table: 'attachments',
    rows: "a draft's photo",
    where: { id: draftPhoto.id },
    select: ['admin', 'contractor'],
    insert: [
      ['contractor'],
      {
        ...newRow,
        record_id: draftPhoto.recordId,
        kind: 'photo',
        media_type: 'image/jpeg',
        size_bytes: 1,
        sha256: draftPhoto.sha256,
      },
    ],
  },
  {
    table: 'attachments',
    rows: "an approved record's photo",
    where: { record_id: approvedRecord.id },
    select: MEMBERS,
  },
  {
    table: 'log_entries',
    where: await createRow('saveLogEntry'),
    select: ['admin', ...SUPERVISORS],
    insert: [SUPERVISORS, { ...newRow, date: '2020-03-01' }],
    update: [['supervisor'], { weather: 'Rain' }],
  },
  {
    table: 'drawings',
    where: await createRow('saveDrawing'),
    select: MEMBERS,
    insert: [
      ['admin'],
      {
        ...inProject,
        id: drawingInput.id,
        file_attachment_id: drawingInput.fileAttachmentId,
        number: 'D-01',
        title: 'New',
        revision: 'A',
      },
    ],
    update: [['admin'], { title: 'Changed' }],
  },
  { table: 'approval_actions', where: inProject, select: MEMBERS },
  { table: 'changes', where: inProject, select: MEMBERS },
  { table: 'change_transactions', where: inProject, select: MEMBERS },
  { table: 'record_types', select: ['anonymous', ...SIGNED_IN_USERS] },
  { table: 'record_transitions', select: ['anonymous', ...SIGNED_IN_USERS] },
].map(rule => ({ rows: 'a row', where: {}, ...rule }));

/** The API's role reaches these only through functions. */
export const PRIVATE_TABLES = [
  'change_counters',
  'invitation_mails',
  'knex_migrations',
  'knex_migrations_lock',
  'notifications',
  'passkey_challenges',
  'project_creators',
  'serial_counters',
  'sessions',
  'sign_in_codes',
];
export const PRIVATE_VIEWS = ['app.deliverable_notifications'];
