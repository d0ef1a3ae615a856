import { screen } from '@testing-library/react-native';

import { listDrafts } from '../../src/shared/infrastructure/database/draftStore';
import {
  approvalCountTable,
  approvedTextTable,
} from '../../src/shared/infrastructure/database/schema';
import { listOutboxItems } from '../../src/shared/infrastructure/outbox/outboxStore';
import { type FakeServer, openTestWorkspace, pressButton, renderApp } from '..';
import {
  CONTRACTOR_PROJECT_ID,
  createReleasedPhone,
  INSTRUCTION_ID,
  SUPERVISOR_PROJECT_ID,
} from './createReleasedPhone';

/** The fixture has a draft and a queued submission of each type, with equal content. */
const PROJECT_IDS_BY_TYPE = {
  briefing: CONTRACTOR_PROJECT_ID,
  firstPiece: CONTRACTOR_PROJECT_ID,
  teamFirstPiece: CONTRACTOR_PROJECT_ID,
  inspectionRequest: CONTRACTOR_PROJECT_ID,
  concealedWork: CONTRACTOR_PROJECT_ID,
  qualityCheck: CONTRACTOR_PROJECT_ID,
  completionTest: CONTRACTOR_PROJECT_ID,
  standby: SUPERVISOR_PROJECT_ID,
  patrol: SUPERVISOR_PROJECT_ID,
  instruction: SUPERVISOR_PROJECT_ID,
};
const SUBMIT_LABEL = /^(Submit|Save as final|Save final|Issue)/;

function findRecord(server: FakeServer, title: string) {
  return [...server.state.record.values()].find(record => record.title === title);
}

describe('the outbox', () => {
  async function uploadOutbox() {
    const context = await createReleasedPhone();
    const { database, syncEngine } = await openTestWorkspace(context.phone);
    await syncEngine.push();
    return { ...context, database };
  }

  it('keeps only what was refused before the upgrade', async () => {
    const { database } = await uploadOutbox();

    expect(listOutboxItems(database)).toMatchObject([
      { title: 'Refused check', state: 'failed' },
      { title: 'Pier heads', state: 'conflict' },
      { title: 'Kept check', state: 'kept' },
    ]);
  });

  it.each(Object.keys(PROJECT_IDS_BY_TYPE))('uploads a whole %s', async type => {
    const { server, getReleasedContent } = await uploadOutbox();

    expect(findRecord(server, `Queued ${type}`)).toMatchObject(
      getReleasedContent(`Queued ${type}`),
    );
  });

  it.each([
    ['Queued concealedWork', { status: 'submitted', attachments: [{ caption: 'North face' }] }],
    [
      'Loose formwork',
      { extra: { replyText: 'The ties are tightened' }, attachments: [{ kind: 'photo' }] },
    ],
    ['Lift 6 compaction', { status: 'approved', actions: [{}, { comment: 'Good finish' }] }],
  ])('applies the action on "%s" with its comment and files', async (title, expected) => {
    const { server } = await uploadOutbox();

    expect(findRecord(server, title)).toMatchObject(expected);
  });

  it.each([
    ['project', { name: 'North Bypass' }],
    ['member', { inviteEmail: 'sun.li@example.com', role: 'contractor' }],
    ['workItem', { name: 'Abutments', stakeFrom: 'K2+000' }],
    ['workTeam', { name: 'Rebar Team 2', leader: 'Wu Gang' }],
    ['workProcess', { name: 'Rebar fixing', checkpoints: ['Spacers'] }],
    ['logEntry', { temperatureC: 12.5, activities: 'Checked the cap rebar' }],
    ['drawing', { number: 'D-01', revision: 'A' }],
  ] as const)('uploads a %s', async (entity, expected) => {
    const { server } = await uploadOutbox();

    expect([...server.state[entity].values()]).toContainEqual(expect.objectContaining(expected));
  });

  it('sends a deletion', async () => {
    const { server } = await uploadOutbox();

    expect([...server.state.workTeam.values()].map(team => team.name)).toEqual(['Rebar Team 2']);
  });
});

describe('a draft', () => {
  it.each(Object.entries(PROJECT_IDS_BY_TYPE))(
    'of a %s is submitted whole from its editor',
    async (type, projectId) => {
      const { server, phone, getReleasedContent } = await createReleasedPhone();
      const title = `Draft ${type}`;
      const app = await renderApp(phone);
      const drafts = listDrafts<{ title: string }>(await app.openDatabase(), 'record', projectId);
      const recordId = drafts.find(draft => draft.values.title === title)?.id ?? '';
      await app.navigateTo('RecordEditor', { projectId, recordId });

      await pressButton(SUBMIT_LABEL);
      await pressButton(SUBMIT_LABEL);

      expect(findRecord(server, title)).toMatchObject({
        ...getReleasedContent(`Queued ${type}`),
        title,
        attachments: type === 'concealedWork' ? [{ caption: 'North face' }] : [],
      });
    },
  );

  it('of a reply opens with its text and photo', async () => {
    const { phone } = await createReleasedPhone();

    await renderApp(phone, 'InstructionReply', {
      projectId: CONTRACTOR_PROJECT_ID,
      recordId: INSTRUCTION_ID,
    });

    expect(screen.getByDisplayValue('Half of the drain is clear')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  });

  it('of a log entry opens with its text', async () => {
    const { phone } = await createReleasedPhone();

    await renderApp(phone, 'LogEditor', { projectId: SUPERVISOR_PROJECT_ID, date: '2027-03-16' });

    expect(screen.getByDisplayValue('Watched the cap pour')).toBeOnTheScreen();
  });
});

it.each([
  ['Refused check', 'Correct'],
  ['Kept check', 'Recover as draft'],
])('opens "%s" in the editor from Profile', async (title, actionLabel) => {
  await renderApp((await createReleasedPhone()).phone, 'Profile');

  await pressButton(new RegExp(title));
  await pressButton(actionLabel);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});

it('lists the record that a server restore lost', async () => {
  await renderApp((await createReleasedPhone()).phone, 'RetainedCopies');

  expect(screen.getByText('Lost check')).toBeOnTheScreen();
});

it('recovers the lost record as a draft', async () => {
  await renderApp((await createReleasedPhone()).phone, 'RetainedCopies');

  await pressButton(/Lost check/);
  await pressButton('Recover as draft');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lost check');
});

it('counts the approvals that the phone already had', async () => {
  const { database } = await openTestWorkspace((await createReleasedPhone()).phone);

  expect(database.select().from(approvalCountTable).all()).toEqual([
    { projectId: CONTRACTOR_PROJECT_ID, approvedCount: 1, firstTimeCount: 1 },
  ]);
});

it('indexes the approved records that the phone already had', async () => {
  const { database } = await openTestWorkspace((await createReleasedPhone()).phone);

  const row = database.select().from(approvedTextTable).get();

  expect(row?.searchText.split('\n').sort()).toEqual([
    'approved check',
    'final patrol',
    'pi-0001',
    'qc-0002',
  ]);
});
