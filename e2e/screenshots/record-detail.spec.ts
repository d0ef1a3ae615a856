import type { TFunction } from 'i18next';

import type { RecordType } from '../../src/shared/domain/models';
import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import type { Phone } from '../support/Phone';
import { closeSheet, scrollToHeading, takePhoto } from '../support/recordDetail';

async function openRecord(phone: Phone, t: TFunction, type: RecordType, title: string) {
  await openModule(phone, t(`records.types.${type}.module`));
  await phone.fillInput(t('records.list.search'), title);
  await phone.tapText(title);
  await phone.expectText(t('approvals.timeline.title'));
}

async function returnToHome(phone: Phone, t: TFunction) {
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
}

test('reviewing the core records', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);

  await openRecord(phone, t, 'teamFirstPiece', 'Earthworks 2, lift 1');
  await captureScreen(phone, 'record-detail--team-first-piece');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'firstPiece', 'Embankment trial section');
  await scrollToHeading(phone, t('firstPiece.parameters.title'));
  await captureScreen(phone, 'record-detail--parameters');
  await scrollToHeading(phone, t('firstPiece.problems.title'));
  await captureScreen(phone, 'record-detail--conclusion');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'briefing', 'Pier column briefing');
  await captureScreen(phone, 'record-detail--briefing');
  await scrollToHeading(phone, t('briefing.attendees.progress', { signedCount: 9, totalCount: 9 }));
  await captureScreen(phone, 'record-detail--signatures');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'firstPiece', 'Pier column 3-1');
  await captureScreen(phone, 'record-detail--first-piece');
  await scrollToHeading(phone, t('records.sections.readings'));
  await captureScreen(phone, 'record-detail--readings');
  await scrollToHeading(phone, t('approvals.changes.ownTitle'));
  await captureScreen(phone, 'record-detail--changes');

  await phone.tapButton(t('approvals.actions.return.action'));
  await phone.tapButton(t('approvals.actions.return.confirm'));
  await captureScreen(phone, 'record-detail--return');
  await closeSheet(phone, t);
  await phone.tapButton(t('common.more'));
  await captureScreen(phone, 'record-detail--menu');
  await phone.tapText(t('approvals.actions.reject.action'));
  await phone.fillInput(t('approvals.actions.reject.comment'), 'The cores are below strength.');
  await captureScreen(phone, 'record-detail--reject');
  await closeSheet(phone, t);

  await phone.tapButton(t('approvals.actions.approve.action'));
  await captureScreen(phone, 'record-detail--approve');
  await phone.setOffline(true);
  await phone.tapButton(t('approvals.actions.approve.confirm'));
  await phone.waitForSheetToClose();
  await scrollToHeading(phone, t('approvals.timeline.title'));
  await captureScreen(phone, 'record-detail--decided-offline');
});

test('reviewing inspections', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);

  await openRecord(phone, t, 'inspectionRequest', 'Pile 1-3 before concreting');
  await captureScreen(phone, 'record-detail--inspection-request');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'concealedWork', 'Culvert 7 pipe bedding');
  await phone.tapButton(t('approvals.actions.approve.action'));
  await captureScreen(phone, 'record-detail--photo-required');
  await closeSheet(phone, t);
  await returnToHome(phone, t);

  await openRecord(phone, t, 'completionTest', 'Base course 3 completion');
  await captureScreen(phone, 'record-detail--completion-test');
  await phone.tapButton(t('approvals.actions.approve.action'));
  await phone.tapButton(t('approvals.actions.override.confirm'));
  await captureScreen(phone, 'record-detail--override');
  await closeSheet(phone, t);
  await returnToHome(phone, t);

  await openRecord(phone, t, 'completionTest', 'Box culvert 1 completion');
  await scrollToHeading(phone, t('approvals.timeline.title'));
  await captureScreen(phone, 'record-detail--overridden');
});

test('supervision records', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);

  await openRecord(phone, t, 'patrol', 'Soft spots in lift 4');
  await phone.page.locator('img:visible').nth(1).waitFor();
  await captureScreen(phone, 'record-detail--patrol');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'standby', 'Night pour, pier 1 footing');
  await captureScreen(phone, 'record-detail--standby');
  await returnToHome(phone, t);

  await openRecord(phone, t, 'instruction', 'Clear blocked side drain');
  await scrollToHeading(phone, t('approvals.timeline.title'));
  await captureScreen(phone, 'record-detail--replies');
  await phone.tapButton(t('approvals.actions.close.action'));
  await captureScreen(phone, 'record-detail--close');
});

test('replying to an overdue instruction', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await openRecord(phone, t, 'instruction', 'Re-compact lift 4');
  await captureScreen(phone, 'record-detail--instruction');

  await phone.tapButton(t('approvals.actions.reply.action'));
  await phone.tapButton(t('approvals.reply.send'));
  await captureScreen(phone, 'instruction-reply--empty');

  await phone.setOffline(true);
  await phone.fillInput(t('approvals.reply.text'), 'Scarified, dried and rolled again: 96.8%.');
  await takePhoto(phone, t, 1);
  await captureScreen(phone, 'instruction-reply--offline');

  await phone.tapButton(t('common.close'));
  await phone.expectText(t('approvals.notices.unsentReply'));
  await captureScreen(phone, 'record-detail--reply-unsent');
  await phone.tapText(t('approvals.notices.unsentReply'));

  await phone.tapButton(t('approvals.reply.send'));
  await phone.expectText(t('sync.states.pending'));
  await scrollToHeading(phone, t('approvals.timeline.title'));
  await captureScreen(phone, 'record-detail--reply-waiting');
});
