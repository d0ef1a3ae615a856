import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createLongTextFixture } from '../support/longTextFixture';
import { createProjectFixture } from '../support/projectFixture';
import { applyAction, createSubmittedRecord } from '../support/recordBuilders';
import { chooseInField, drawSignature, openNewRecord } from '../support/recordEditor';

test('first-piece editor', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.setOffline(true);
  await openNewRecord(phone, t, 'firstPiece');
  await captureScreen(phone, 'record-editor--new');

  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier columns');
  await chooseInField(phone, t('workTeams.field'), 'Bridge 1');
  await captureScreen(phone, 'record-editor--first-piece');

  await phone.fillInput(t('records.fields.stakeTo'), 'K7+038');
  await phone.tapButton(t('records.submission.submit.action'));
  await captureScreen(phone, 'record-editor--stake-error');
  await phone.fillInput(t('records.fields.stakeTo'), 'K7+380');

  await phone.fillInput('Concrete', 'C40');
  await phone.tapButton(t('records.sections.parameters'));
  await captureScreen(phone, 'record-editor--parameters');

  const getResults = (name: string) => phone.page.getByRole('radio', { name, exact: true });
  for (const result of await getResults(t('records.results.pass')).all()) await result.click();
  await getResults(t('records.results.fail')).nth(1).click();
  await phone.fillInput(
    t('records.checklist.note', { number: 2 }),
    'Small patch at 1.2 m, north face',
  );
  await phone.tapButton(t('records.sections.checklist'));
  await captureScreen(phone, 'record-editor--checklist');

  await phone.tapButton(t('records.sections.readings'));
  await phone.page.locator('input[inputmode=numeric]').first().click();
  for (const reading of ['1604', '1596', '1611', '1623', '1600']) {
    await phone.page.keyboard.type(reading);
    await phone.page.keyboard.press('Enter');
  }
  await captureScreen(phone, 'record-editor--readings');
  await phone.tapButton(/^Section size/);
  await captureScreen(phone, 'record-editor--limits');
  await phone.tapButton(t('common.done'));
  await phone.waitForSheetToClose();

  await phone.tapButton(t('firstPiece.problems.add'));
  await phone.fillInput(t('firstPiece.problems.problem', { number: 1 }), 'Grout loss at a joint');
  await phone.fillInput(t('firstPiece.problems.treatment'), 'Foam tape added to every joint.');
  await phone.tapButton(t('records.sections.files'));
  await captureScreen(phone, 'record-editor--conclusion');

  await phone.tapButton(t('records.submission.submit.action'));
  await phone.expectText(t('records.submission.submit.title'));
  await captureScreen(phone, 'record-editor--submit');
  await phone.tapButton(t('common.dismiss'));
  await phone.tapButton(t('records.editor.deleteDraft.action'));
  await captureScreen(phone, 'record-editor--delete-draft');
});

test('briefing and team first-piece editors', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.setOffline(true);
  await openNewRecord(phone, t, 'briefing');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier columns');
  await chooseInField(phone, t('workTeams.field'), 'Bridge 1');
  await captureScreen(phone, 'record-editor--briefing');
  await phone.tapButton(t('records.sections.content'));
  await captureScreen(phone, 'record-editor--briefing-text');

  await phone.tapButton(t('briefing.attendees.addRoster', { workerCount: 9, team: 'Bridge 1' }));
  await phone.tapButton(t('records.sections.attendees'));
  await phone.tapButton(t('briefing.attendees.collect'));
  for (const variant of [0, 1]) {
    await drawSignature(phone, t, variant);
    await phone.tapButton(t('briefing.signing.saveAndNext'));
  }
  await drawSignature(phone, t);
  await captureScreen(phone, 'record-editor--signing');
  await phone.tapButton(t('common.dismiss'));
  await captureScreen(phone, 'record-editor--discard-signature');
  await phone.tapButton(t('briefing.signing.discard.confirm'));
  await phone.waitForSheetToClose();
  await phone.fillInput(t('briefing.topic'), 'Pier columns in cold weather');
  await phone.tapButton(t('records.sections.attendees'));
  await captureScreen(phone, 'record-editor--attendees');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await openNewRecord(phone, t, 'teamFirstPiece');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier footings');
  await chooseInField(phone, t('workTeams.field'), 'Bridge 2');
  await captureScreen(phone, 'record-editor--team-first-piece');
  await phone.fillInput('Concrete', 'C35');
  await phone.fillInput('Layer depth', '40 cm');
  await phone.tapButton(t('records.sections.parameters'));
  await captureScreen(phone, 'record-editor--against-sample');
});

