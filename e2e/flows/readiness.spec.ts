import type { TFunction } from 'i18next';

import { expect, test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import type { Phone } from '../support/Phone';
import { createEmptyProjectFixture } from '../support/projectFixture';
import { submitDecision, submitRecord, syncPhone } from '../support/recordDetail';
import { chooseInField, drawSignature } from '../support/recordEditor';

const PROCESS = 'Embankment fill';
const WORK_ITEM = 'Subgrade';
const FIRST_TEAM = 'Earthworks 1';
const SECOND_TEAM = 'Earthworks 2';
const ROSTERS = {
  [FIRST_TEAM]: 'Li Wei, Foreman\nAna Silva, Roller driver',
  [SECOND_TEAM]: 'Musa Karim, Foreman\nZhao Min, Grader driver',
};

type StepType = 'briefing' | 'firstPiece' | 'teamFirstPiece';
type StepState = 'missing' | 'submitted' | 'returned' | 'approved';

function getCell(phone: Phone, t: TFunction, team: string, type: StepType, state: StepState) {
  return phone.getButton(
    t('readiness.cellLabel', {
      team,
      process: PROCESS,
      step: t(`readiness.steps.${type}`),
      state: t(`readiness.states.${state}`),
    }),
  );
}

async function addProcess(phone: Phone, t: TFunction) {
  await phone.tapText(t('home.links.workProcesses'));
  await phone.tapText(t('workProcesses.creation.fromLibrary'));
  await phone.tapText(PROCESS);
  await phone.tapButton(t('common.save'));
  await phone.expectText(t('workProcesses.library.added'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
}

async function addWorkItem(phone: Phone, t: TFunction) {
  await phone.tapText(t('home.links.workItems'));
  await phone.tapButton(t('workItems.add.unit'));
  await phone.fillInput(t('workItems.editor.name'), WORK_ITEM);
  await chooseInField(phone, t('workItems.editor.workProcess'), PROCESS);
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('common.back'));
}

async function addTeams(phone: Phone, t: TFunction) {
  await phone.tapText(t('home.links.workTeams'));
  for (const [team, roster] of Object.entries(ROSTERS)) {
    await phone.tapButton(t('workTeams.create'));
    await phone.fillInput(t('workTeams.fields.name'), team);
    await phone.tapButton(PROCESS);
    await phone.fillInput(t('workTeams.roster.input'), roster);
    await phone.tapButton(t('common.save'));
    await phone.expectText(team);
  }
}

async function startRecord(phone: Phone, t: TFunction, team: string, type: StepType) {
  await getCell(phone, t, team, type, 'missing').click();
  await chooseInField(phone, t('workItems.fieldLabel'), WORK_ITEM);
}

async function submitBriefing(phone: Phone, t: TFunction, team: string) {
  await startRecord(phone, t, team, 'briefing');
  await phone.tapButton(t('briefing.attendees.addRoster', { workerCount: 2, team }));
  await phone.tapButton(t('briefing.attendees.collect'));
  await drawSignature(phone, t);
  await phone.tapButton(t('briefing.signing.saveAndNext'));
  await drawSignature(phone, t, 1);
  await phone.tapButton(t('briefing.signing.saveAndFinish'));
  await phone.waitForSheetToClose();
  await submitRecord(phone, t, 'submit');
}

function fillCompaction(phone: Phone, t: TFunction, number: number, reading: string) {
  return phone.fillInput(t('measurements.readingLabel', { name: 'Compaction', number }), reading);
}

/** Types nothing but a parameter's value and the readings. */
async function submitPiece(phone: Phone, t: TFunction, readings: string[]) {
  await phone.fillInput('Loose lift', '30 cm');
  const passChoices = phone.page.getByRole('radio', {
    name: t('records.results.pass'),
    exact: true,
  });
  for (const choice of await passChoices.all()) await choice.click();
  for (const [index, reading] of readings.entries())
    await fillCompaction(phone, t, index + 1, reading);
  await submitRecord(phone, t, 'submit');
}

test('a second team goes from an empty project to cleared to start', async ({ openPhone, t }) => {
  test.slow();
  const { project, admin, contractor, supervisor } = await createEmptyProjectFixture();

  await test.step('the admin adds a starter process, a work item and two teams', async () => {
    const phone = await openPhone(admin.email);
    await phone.tapText(project.name);
    await addProcess(phone, t);
    await addWorkItem(phone, t);
    await addTeams(phone, t);
  });

  const contractorPhone = await openPhone(contractor.email);
  const supervisorPhone = await openPhone(supervisor.email);
  for (const phone of [contractorPhone, supervisorPhone]) {
    await openProject(phone, project.name);
    await phone.tapText(t('readiness.title'));
  }

  /** Waits for the upload, decides, and brings the decision to the contractor's phone. */
  async function reviewStep(team: string, type: StepType, returnComment?: string) {
    await getCell(contractorPhone, t, team, type, 'submitted').waitFor();
    await syncPhone(supervisorPhone);
    await getCell(supervisorPhone, t, team, type, 'submitted').click();
    await submitDecision(supervisorPhone, t, returnComment ? 'return' : 'approve', returnComment);
    await supervisorPhone.tapButton(t('common.back'));
    const state = returnComment ? 'returned' : 'approved';
    await getCell(supervisorPhone, t, team, type, state).waitFor();
    await syncPhone(contractorPhone);
    await getCell(contractorPhone, t, team, type, state).waitFor();
  }

  await test.step('both teams are briefed and sign offline', async () => {
    await contractorPhone.setOffline(true);
    await submitBriefing(contractorPhone, t, FIRST_TEAM);
    await submitBriefing(contractorPhone, t, SECOND_TEAM);
    await contractorPhone.setOffline(false);
    await reviewStep(FIRST_TEAM, 'briefing');
    await reviewStep(SECOND_TEAM, 'briefing');
  });

  await test.step('the first piece is returned, corrected and approved', async () => {
    await startRecord(contractorPhone, t, FIRST_TEAM, 'firstPiece');
    await submitPiece(contractorPhone, t, ['97.1', '90.2', '96.8']);
    await reviewStep(FIRST_TEAM, 'firstPiece', 'Roll the soft spot again and retest it.');
    await getCell(contractorPhone, t, FIRST_TEAM, 'firstPiece', 'returned').click();
    await contractorPhone.tapButton(t('approvals.actions.correct'));
    await fillCompaction(contractorPhone, t, 2, '96.9');
    await submitRecord(contractorPhone, t, 'resubmit');
    await contractorPhone.tapButton(t('common.back'));
    await reviewStep(FIRST_TEAM, 'firstPiece');
    await contractorPhone.expectText(t('readiness.clearedCount', { clearedCount: 1, rowCount: 2 }));
  });

  await test.step('the second team’s first piece is approved', async () => {
    await startRecord(contractorPhone, t, SECOND_TEAM, 'teamFirstPiece');
    await submitPiece(contractorPhone, t, ['96.7', '97.3', '97']);
    await reviewStep(SECOND_TEAM, 'teamFirstPiece');
  });

  await expect(supervisorPhone.page.getByText(t('readiness.cleared'), { exact: true })).toHaveCount(
    2,
  );
});
