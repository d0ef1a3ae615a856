import { screen } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  HOUR_MS,
  pressButton,
  type ProjectFixture,
  renderApp,
  renderWithWorkspace,
  typeInto,
} from '../../../../test';
import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';
import { DrawingsScreen } from '../screens/DrawingsScreen';

const DOWNLOAD_PATTERN = /GET \/attachments/;
const UPLOAD_PATTERN = /POST \/attachments/;

/** Too large for a list to download for its preview. */
function createLargePdfBytes() {
  const pdfBytes = createPdfBytes();
  const bytes = new Uint8Array(3 * BYTES_PER_MEGABYTE);
  bytes.set(pdfBytes);
  bytes.set(pdfBytes, bytes.length - pdfBytes.length);
  return bytes;
}

function listServerStatuses({ server }: ProjectFixture) {
  return [...server.state.drawing.values()].map(({ revision, status }) => `${revision} ${status}`);
}

describe('list', () => {
  async function renderList() {
    const { server, contractor, projectId, addDrawing } = createProjectFixture();
    const file = createLargePdfBytes();
    addDrawing({ folder: 'Bridges', number: 'D-01', title: 'General layout', file });
    addDrawing({ folder: 'Bridges', number: 'D-02', title: 'Pile details', file });
    addDrawing({ folder: 'Subgrade', number: 'S-01', title: 'Cross section' });
    const phone = createPhone(server, contractor);
    await renderWithWorkspace(phone, <DrawingsScreen />, projectId);
    return phone;
  }

  it('shows only the drawings of the selected folder', async () => {
    await renderList();

    await pressButton(/Subgrade/);

    expect(screen.getByText('Cross section')).toBeOnTheScreen();
    expect(screen.queryByText('General layout')).toBeNull();
  });

  it('offers no upload to a contractor', async () => {
    await renderList();

    expect(screen.queryByText('Upload')).toBeNull();
  });

  it('saves a folder for offline use', async () => {
    await renderList();

    await pressButton('Save for offline');

    expect(screen.getByText('3 current · 2 saved on this phone')).toBeOnTheScreen();
  });

  it('downloads no further file after Stop', async () => {
    const phone = await renderList();
    const releaseResponse = phone.network.holdResponse(DOWNLOAD_PATTERN);
    await pressButton('Save for offline');

    await pressButton('Stop');
    await flushUpdates(releaseResponse);

    expect(phone.network.listRequests(DOWNLOAD_PATTERN)).toHaveLength(1);
  });
});

describe('viewer', () => {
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
    phone.network.respondWithHtml(DOWNLOAD_PATTERN, 200, Infinity);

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
});

describe('upload', () => {
  async function openRevisionForm(role: 'admin' | 'contractor' = 'admin') {
    const fixture = createProjectFixture();
    const params = { projectId: fixture.projectId, supersededDrawingId: fixture.addDrawing().id };
    const phone = createPhone(fixture.server, fixture[role]);
    return { fixture, phone, app: await renderApp(phone, 'DrawingUpload', params) };
  }

  async function uploadRevision() {
    await pressButton(/^Choose a PDF/);
    await pressButton('Upload');
    await pressButton('Upload and supersede');
    await flushUpdates();
  }

  it('is not available to a contractor', async () => {
    await openRevisionForm('contractor');

    expect(screen.getByText('Only a project admin can upload drawings.')).toBeOnTheScreen();
  });

  it('refuses a duplicate revision before sending the file', async () => {
    const { phone } = await openRevisionForm();
    await pressButton(/^Choose a PDF/);
    await typeInto('Revision', 'a');

    await pressButton('Upload');

    expect(screen.getByText('This drawing already has that revision.')).toBeOnTheScreen();
    expect(phone.network.listRequests(UPLOAD_PATTERN)).toEqual([]);
  });

  it('leaves the current revision when the file is truncated', async () => {
    const { fixture, phone } = await openRevisionForm();
    phone.documentPicker.outcome = { name: 'D-01.pdf', bytes: createPdfBytes().slice(0, -10) };
    await pressButton(/^Choose a PDF/);

    await pressButton('Upload');

    expect(screen.getByText(/That PDF is incomplete/)).toBeOnTheScreen();
    expect(listServerStatuses(fixture)).toEqual(['A current']);
  });

  it('shows a 413 on the file', async () => {
    const { phone } = await openRevisionForm();
    phone.network.respondWithHtml(UPLOAD_PATTERN, 413);

    await uploadRevision();

    expect(screen.getByText(/A file is too large/)).toBeOnTheScreen();
  });

  it('shows progress while the file is sent', async () => {
    const { phone } = await openRevisionForm();
    phone.network.interceptRequests(UPLOAD_PATTERN, ({ reportProgress }) => {
      reportProgress(0.4);
      return new Promise(() => {});
    });

    await uploadRevision();

    expect(screen.getByLabelText('Uploading')).toHaveAccessibilityValue({ now: 40 });
  });

  it('sends an offline upload after reconnecting', async () => {
    const { fixture, app } = await openRevisionForm();
    await app.goOffline();
    await uploadRevision();

    await app.syncNow();

    expect(listServerStatuses(fixture)).toEqual(['A superseded', 'B current']);
  });

  it('does not let a delayed upload supersede a newer revision', async () => {
    const { fixture, app } = await openRevisionForm();
    await app.goOffline();
    await uploadRevision();
    fixture.addDrawing({ revision: 'C' });

    await app.syncNow();

    expect(
      screen.getByText(/A newer revision of this drawing was uploaded first/),
    ).toBeOnTheScreen();
    expect(listServerStatuses(fixture)).toEqual(['A superseded', 'C current']);
  });
});

describe('the name of a new drawing’s file', () => {
  async function openBlankForm() {
    const { server, admin, projectId } = createProjectFixture();
    const phone = createPhone(server, admin);
    await renderApp(phone, 'DrawingUpload', { projectId });
    const pickPdf = (name: string) => {
      phone.documentPicker.outcome = { name, bytes: createPdfBytes() };
      return pressButton(/Choose a PDF|Change/);
    };
    return { pickPdf };
  }

  it('fills the number, revision and title', async () => {
    const { pickPdf } = await openBlankForm();

    await pickPdf('D-01 Rev B General layout.pdf');

    expect(screen.getByLabelText('Drawing number')).toHaveDisplayValue('D-01');
    expect(screen.getByLabelText('Revision')).toHaveDisplayValue('B');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('General layout');
  });

  it('fills nothing when it does not start with a drawing number', async () => {
    const { pickPdf } = await openBlankForm();

    await pickPdf('Scan 0042.pdf');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('does not replace a typed title', async () => {
    const { pickPdf } = await openBlankForm();
    await typeInto('Title', 'Site plan');

    await pickPdf('D-01 General layout.pdf');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Site plan');
  });

  it('replaces the number that came from the previous file', async () => {
    const { pickPdf } = await openBlankForm();
    await pickPdf('D-01 General layout.pdf');

    await pickPdf('D-02 Pile details.pdf');

    expect(screen.getByLabelText('Drawing number')).toHaveDisplayValue('D-02');
  });
});
