import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  encodeText,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test';
import type { ImportNode, ImportReport } from '../domain/importPreview';

const IMPORT_REQUEST = /work-items\/import/;
const UNIT: ImportNode = {
  level: 'unit',
  name: 'Hill Tunnel',
  stakeFrom: 'K6+000',
  stakeTo: 'K7+000',
  alignment: '',
  code: '',
  workProcess: '',
  parentIndex: null,
  rowNumber: 2,
  isNew: true,
  adjustments: [],
};
const ITEM: ImportNode = {
  ...UNIT,
  level: 'item',
  name: 'Lining',
  parentIndex: 0,
  rowNumber: 3,
  adjustments: [{ code: 'decimals_widened', value: 'K6+000.5~K7+000' }],
};

function encodeReport(report: Partial<ImportReport> = {}) {
  return encodeText(
    JSON.stringify({
      nodes: [UNIT, ITEM],
      ignoredHeaders: [],
      ignoredSheetNames: [],
      hiddenRowNumbers: [],
      errors: [],
      ...report,
    }),
  );
}

async function openImport(bytes = encodeReport()) {
  const { server, admin, projectId } = createProjectFixture();
  const phone = createPhone(server, admin);
  phone.documentPicker.outcome = { name: 'Contract 2.xlsx', bytes };
  const app = await renderApp(phone, 'WorkItems', { projectId });
  await pressButton('Import');
  return { app, phone, server };
}

describe('the work item import', () => {
  it('previews each adjustment', async () => {
    await openImport();

    await pressButton('Choose file');

    expect(screen.getByText('Widened to whole metres from K6+000.5~K7+000')).toBeOnTheScreen();
  });

  it('adds nothing before the user confirms', async () => {
    const { server } = await openImport();
    const storedCount = server.state.workItem.size;

    await pressButton('Choose file');

    expect(server.state.workItem.size).toBe(storedCount);
  });

  it('filters the preview to the adjusted rows, with their paths', async () => {
    await openImport();
    await pressButton('Choose file');

    await pressByRole('radio', 'Adjusted');

    expect(screen.queryByText('Hill Tunnel')).toBeNull();
    expect(screen.getByText('Row 3 · Hill Tunnel')).toBeOnTheScreen();
  });

  it('warns that hidden rows are included', async () => {
    await openImport(encodeReport({ hiddenRowNumbers: [3, 4] }));

    await pressButton('Choose file');

    expect(screen.getByText('2 hidden rows are included, from row 3.')).toBeOnTheScreen();
  });

  it('names the sheets that were skipped', async () => {
    await openImport(encodeReport({ ignoredSheetNames: ['Cover', 'Notes'] }));

    await pressButton('Choose file');

    expect(screen.getByText('Sheets skipped: Cover · Notes')).toBeOnTheScreen();
  });

  it('returns to the tree with the imported items', async () => {
    const { app } = await openImport();
    await pressButton('Choose file');

    await pressButton('Import 2 work items');

    expect(app.getCurrentRoute()?.name).toBe('WorkItems');
    expect(screen.getByText('Hill Tunnel')).toBeOnTheScreen();
  });

  it('sends one confirmation for a double tap', async () => {
    const { phone } = await openImport();
    await pressButton('Choose file');
    const button = screen.getByText('Import 2 work items');

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(phone.network.listRequests(/dryRun=false/)).toHaveLength(1);
  });

  it('keeps the preview when the confirmation fails', async () => {
    const { phone } = await openImport();
    await pressButton('Choose file');
    phone.network.dropRequest(IMPORT_REQUEST);

    await pressButton('Import 2 work items');

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('Lining')).toBeOnTheScreen();
  });

  it('shows the errors of a confirmation that was not applied', async () => {
    const { phone } = await openImport();
    const importFile = jest.spyOn(phone.fileStore, 'importFile');
    await pressButton('Choose file');
    const [, filePath] = importFile.mock.lastCall!;
    await phone.fileStore.writeBytes(
      filePath,
      encodeReport({
        errors: [{ code: 'code_conflict', rowNumber: 3, columnLetter: 'F', value: '02' }],
      }),
    );

    await pressButton('Import 2 work items');

    expect(screen.getByText('Row 3 · cell F3')).toBeOnTheScreen();
  });

  it('retries a file that was chosen offline', async () => {
    const { app } = await openImport();
    await app.goOffline();
    await pressButton('Choose file');
    await app.syncNow();

    await pressButton('Try again');

    expect(screen.getByText('Import 2 work items')).toBeOnTheScreen();
  });

  it('lists an error with its cell, value and fix', async () => {
    await openImport(
      encodeReport({
        errors: [{ code: 'stake_invalid', rowNumber: 7, columnLetter: 'D', value: 'K1+5' }],
      }),
    );

    await pressButton('Choose file');

    expect(screen.getByText('Row 7 · cell D7')).toBeOnTheScreen();
    expect(screen.getByText('K1+5')).toBeOnTheScreen();
    expect(screen.getByText(/three digits after the plus/)).toBeOnTheScreen();
  });

  it('explains how to convert an .xls file', async () => {
    await openImport(
      encodeReport({
        errors: [{ code: 'legacy_workbook', rowNumber: null, columnLetter: null, value: '' }],
      }),
    );

    await pressButton('Choose file');

    expect(screen.getByText(/Save it as an Excel Workbook/)).toBeOnTheScreen();
  });

  it('says when the file holds nothing new', async () => {
    await openImport(encodeReport({ nodes: [{ ...UNIT, isNew: false }] }));

    await pressButton('Choose file');

    expect(screen.getByText('Nothing new.')).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    const { phone } = await openImport(new Uint8Array(11_000_000));

    await pressButton('Choose file');

    expect(screen.getByText(/This file is over 10 MB/)).toBeOnTheScreen();
    expect(phone.network.listRequests(IMPORT_REQUEST)).toEqual([]);
  });

  it('is not available to a contractor', async () => {
    const { server, contractor, projectId } = createProjectFixture();

    await renderApp(createPhone(server, contractor), 'WorkItemImport', { projectId });

    expect(screen.getByText('Not available to you')).toBeOnTheScreen();
  });
});
