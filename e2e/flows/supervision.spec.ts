import { expect, test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createProjectFixture } from '../support/projectFixture';
import { submitDecision, submitRecord, syncPhone, takePhoto } from '../support/recordDetail';
import { chooseInField, openNewRecord } from '../support/recordEditor';

const PATROL_TITLE = 'Morning patrol';
const INSTRUCTION_TITLE = 'Clear the side drain';
const SEND_BACK_COMMENT = 'The outlet is still blocked.';
const SECOND_REPLY = 'Outlet cleared as well.';

test('a patrol leads to an instruction that is closed, and the log lists all of it', async ({
  openPhone,
  t,
}) => {
  const { project, contractor, supervisor, workItem } = await createProjectFixture();
  const supervisorPhone = await openPhone(supervisor.email);
  await openProject(supervisorPhone, project.name);

  await test.step('the supervisor records a patrol', async () => {
    await openNewRecord(supervisorPhone, t, 'patrol');
    await chooseInField(supervisorPhone, t('workItems.fieldLabel'), workItem.name);
    await supervisorPhone.fillInput(t('records.fields.title'), PATROL_TITLE);
    await supervisorPhone.fillInput(t('supervision.findings'), 'Spoil blocks the side drain.');
    await submitRecord(supervisorPhone, t, 'finalize');
    await supervisorPhone.expectText('PI-0001');
  });

  await test.step('and raises an instruction from it', async () => {
    await supervisorPhone.tapText(PATROL_TITLE);
    await supervisorPhone.tapButton(t('approvals.actions.raiseInstruction'));
    await supervisorPhone.fillInput(t('records.fields.title'), INSTRUCTION_TITLE);
    await supervisorPhone.fillInput(t('supervision.requirement'), 'Clear it and send a photo.');
    await submitRecord(supervisorPhone, t, 'issue');
    await supervisorPhone.tapText(INSTRUCTION_TITLE);
    await supervisorPhone.expectText('SI-0001');
  });

  const contractorPhone = await openPhone(contractor.email);
  await openProject(contractorPhone, project.name);

  await test.step('the contractor replies with a photo', async () => {
    await contractorPhone.tapText(INSTRUCTION_TITLE);
    await contractorPhone.tapButton(t('approvals.actions.reply.action'));
    await contractorPhone.fillInput(t('approvals.reply.text'), 'Drain cleared.');
    await takePhoto(contractorPhone, t, 1);
    await contractorPhone.tapButton(t('approvals.reply.send'));
    await contractorPhone.expectText(t('approvals.timeline.waitingForOther.replied'));
  });

  await test.step('the supervisor sends it back', async () => {
    await syncPhone(supervisorPhone);
    await submitDecision(supervisorPhone, t, 'sendBack', SEND_BACK_COMMENT);
    await supervisorPhone.expectText(t('approvals.timeline.waitingForOther.issued'));
  });

  await test.step('the contractor replies again', async () => {
    await syncPhone(contractorPhone);
    await contractorPhone.expectText(SEND_BACK_COMMENT);
    await contractorPhone.tapButton(t('approvals.actions.reply.action'));
    await contractorPhone.fillInput(t('approvals.reply.text'), SECOND_REPLY);
    await contractorPhone.tapButton(t('approvals.reply.send'));
    await contractorPhone.expectText(t('approvals.timeline.waitingForOther.replied'));
  });

  await test.step('the supervisor closes it after a restart', async () => {
    await supervisorPhone.page.reload();
    await openProject(supervisorPhone, project.name);
    await supervisorPhone.tapText(INSTRUCTION_TITLE);
    await supervisorPhone.expectText(SECOND_REPLY);
    await submitDecision(supervisorPhone, t, 'close');
    await supervisorPhone.tapButton(t('common.back'));
  });

  await test.step('the log lists both records and both decisions', async () => {
    await openModule(supervisorPhone, t('home.modules.log'));
    await supervisorPhone.tapButton(t('log.actions.write'));
    await supervisorPhone.fillInput(t('log.fields.activities'), 'Earth fill continued.');
    await supervisorPhone.tapButton(t('log.editor.save'));
    await supervisorPhone.expectText(t('log.actions.edit'));
    await supervisorPhone.expectText(/^PI-0001 · \d\d:\d\d$/);
    await supervisorPhone.expectText(/^SI-0001 · \d\d:\d\d$/);
    await supervisorPhone.expectText(/^SI-0001 · Sent back · \d\d:\d\d$/);
    await supervisorPhone.expectText(/^SI-0001 · Verified and closed · \d\d:\d\d$/);
  });

  await expect
    .poll(() => supervisor.sendRequest('GET', `/projects/${project.id}/log-entries`))
    .toMatchObject({ items: [{ activities: 'Earth fill continued.' }] });
  expect(
    await supervisor.sendRequest('GET', `/projects/${project.id}/records?type=instruction`),
  ).toMatchObject({
    items: [
      { status: 'closed', attachments: [{ kind: 'photo' }], extra: { replyText: SECOND_REPLY } },
    ],
  });
});
