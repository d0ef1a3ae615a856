import type { Member } from '../../src/shared/domain/models';
import { respondWithError, respondWithRestore } from '../support/apiFaults';
import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createLongTextFixture } from '../support/longTextFixture';
import { createProjectFixture } from '../support/projectFixture';
import { applyAction, createSubmittedRecord } from '../support/recordBuilders';
import {
  scrollToHeading,
  submitDecision,
  submitRecord,
  syncPhone,
  takePhoto,
} from '../support/recordDetail';
import { chooseInField, openNewRecord } from '../support/recordEditor';

const COMMENT = 'Roll the left edge again and add the density results.';

test('a record that changes during a decision', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const { supervisor, contractor } = fixture;
  let record = await createSubmittedRecord(fixture, {
    type: 'qualityCheck',
    title: 'Lift 6 compaction and level, left carriageway',
    extra: {},
    photoCount: 1,
  });
  const returnAndResubmit = async () => {
    record = await applyAction(
      contractor,
      await applyAction(supervisor, record, 'return', COMMENT),
      'submit',
    );
  };
  const latestAction = { action: t('records.actions.resubmit'), name: contractor.name };
  const phone = await openPhone(supervisor.email);
  await openProject(phone, fixture.project.name);
  await phone.tapText(record.title);
  await captureScreen(phone, 'record-detail--quality-check');

  await returnAndResubmit();
  await syncPhone(phone);
  await phone.expectText(t('approvals.outdated.unreviewedTitle'));
  await captureScreen(phone, 'record-detail--changed-while-reading');
  await phone.tapButton(t('approvals.outdated.review'));

  await phone.setOffline(true);
  await phone.tapButton(t('approvals.actions.return.action'));
  await phone.fillInput(t('approvals.actions.return.comment'), COMMENT);
  await returnAndResubmit();
  await phone.setOffline(false);
  await phone.expectText(t('approvals.outdated.message', latestAction));
  await captureScreen(phone, 'record-detail--changed-while-deciding');
  await phone.tapButton(t('approvals.outdated.review'));
  await phone.waitForSheetToClose();

  await phone.setOffline(true);
  await submitDecision(phone, t, 'approve', 'Checked on site with the laboratory.');
  await returnAndResubmit();
  await phone.setOffline(false);
  await phone.expectText(t('approvals.conflict.superseded', latestAction));
  await captureScreen(phone, 'record-detail--conflict');
  await phone.tapButton(t('sync.conflict.reload'));
  await phone.waitForSheetToClose();

  await respondWithError(phone, '/records/*/approve', 403, 'forbidden');
  await submitDecision(phone, t, 'approve');
  await phone.expectText(t('errors.forbidden'));
  await captureScreen(phone, 'record-detail--refused');
});

test('returned records', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const { admin, contractor, supervisor, project } = fixture;
  const record = await createSubmittedRecord(fixture, { photoCount: 2 });
  await applyAction(supervisor, record, 'return', COMMENT);
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('records.types.firstPiece.module'));
  await phone.tapText(record.title);
  await captureScreen(phone, 'record-detail--returned');

  await phone.setOffline(true);
  const { items } = await admin.sendRequest<{ items: Member[] }>(
    'GET',
    `/projects/${project.id}/members`,
  );
  const author = items.find(member => member.inviteEmail === contractor.email)!;
  await admin.saveResource('members', { ...author, role: 'admin' }, author.id);
  await phone.setOffline(false);
  await phone.expectText(t('approvals.notices.orphaned', { name: contractor.name }));
  await captureScreen(phone, 'record-detail--author-left');

  await phone.setOffline(true);
  await admin.saveResource('projects', { ...project, archived: true }, project.id);
  await phone.setOffline(false);
  await phone.expectText(t('errors.project_archived'));
  await captureScreen(phone, 'record-detail--archived');

  await phone.setOffline(true);
  await respondWithRestore(phone);
  await phone.setOffline(false);
  await phone.expectText(t('approvals.absent.missing.title'));
  await captureScreen(phone, 'record-detail--not-on-phone');
});

test('the longest texts', async ({ openPhone, captureScreen, language, t }) => {
  const { project, supervisor, records } = await createLongTextFixture(language);
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('home.modules.approvalQueue'));
  await captureScreen(phone, 'approval-queue--long-text');

  await phone.tapText(records.completionTest.serialNo!);
  await captureScreen(phone, 'record-detail--long-text');
  await scrollToHeading(
    phone,
    t('inspections.testItems.progress', { passCount: 1, totalCount: 1 }),
  );
  await captureScreen(phone, 'record-detail--long-test-item');
});

test('a record that exists only in the outbox', async ({ openPhone, captureScreen, t }) => {
  const { project, contractor, workItem } = await createProjectFixture();
  const title = 'Lift 7 compaction';
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await phone.setOffline(true);
  await openNewRecord(phone, t, 'qualityCheck');
  await chooseInField(phone, t('workItems.fieldLabel'), workItem.name);
  await phone.fillInput(t('records.fields.title'), title);
  await takePhoto(phone, t, 1);
  await submitRecord(phone, t, 'submit');
  await phone.tapText(title);
  await phone.expectText(t('approvals.timeline.title'));
  await captureScreen(phone, 'record-detail--waiting-to-upload');

  await respondWithError(phone, '/attachments', 413, 'file_too_large');
  await phone.setOffline(false);
  await phone.expectText(t('errors.file_too_large'));
  await captureScreen(phone, 'record-detail--submission-refused');
});
