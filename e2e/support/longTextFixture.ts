import { randomUUID } from 'node:crypto';

import type { Role } from '../../src/shared/domain/models';
import { createApiUser } from './ApiUser';
import { createLongTextRecords, getLongMeasurement } from './longTextRecords';
import { createLongTexts, type LongTexts, repeatToLength } from './longTexts';
import { createPdfFile, uploadDrawing } from './pdfFiles';
import type { ProjectFixture } from './projectFixture';

const MAX_EMAIL_LENGTH = 254;

function generateLongEmail() {
  const suffix = `.${randomUUID().slice(0, 8)}@example.com`;
  return repeatToLength('qualitydepartment', MAX_EMAIL_LENGTH - suffix.length) + suffix;
}

async function createLongTextProject(texts: LongTexts): Promise<ProjectFixture> {
  const { organisation } = texts;
  const admin = await createApiUser(texts.admin, {
    email: generateLongEmail(),
    organisation,
    canCreateProjects: true,
  });
  const project = await admin.saveResource('projects', {
    name: texts.project,
    code: texts.code.slice(0, -8) + randomUUID().slice(0, 8).toUpperCase(),
    startStake: 'K9990+000',
    endStake: 'K9999+999',
    contractorOrg: organisation,
    supervisorOrg: organisation,
  });

  async function addMember(role: Role) {
    const email = generateLongEmail();
    await admin.saveResource('members', { projectId: project.id, inviteEmail: email, role });
    return createApiUser(texts[role], { email, organisation });
  }

  function addWorkItem(level: 'unit' | 'subunit' | 'item', parentId?: string) {
    return admin.saveResource('work-items', {
      projectId: project.id,
      parentId,
      level,
      name: texts[level],
      code: level.toUpperCase() + texts.code.slice(level.length),
      stakeFrom: 'K9998+888',
      stakeTo: 'K9999+999',
      ...(level === 'item' && { alignment: texts.name, workProcess: texts.process }),
    });
  }

  const contractor = await addMember('contractor');
  const supervisor = await addMember('supervisor');
  const unit = await addWorkItem('unit');
  const subunit = await addWorkItem('subunit', unit.id);
  const workItem = await addWorkItem('item', subunit.id);
  return { project, admin, contractor, supervisor, unit, subunit, workItem };
}

/** Creates a project in which every text that a user enters is as long as the server allows. */
export async function createLongTextFixture(language: 'en' | 'zh') {
  const texts = createLongTexts(language);
  const fixture = await createLongTextProject(texts);
  const projectId = fixture.project.id;

  const workProcess = await fixture.admin.saveResource('work-processes', {
    projectId,
    name: texts.process,
    method: texts.paragraph,
    qualityRequirements: texts.paragraph,
    safetyMeasures: texts.paragraph,
    checkpoints: [texts.label, texts.code],
    measurements: [getLongMeasurement(texts)],
    parameterNames: [texts.measurement],
  });
  const workTeam = await fixture.admin.saveResource('work-teams', {
    projectId,
    name: texts.team,
    leader: texts.worker,
    workProcesses: [texts.process],
    roster: [texts.worker, texts.code].map(name => ({ name, trade: texts.trade })),
  });
  const records = await createLongTextRecords(fixture, texts);
  const logEntry = await fixture.supervisor.saveResource('log-entries', {
    projectId,
    date: new Date().toISOString().slice(0, 10),
    weather: texts.name,
    temperatureC: -99.9,
    activities: texts.paragraph,
    problems: texts.paragraph,
    actions: texts.paragraph,
  });
  const drawing = await uploadDrawing(
    fixture.admin,
    { projectId, folder: texts.unit, number: texts.code, title: texts.name, revision: texts.code },
    (await createPdfFile('Box girder')).buffer,
  );
  return { ...fixture, texts, workProcess, workTeam, records, logEntry, drawing };
}