test('inspection editors', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.setOffline(true);

  for (const [type, name] of [
    ['inspectionRequest', 'inspection-request'],
    ['concealedWork', 'concealed-works'],
    ['qualityCheck', 'quality-check'],
  ] as const) {
    await openNewRecord(phone, t, type);
    await chooseInField(
      phone,
      t('workItems.fieldLabel'),
      type === 'qualityCheck' ? 'Pier footings' : 'Pier columns',
    );
    await captureScreen(phone, `record-editor--${name}`);
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.back'));
  }

  await openNewRecord(phone, t, 'completionTest');
  await phone.fillInput(t('inspections.testItems.name', { number: 1 }), 'Deck level');
  await phone.fillInput(t('inspections.testItems.designValue'), '1204.350');
  await phone.fillInput(t('inspections.testItems.tolerance'), '0.015');
  await phone.fillInput(t('inspections.testItems.measured'), '1204.368');
  await phone.fillInput(t('inspections.testItems.unit'), 'm');
  await phone.tapButton(t('records.sections.testItems'));
  await captureScreen(phone, 'record-editor--completion-test');
});

test('supervision editors', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);
  await phone.setOffline(true);

  await openNewRecord(phone, t, 'standby');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier columns');
  await captureScreen(phone, 'record-editor--standby-not-started');
  await phone.tapButton(t('supervision.startNow'));
  await captureScreen(phone, 'record-editor--standby');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await openNewRecord(phone, t, 'patrol');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier columns');
  await phone.fillInput(t('records.fields.stakeTo'), 'K8+000');
  await captureScreen(phone, 'record-editor--patrol');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await openNewRecord(phone, t, 'instruction');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Pier columns');
  await phone.fillInput(
    t('supervision.requirement'),
    'Wrap column 3-2 and keep it wet for seven days.',
  );
  await phone.tapButton(t('dates.tomorrow'));
  await captureScreen(phone, 'record-editor--instruction');
});

test('a returned record that another phone resubmits', async ({ openPhone, t, captureScreen }) => {
  const fixture = await createProjectFixture();
  const submitted = await createSubmittedRecord(fixture, {
    type: 'firstPiece',
    title: 'Trial section',
  });
  const returned = await applyAction(
    fixture.supervisor,
    submitted,
    'return',
    'Roll the left edge again and add photos of the density tests.',
  );
  const phone = await openPhone(fixture.contractor.email);
  await openProject(phone, fixture.project.name);
  await phone.tapText(returned.title);
  await phone.tapButton(t('approvals.actions.correct'));
  await phone.fillInput(t('records.fields.description'), 'Left edge rolled with two more passes.');
  await phone.tapButton(t('records.sections.details'));
  await captureScreen(phone, 'record-editor--returned');

  await phone.setOffline(true);
  await applyAction(fixture.contractor, returned, 'submit');
  await phone.setOffline(false);
  await phone.tapText(t('records.editor.conflictTitle'));
  await captureScreen(phone, 'record-editor--conflict');
  await phone.tapButton(t('sync.conflict.reload'));
  await phone.expectText(t('records.editor.blocked.locked.title'));
  await captureScreen(phone, 'record-editor--not-editable');
});

test('the longest texts', async ({ openPhone, t, language, captureScreen }) => {
  const { contractor, project, records } = await createLongTextFixture(language);
  const phone = await openPhone(contractor.email);
  await phone.tapText(project.name);
  await openModule(phone, t('records.types.briefing.module'));
  await phone.getButton(t('records.list.csv.share')).waitFor();
  await captureScreen(phone, 'module-list--long-text');

  await phone.tapText(records.approvedBriefing.serialNo!);
  await phone.tapButton(t('approvals.actions.copy'));
  await captureScreen(phone, 'record-editor--long-text');
  await phone.tapButton(t('briefing.attendees.collect'));
  await captureScreen(phone, 'record-editor--long-text-signing');
});
