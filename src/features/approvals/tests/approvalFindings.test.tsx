import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  getTopLayer,
  pressButton,
  renderApp,
} from '../../../../test';
import { renderRecordDetail } from './renderRecordDetail';
import { openForReview } from './reviewSteps';

it('lists what failed and what is missing before an approval', async () => {
  await openForReview();

  await pressButton('Approve');

  expect(getTopLayer().getByText('Ties are tight')).toBeOnTheScreen();
  expect(getTopLayer().getByText(/No approved briefing/)).toBeOnTheScreen();
});

it('lists a method parameter that differs from the approved sample’s', async () => {
  const fixture = createProjectFixture();
  const sample = fixture.addRecord('firstPiece', {
    status: 'approved',
    extra: { parameters: [{ name: 'Passes', value: '8' }] },
  });
  const record = fixture.addRecord('teamFirstPiece', {
    extra: { sampleRecordId: sample.id, parameters: [{ name: 'Passes', value: '6' }] },
  });
  await renderRecordDetail(fixture, fixture.supervisor, record);

  await pressButton('Approve');

  expect(getTopLayer().getByText('This team: 6\nApproved sample: 8')).toBeOnTheScreen();
});

it('warns before an offline approval about photos that are not downloaded', async () => {
  const { server, supervisor, projectId, addRecord } = createProjectFixture();
  const record = addRecord('concealedWork', { photoCount: 2 });
  const phone = createPhone(server, supervisor);
  phone.network.dropRequest(/GET \/attachments/, Infinity);
  const app = await renderApp(phone, 'RecordDetail', { projectId, recordId: record.id });
  await app.goOffline();

  await pressButton('Approve');

  expect(screen.getByText('2 photos aren’t on this phone')).toBeOnTheScreen();
});

describe('concealed works without a photo', () => {
  async function openConcealedWork() {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('concealedWork', { photoCount: 0 });
    await renderRecordDetail(fixture, fixture.supervisor, record);
    return { fixture, record };
  }

  it('say so before any decision', async () => {
    await openConcealedWork();

    expect(screen.getByText('No photo.')).toBeOnTheScreen();
  });

  it('are returned for one without typing', async () => {
    const { fixture, record } = await openConcealedWork();

    await pressButton('Approve');
    await pressButton('Return for a photo');
    await pressButton('Return to contractor');

    expect(fixture.getRecord(record.id).actions.at(-1)).toMatchObject({
      action: 'return',
      comment: 'Add a photo of the work before it is covered.',
    });
  });
});
