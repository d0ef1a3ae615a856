import { createResource, putNewResource } from './projects.js';

export const PASSING_TEST_ITEM = {
  name: 'Thickness',
  designValue: 200,
  measured: 201,
  tolerance: 2,
};
export const FAILING_TEST_ITEM = { ...PASSING_TEST_ITEM, measured: 203 };

const REQUIRED_EXTRA_BY_TYPE = {
  firstPiece: { workProcess: 'Embankment fill' },
  teamFirstPiece: { workProcess: 'Embankment fill', teamName: 'Earthworks Team 1' },
  completionTest: { testItems: [PASSING_TEST_ITEM] },
  standby: { startAt: '2026-03-01T22:00:00.000Z', endAt: '2026-03-02T02:00:00.000Z' },
  instruction: { requirement: 'Recompact the shoulder' },
};

/** Returns the least that a record of its type, by default a first piece, needs for submission. */
function buildRecordInput(author, { type = 'firstPiece', ...overrides } = {}) {
  return {
    projectId: author.projectId,
    workItemId: author.workItemId,
    type,
    title: 'Trial section',
    stakeFrom: 'K1+000',
    stakeTo: 'K1+200',
    extra: REQUIRED_EXTRA_BY_TYPE[type],
    ...overrides,
  };
}

export function putNewRecord(author, overrides) {
  return putNewResource(author, '/records', buildRecordInput(author, overrides));
}

export function createDraft(author, overrides) {
  return createResource(author, '/records', buildRecordInput(author, overrides));
}

export function postAction(user, record, action, input) {
  return user.post(`/records/${record.id}/${action}`, { version: record.version, ...input });
}

export async function applyAction(user, record, action, input) {
  const response = await postAction(user, record, action, input).expect(200);
  return response.body;
}

export async function createSubmittedRecord(author, overrides) {
  return applyAction(author, await createDraft(author, overrides), 'submit');
}

export function returnRecord(supervisor, record) {
  return applyAction(supervisor, record, 'return', { comment: 'Add the readings' });
}

export async function getRecord(user, id) {
  const response = await user.get(`/records/${id}`).expect(200);
  return response.body;
}

export function getIds(items) {
  return items.map(item => item.id);
}
