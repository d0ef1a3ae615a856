import { test } from '../support/fixtures';
import { createLongTextFixture } from '../support/longTextFixture';

test('set-up lists with the longest texts', async ({ openPhone, captureScreen, language, t }) => {
  const { admin, project, workItem, drawing } = await createLongTextFixture(language);
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);

  await phone.tapText(t('home.links.workItems'));
  await phone.expectText(workItem.name);
  await captureScreen(phone, 'work-items--long-text');
  await phone.tapButton(t('common.back'));

  await phone.tapText(t('members.title'));
  await captureScreen(phone, 'members--long-text');
  await phone.tapButton(t('common.back'));

  await phone.tapTab(t('common.tabs.drawings'));
  await phone.expectText(drawing.title);
  await captureScreen(phone, 'drawings--long-text');
});
