import { test } from '../support/fixtures';
import { createEmptyProjectFixture } from '../support/projectFixture';

test('project editor', async ({ openPhone, captureScreen, t }) => {
  const { admin, project } = await createEmptyProjectFixture();
  const phone = await openPhone(admin.email);
  await phone.expectText(project.name);
  await phone.tapButton(t('projects.create'));
  await phone.expectText(t('projects.createTitle'));
  await captureScreen(phone, 'project-editor--new');

  await phone.fillInput(t('projects.fields.startStake'), 'K0+000');
  await phone.fillInput(t('projects.fields.endStake'), 'K12+50');
  await phone.tapButton(t('projects.create'));
  await phone.expectText(t('projects.errors.nameRequired'));
  await captureScreen(phone, 'project-editor--invalid');

  await phone.fillInput(t('projects.fields.name'), 'Harbour Bypass');
  await phone.fillInput(t('projects.fields.code'), project.code);
  await phone.fillInput(t('projects.fields.endStake'), 'K12+050');
  await phone.tapButton(t('projects.create'));
  await phone.expectText(t('errors.duplicate_project_code'));
  await captureScreen(phone, 'project-editor--duplicate-code');

  await phone.tapButton(t('common.close'));
  await phone.expectText(t('common.unsavedChanges.title'));
  await captureScreen(phone, 'project-editor--unsaved-changes');
  await phone.tapButton(t('common.unsavedChanges.discard'));

  await phone.tapText(project.name);
  await phone.tapText(t('home.links.settings'));
  await phone.expectText(t('projects.archive.action'));
  await captureScreen(phone, 'project-editor--edit');

  await admin.saveResource('projects', { ...project, endStake: 'K5+400' }, project.id);
  await phone.fillInput(t('projects.fields.name'), 'Valley Road, phase 1');
  await phone.tapButton(t('common.save'));
  await phone.expectText(t('sync.states.conflict'));
  await captureScreen(phone, 'project-editor--conflict');
  await phone.tapButton(t('sync.conflict.reload'));

  await phone.tapText(t('projects.archive.action'));
  await captureScreen(phone, 'project-editor--archive');
  await phone.tapButton(t('projects.archive.action'));
  await phone.tapText(t('home.links.settings'));
  await phone.expectText(t('projects.archived.title'));
  await captureScreen(phone, 'project-editor--archived');
});
