import type { QualityRecord } from '../../src/shared/domain/models';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import { createProjectFixture } from '../support/projectFixture';
import { submitDecision, submitRecord, syncPhone, takePhoto } from '../support/recordDetail';
import { chooseInField, openNewRecord } from '../support/recordEditor';

const TITLE = 'Earth fill first piece';
const RETURN_COMMENT = 'Add a photo of the left edge.';

test('a first piece written offline is returned, corrected and approved', async ({
  openPhone,
  t,
}) => {
  const { project, contractor, supervisor, workItem } = await createProjectFixture();
  const contractorPhone = await openPhone(contractor.email);
  await openProject(contractorPhone, project.name);

  await test.step('the contractor submits it offline with two photos', async () => {
    await contractorPhone.setOffline(true);
    await openNewRecord(contractorPhone, t, 'firstPiece');
    await chooseInField(contractorPhone, t('workItems.fieldLabel'), workItem.name);
    await takePhoto(contractorPhone, t, 1);
    await takePhoto(contractorPhone, t, 2);
    await submitRecord(contractorPhone, t, 'submit');
    await contractorPhone.tapText(TITLE);
    await contractorPhone.expectText(t('sync.states.pending'));
  });

  await test.step('it uploads on reconnecting', async () => {
    await contractorPhone.setOffline(false);
    await contractorPhone.expectText('FP-0001');
  });

  const supervisorPhone = await openPhone(supervisor.email);
  await openProject(supervisorPhone, project.name);

  await test.step('the supervisor returns it', async () => {
    await supervisorPhone.tapText(TITLE);
    await submitDecision(supervisorPhone, t, 'return', RETURN_COMMENT);
    await supervisorPhone.expectText(
      t('approvals.timeline.waitingForOther.returned', { name: contractor.name }),
    );
    await supervisorPhone.tapButton(t('common.done'));
  });

  await test.step('the contractor adds a photo and resubmits', async () => {
    await syncPhone(contractorPhone);
    await contractorPhone.expectText(RETURN_COMMENT);
    await contractorPhone.tapButton(t('approvals.actions.correct'));
    await takePhoto(contractorPhone, t, 3);
    await submitRecord(contractorPhone, t, 'resubmit');
    await contractorPhone.expectText(t('approvals.timeline.waitingForOther.submitted'));
  });

  await test.step('the supervisor approves it from Home in three taps', async () => {
    await syncPhone(supervisorPhone);
    await supervisorPhone.tapText(TITLE);
    await supervisorPhone.expectText(t('approvals.changes.photo.added', { count: 1 }));
    await supervisorPhone.tapButton(t('approvals.actions.approve.action'));
    await supervisorPhone.tapButton(t('approvals.actions.approve.confirm'));
    await supervisorPhone.expectText(t('approvals.actions.approve.done', { serialNo: 'FP-0001' }));
  });

  const { items } = await supervisor.sendRequest<{ items: QualityRecord[] }>(
    'GET',
    `/projects/${project.id}/records`,
  );
  expect(items).toMatchObject([
    {
      status: 'approved',
      attachments: [{ kind: 'photo' }, { kind: 'photo' }, { kind: 'photo' }],
      actions: [
        { action: 'submit' },
        { action: 'return', comment: RETURN_COMMENT },
        { action: 'resubmit' },
        { action: 'approve' },
      ],
    },
  ]);
});
