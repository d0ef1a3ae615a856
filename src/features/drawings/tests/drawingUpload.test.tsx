import { screen } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';

const UPLOAD_PATTERN = /POST \/attachments/;

function listServerStatuses({ server }: ProjectFixture) {
  return [...server.state.drawing.values()].map(({ revision, status }) => `${revision} ${status}`);
}

describe('a new revision', () => {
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

it('reports a missing revision together with a missing number', async () => {
  const { server, admin, projectId } = createProjectFixture();
  await renderApp(createPhone(server, admin), 'DrawingUpload', { projectId });

  await pressButton('Upload');

  expect(screen.getByText('Enter the drawing number. Enter the revision.')).toBeOnTheScreen();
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

  it('leaves the title empty when it ends with the revision', async () => {
    const { pickPdf } = await openBlankForm();

    await pickPdf('D-01 Rev B.pdf');

    expect(screen.getByLabelText('Revision')).toHaveDisplayValue('B');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('has its underscores read as spaces', async () => {
    const { pickPdf } = await openBlankForm();

    await pickPdf('D-01_Rev_B_General_layout.pdf');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('General layout');
  });

  it('fills a revision that is written in Chinese', async () => {
    const { pickPdf } = await openBlankForm();

    await pickPdf('D-01 B 版 桥型布置图.pdf');

    expect(screen.getByLabelText('Revision')).toHaveDisplayValue('B');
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
