import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../../test';
import { openNewRecord, submitRecord } from './editorActions';

it('fills a first piece in four taps from Home and submits it without typing', async () => {
  const fixture = createProjectFixture();
  fixture.addWorkProcess({ name: 'Pier column', checkpoints: ['Formwork plumb'] });
  fixture.addWorkItem({ name: 'Columns', workProcess: 'Pier column' });
  await renderApp(createPhone(fixture.server, fixture.contractor));
  await pressButton(/East Ring Road/);

  await pressButton(/First-piece approval/);
  await pressButton('New');
  await pressButton(/Work item/);
  await pressByRole('radio', /^Columns/);
  await pressByRole('radio', 'Pass');
  await submitRecord();

  expect(fixture.listRecords()).toMatchObject([
    { title: 'Columns first piece', extra: { workProcess: 'Pier column' } },
  ]);
});

it('shows the approved sample’s value under a team first piece’s parameter', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('firstPiece', {
    status: 'approved',
    extra: { parameters: [{ name: 'Passes', value: '6' }] },
  });

  await openNewRecord('teamFirstPiece', { workProcess: 'Rebar fixing' }, fixture);

  expect(screen.getByText('Approved sample: 6')).toBeOnTheScreen();
});

it('keeps the value of a parameter that is renamed', async () => {
  const fixture = createProjectFixture();
  fixture.addWorkProcess({ name: 'Embankment fill', parameterNames: ['Passes'] });
  await openNewRecord('firstPiece', { workProcess: 'Embankment fill' }, fixture);
  await typeInto('Passes', '6');

  await pressButton('Rename or remove parameter 1');
  await typeInto('Name of parameter 1', 'Roller passes');
  await submitRecord();

  expect(fixture.listRecords()[0]?.extra).toMatchObject({
    parameters: [{ name: 'Roller passes', value: '6' }],
  });
});
