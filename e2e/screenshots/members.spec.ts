import { randomUUID } from 'node:crypto';

import { createApiUser } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';

test('members and invitations', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('admin@example.com');
  await openProject(phone);
  await phone.tapText(t('members.title'));
  await phone.expectText('lin.hao@example.com');
  await captureScreen(phone, 'members--default');

  await phone.setOffline(true);
  await phone.tapText('Chen Jun');
  await captureScreen(phone, 'members--menu');
  await phone.tapText(t('members.role.change'));
  await phone.tapText(t('members.role.descriptions.supervisor'));
  await captureScreen(phone, 'members--change-role');
  await phone.tapButton(t('common.dismiss'));

  await phone.tapText('Priya Nair');
  await phone.tapText(t('members.removal.member.action'));
  await phone.expectText(t('members.removal.member.message'));
  await captureScreen(phone, 'members--remove');
  await phone.tapButton(t('common.cancel'));

  await phone.tapText(t('members.ownName', { name: 'Helen Ward' }));
  await phone.expectText(t('members.lastAdmin.title'));
  await captureScreen(phone, 'members--last-admin');
  await phone.tapButton(t('common.dismiss'));

  await phone.tapButton(t('members.invite.action'));
  await captureScreen(phone, 'member-invitation--default');
  await phone.fillInput(t('members.invite.email'), 'Lin.Hao@example.com');
  await phone.tapButton(t('members.invite.submit'));
  await phone.expectText(t('errors.duplicate_member'));
  await captureScreen(phone, 'member-invitation--duplicate');

  await phone.fillInput(t('members.invite.email'), 'konstantina.papadopoulou@example.com');
  await phone.tapButton(t('members.invite.submit'));
  await phone.expectText(t('sync.states.pending'));
  await captureScreen(phone, 'members--offline');
});

test('a project that has only its admin', async ({ openPhone, captureScreen, t }) => {
  const admin = await createApiUser('Alice Moreau', { canCreateProjects: true });
  const project = await admin.saveResource('projects', {
    name: 'Valley Road',
    code: randomUUID(),
    startStake: 'K0+000',
    endStake: 'K5+000',
  });
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);
  await phone.tapText(t('members.title'));
  await phone.expectText(t('members.empty.title'));
  await captureScreen(phone, 'members--empty');
});
