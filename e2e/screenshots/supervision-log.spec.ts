import dayjs from 'dayjs';

import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createLongTextFixture } from '../support/longTextFixture';
import { createProjectFixture } from '../support/projectFixture';
import { applyAction, createSubmittedRecord } from '../support/recordBuilders';
import { scrollToHeading } from '../support/recordDetail';

test('the calendar', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);
  await openModule(phone, t('home.modules.log'));
  await phone.expectText(t('log.empty.title'));
  await captureScreen(phone, 'supervision-log--today');

  // In its first days, the current month may have no entry yet.
  if (dayjs().date() <= 3) await phone.tapButton(t('log.calendar.previousMonth'));
  const entrySuffix = t('log.calendar.dayWithEntry', { day: '' });
  await phone.tapButton(new RegExp(`${entrySuffix}$`));
  await captureScreen(phone, 'supervision-log--entry');
});

test('the editor', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const { project, supervisor } = fixture;
  await createSubmittedRecord(fixture, {
    type: 'patrol',
    title: 'Morning patrol',
    author: supervisor,
  });
  await applyAction(supervisor, await createSubmittedRecord(fixture), 'approve');
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('home.modules.log'));
  await phone.tapButton(t('log.actions.write'));
  await phone.tapButton(t('log.editor.save'));
  await phone.expectText(t('log.errors.empty'));
  await captureScreen(phone, 'log-editor--error');

  await phone.tapText(t('log.weather.snow'));
  await phone.fillInput(t('log.fields.temperature'), '-3');
  await phone.fillInput(
    t('log.fields.activities'),
    'Pier 2 cap poured, 46 m³, under frost blankets.',
  );
  await phone.expectText(t('sync.autosave.justNow'));
  await captureScreen(phone, 'log-editor--filled');
  await scrollToHeading(phone, t('log.records'));
  await captureScreen(phone, 'log-editor--records');

  await phone.setOffline(true);
  await phone.tapButton(t('log.editor.save'));
  await phone.expectText(t('log.actions.edit'));
  await scrollToHeading(phone, t('log.records'));
  await captureScreen(phone, 'supervision-log--offline');
});

test('one day written on two phones', async ({ openPhone, captureScreen, t }) => {
  const { project, supervisor } = await createProjectFixture();
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('home.modules.log'));
  await phone.expectText(t('log.empty.title'));
  await captureScreen(phone, 'supervision-log--empty');

  await phone.setOffline(true);
  await phone.tapButton(t('log.actions.write'));
  await phone.fillInput(t('log.fields.activities'), 'Side drain cleared at K2+100.');
  await phone.tapButton(t('log.editor.save'));
  const utcOffsetMinutes = await phone.page.evaluate(() => -new Date().getTimezoneOffset());
  await supervisor.saveResource('log-entries', {
    projectId: project.id,
    date: dayjs().add(utcOffsetMinutes, 'minute').toISOString().slice(0, 10),
    utcOffsetMinutes,
    weather: 'cloudy',
    temperatureC: 9,
    activities: 'Pier 2 cap poured, 46 m³.',
  });
  await phone.setOffline(false);
  await phone.expectText('Pier 2 cap poured, 46 m³.');
  await captureScreen(phone, 'supervision-log--conflict');

  await phone.tapButton(new RegExp(t('log.merge.offerMessage')));
  await phone.expectText(t('log.merge.title'));
  await captureScreen(phone, 'log-editor--merged');
});

test('the longest texts', async ({ openPhone, captureScreen, language, t }) => {
  const { project, supervisor } = await createLongTextFixture(language);
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('home.modules.log'));
  await phone.tapButton(new RegExp(`${t('log.calendar.dayWithEntry', { day: '' })}$`));
  await captureScreen(phone, 'supervision-log--long-text');

  await phone.tapButton(t('common.back'));
  await openModule(phone, t('home.modules.documents'));
  await captureScreen(phone, 'qc-documents--long-text');
});

test('as a contractor', async ({ openPhone, captureScreen, t }) => {
  const { project, contractor, supervisor } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await openModule(phone, t('home.modules.log'));
  await phone.expectText(supervisor.name);
  await captureScreen(phone, 'supervision-log--contractor');
});
