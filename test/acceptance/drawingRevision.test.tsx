import { screen } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderApp,
  typeInto,
} from '..';

/** Revision A has two pages and revision B three. Ends on the list of drawings. */
async function uploadRevisionB() {
  const { server, admin, projectId, addDrawing } = createProjectFixture();
  addDrawing({ number: 'D-01', revision: 'A', file: createPdfBytes({ pageCount: 2 }) });
  const phone = createPhone(server, admin);
  phone.documentPicker.outcome = { name: 'D-01.pdf', bytes: createPdfBytes({ pageCount: 3 }) };
  const app = await renderApp(phone, 'ProjectTabs', { projectId, screen: 'Drawings' });

  await pressButton('Upload');
  await pressButton(/^Choose a PDF/);
  await typeInto('Drawing number', 'D-01');
  await typeInto('Revision', 'B');
  await typeInto('Title', 'General arrangement');
  await pressButton('Upload');
  await pressButton('Upload and supersede');
  await flushUpdates();
  await app.goBack();
}

describe('drawing revision', () => {
  it('shows revision B as current and revision A as superseded', async () => {
    await uploadRevisionB();

    expect(screen.getByRole('button', { name: /Rev B/ })).toHaveTextContent(/Current/);
    expect(screen.getByRole('button', { name: /Rev A/ })).toHaveTextContent(/Superseded/);
  });

  it('opens both revisions in the viewer', async () => {
    await uploadRevisionB();

    await pressButton(/Rev A/);
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();

    await pressButton('Open the current Rev B');
    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });
});
