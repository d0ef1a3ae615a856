import { formatStake } from '../../src/shared/domain/stakes';
import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import { createLongTextFixture } from '../support/longTextFixture';
import { createEmptyProjectFixture, createProjectFixture } from '../support/projectFixture';
import { createSubmittedRecord } from '../support/recordBuilders';

test('the route and a work item', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.tapTab(t('common.tabs.route'));
  await phone.tapButton(t('stakeMap.goToStake.action'));
  await phone.fillInput(t('stakeMap.goToStake.label'), 'K7+380');
  await captureScreen(phone, 'route--go-to-stake');
  await phone.tapButton(t('stakeMap.goToStake.confirm'));
  await phone.waitForSheetToClose();
  await captureScreen(phone, 'route--default');
  await phone.getText(t('stakeMap.stake.settled')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'route--scrolled');

  await phone.tapText('Pier footings');
  await captureScreen(phone, 'work-item--default');
  await phone.tapButton(t('common.back'));
  await phone.tapText('Precast beams');
  await captureScreen(phone, 'work-item--not-started');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('stakeMap.openUnit', { name: 'Mill Creek Bridge' }));
  await captureScreen(phone, 'work-item--unit');
  await phone.tapButton(t('common.back'));

  const slider = phone.page.getByRole('slider');
  await slider.dragTo(slider, {
    sourcePosition: { x: 120, y: 20 },
    targetPosition: { x: 168, y: 20 },
    steps: 5,
  });
  await phone.expectText('Re-compact lift 4');
  await captureScreen(phone, 'route--dragged');
  await phone.tapButton(t('stakeMap.ramp', { alignment: 'A' }));
  await captureScreen(phone, 'route--ramp');
  await phone.tapButton(t('stakeMap.stake.newRecord'));
  await captureScreen(phone, 'route--new-record');
});

test('a route with 60 units', async ({ openPhone, t, captureScreen }) => {
  const fixture = await createProjectFixture();
  const { admin, project, supervisor } = fixture;
  for (let number = 1; number < 60; number += 1) {
    await admin.saveResource('work-items', {
      projectId: project.id,
      level: 'unit',
      name: `Culvert ${number}`,
      stakeFrom: formatStake(number * 80),
      stakeTo: formatStake(number * 80),
    });
  }
  await createSubmittedRecord(fixture, { type: 'qualityCheck', title: 'Lift 3 compaction' });
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await phone.tapTab(t('common.tabs.route'));
  await phone.expectText(t('stakeMap.allUnits'));
  await captureScreen(phone, 'route--many-units');
  await phone.tapButton(t('stakeMap.showAllUnits', { count: 60 }));
  await captureScreen(phone, 'route--all-units');
});

test('a project without work items', async ({ openPhone, t, captureScreen }) => {
  const { admin, project } = await createEmptyProjectFixture();
  const phone = await openPhone(admin.email);
  await openProject(phone, project.name);
  await phone.tapTab(t('common.tabs.route'));
  await captureScreen(phone, 'route--empty');
});

test('the longest texts', async ({ openPhone, t, captureScreen, language }) => {
  const { contractor, project, workItem } = await createLongTextFixture(language);
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await phone.tapTab(t('common.tabs.route'));
  await captureScreen(phone, 'route--long-text');
  await phone.tapText(workItem.name);
  await captureScreen(phone, 'work-item--long-text');
});
