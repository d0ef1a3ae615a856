import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';
import { findDraft } from '../../../shared/infrastructure/database/draftStore';
import { openNewRecord, submitRecord } from './editorActions';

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
