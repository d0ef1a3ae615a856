import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';
import { findDraft } from '../../../shared/infrastructure/database/draftStore';
import { openNewRecord, submitRecord } from './editorActions';

it('records the position on request', async () => {
  const { fixture } = await openNewRecord('qualityCheck');

  await pressButton('Use my location');
  await submitRecord();

  expect(fixture.listRecords()).toMatchObject([{ lat: 30.274085, lng: 120.15507 }]);
});

it('stays empty without an error when access is denied', async () => {
  const { phone } = await openNewRecord('qualityCheck');
  phone.geolocator.outcome = { status: 'denied' };

  await pressButton('Use my location');

  expect(screen.getByText('Use my location')).toBeOnTheScreen();
  expect(screen.queryByText(/No position/)).toBeNull();
});

it('says where to turn location on when access is denied', async () => {
  const { phone } = await openNewRecord('qualityCheck');
  phone.geolocator.outcome = { status: 'denied' };

  await pressButton('Use my location');

  expect(await screen.findByText(/in your phone’s settings/)).toBeOnTheScreen();
});

it('submits without coordinates while the position never arrives', async () => {
  const { fixture, phone } = await openNewRecord('qualityCheck');
  jest.spyOn(phone.geolocator, 'getCurrentPosition').mockReturnValue(new Promise(() => {}));
  await pressButton('Use my location');

  await submitRecord();

  expect(fixture.listRecords()).toMatchObject([{ status: 'submitted', lat: null, lng: null }]);
});

it('keeps the coordinates when a returned record is edited somewhere else', async () => {
  const { server, contractor, projectId, addRecord } = createProjectFixture();
  const position = { lat: 31.2, lng: 121.5 };
  const { id: recordId } = addRecord('qualityCheck', { status: 'returned', ...position });
  const app = await renderApp(createPhone(server, contractor), 'RecordEditor', {
    projectId,
    recordId,
  });

  await typeInto('Title', 'Pier 4 cap');
  await app.setForeground(false);

  expect(findDraft(await app.openDatabase(), 'record', recordId)?.values).toMatchObject(position);
});
