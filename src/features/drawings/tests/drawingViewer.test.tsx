import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  HOUR_MS,
  pressButton,
  renderApp,
} from '../../../../test';

function setUpViewer() {
  const fixture = createProjectFixture();
  const params = { projectId: fixture.projectId, drawingId: fixture.addDrawing().id };
  return { fixture, params, phone: createPhone(fixture.server, fixture.contractor) };
}

it('opens a viewed drawing offline after a restart, with the time of the last check', async () => {
  const { phone, params } = setUpViewer();
  const app = await renderApp(phone, 'DrawingViewer', params);
  await app.goOffline();
  phone.serverClock.advanceTime(2 * HOUR_MS);

  await app.restartApp('DrawingViewer', params);

  expect(screen.getByText('PDF page 1')).toBeOnTheScreen();
  expect(screen.getByText('Checked: Today, 10:00')).toBeOnTheScreen();
});

it('does not show the page of a captive portal as the drawing', async () => {
  const { phone, params } = setUpViewer();
  phone.network.respondWithHtml(/GET \/attachments/, 200, Infinity);

  await renderApp(phone, 'DrawingViewer', params);

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

it('warns when the open revision becomes superseded', async () => {
  const { fixture, phone, params } = setUpViewer();
  const app = await renderApp(phone, 'DrawingViewer', params);
  fixture.addDrawing({ revision: 'B' });

  await app.syncNow();

  expect(screen.getByText('Superseded. Don’t build from this.')).toBeOnTheScreen();
});

it('names a shared superseded revision as such', async () => {
  const { fixture, phone, params } = setUpViewer();
  fixture.addDrawing({ revision: 'B' });
  await renderApp(phone, 'DrawingViewer', params);

  await pressButton('Share');

  expect(phone.fileSharer.sharedFiles[0]?.fileName).toBe(
    'SUPERSEDED D-01 Rev A General arrangement.pdf',
  );
});
