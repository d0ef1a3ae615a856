import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createEmptyProjectFixture } from '../support/projectFixture';

test('work item tree and editor', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('admin@example.com');
  await openProject(phone);
  await phone.tapText(t('home.links.workItems'));
  await phone.tapButton(t('workItems.expand', { name: 'Mill Creek Bridge' }));
  await phone.tapButton(t('workItems.expand', { name: 'Substructure' }));
  await captureScreen(phone, 'work-items--default');

  await phone.fillInput(t('workItems.search'), 'tunnel');
  await captureScreen(phone, 'work-items--no-match');
  await phone.fillInput(t('workItems.search'), 'mill');
  await captureScreen(phone, 'work-items--search');

  await phone.setOffline(true);
  await phone.tapButton(/^Mill Creek Bridge/);
  await captureScreen(phone, 'work-items--menu');
  await phone.tapText(t('workItems.add.item'));
  await phone.expectText(t('workItems.editor.newTitles.item'));
  await captureScreen(phone, 'work-item-editor--new');

  await phone.fillInput(t('workItems.editor.stakeTo'), 'K7+540');
  await phone.tapButton(t('common.save'));
  await phone.expectText(t('workItems.editor.nameRequired'));
  await captureScreen(phone, 'work-item-editor--invalid');

  const name = 'Approach slabs and transition backfill behind both abutments';
  await phone.fillInput(t('workItems.editor.name'), name);
  await phone.tapButton(t('common.save'));
  await phone.fillInput(t('workItems.search'), 'approach');
  await phone.expectText(t('sync.states.pending'));
  await captureScreen(phone, 'work-items--offline');

  await phone.tapText(name);
  await phone.tapText(t('common.delete'));
  await phone.expectText(t('workItems.deletion.message'));
  await captureScreen(phone, 'work-items--delete');
});

test('no work items', async ({ openPhone, captureScreen, t }) => {
  const { admin, project } = await createEmptyProjectFixture();
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);
  await phone.tapText(t('home.links.workItems'));
  await phone.expectText(t('workItems.empty.hint'));
  await captureScreen(phone, 'work-items--empty');
});

test('work item picker', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await openModule(phone, t('records.types.firstPiece.module'));
  await phone.tapButton(t('common.new'));
  await phone.tapButton(t('workItems.fieldLabel'));
  await phone.expectText(t('workItems.picker.recent'));
  await captureScreen(phone, 'work-item-picker--default');

  await phone.fillInput(t('workItems.search'), 'K7+380');
  await captureScreen(phone, 'work-item-picker--search');
});
