import { fireEvent, screen } from '@testing-library/react-native';

import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  DAY_MS,
  flushUpdates,
  openTestWorkspace,
  pressButton,
  pressByRole,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';
import type { RecordType } from '../../../shared/domain/models';
import { EMPTY_FILTER, type RecordFilter } from '../domain/listEntries';
import { getRecordFormValues } from '../domain/recordForm';
import { writeRecordDraft } from '../infrastructure/recordDrafts';
import { getModulePage } from '../infrastructure/recordListQueries';

async function openList(fixture: ProjectFixture, type: RecordType) {
  const phone = createPhone(fixture.server, fixture.contractor);
  return {
    phone,
    app: await renderApp(phone, 'ModuleList', { projectId: fixture.projectId, type }),
  };
}

async function openOfflineWorkspace(fixture: ProjectFixture, user = fixture.contractor) {
  const phone = createPhone(fixture.server, user);
  const workspace = await openTestWorkspace(phone);
  phone.network.isOffline = true;
  const readPage = (filter: Partial<RecordFilter> = {}, limit = 50) =>
    getModulePage(
      workspace.database,
      { ...EMPTY_FILTER, ...filter, projectId: fixture.projectId, type: 'qualityCheck' },
      limit,
    );
  const listTitles = (filter?: Partial<RecordFilter>) =>
    readPage(filter).entries.map(entry => entry.title);
  return { workspace, readPage, listTitles };
}

describe('getModulePage', () => {
  it('lists drafts, then queued submissions, then server records, each record once', async () => {
    const fixture = createProjectFixture();
    const returned = fixture.addRecord('qualityCheck', { status: 'returned' });
    fixture.addRecord('qualityCheck', { title: 'Uploaded' });
    const { workspace, listTitles } = await openOfflineWorkspace(fixture);
    const values = { ...getRecordFormValues(returned, []), title: 'Edited' };
    writeRecordDraft(
      workspace.database,
      { id: returned.id, values, baseVersion: returned.version },
      returned.updatedAt,
    );
    workspace.enqueueWrite(
      createSubmitRequest(
        createRecordContent(fixture.workItem, 'qualityCheck', { title: 'Queued' }),
      ),
    );

    expect(listTitles()).toEqual(['Edited', 'Queued', 'Uploaded']);
  });

  it('counts the records beyond the page', async () => {
    const fixture = createProjectFixture();
    [1, 2, 3].forEach(() => fixture.addRecord('qualityCheck'));
    const { readPage } = await openOfflineWorkspace(fixture);

    expect(readPage({}, 2)).toMatchObject({ entries: [{}, {}], totalCount: 3 });
  });

  it('marks a record whose approval is queued', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('qualityCheck');
    const { workspace, readPage } = await openOfflineWorkspace(fixture, fixture.supervisor);

    workspace.enqueueWrite(createActionRequest(record, 'approve'));

    expect(readPage().entries).toMatchObject([{ status: 'submitted', outboxState: 'pending' }]);
  });

  it('includes the descendants of the filter’s work item', async () => {
    const fixture = createProjectFixture();
    const tunnel = fixture.addWorkItem({ name: 'Tunnel', level: 'unit', parentId: null });
    fixture.addRecord('qualityCheck', { title: 'Cap' });
    fixture.addRecord('qualityCheck', { title: 'Lining', workItemId: tunnel.id });
    const { workspace, listTitles } = await openOfflineWorkspace(fixture);
    for (const workItem of [tunnel, fixture.workItem]) {
      workspace.enqueueWrite(
        createSubmitRequest(
          createRecordContent(workItem, 'qualityCheck', { title: workItem.name }),
        ),
      );
    }

    expect(listTitles({ workItemId: fixture.unit.id })).toEqual(['Pier caps', 'Cap']);
  });

  it('lists only the author’s records for Mine', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('qualityCheck', { title: 'Mine' });
    fixture.addRecord('qualityCheck', { author: fixture.addMember('contractor', 'Wang Fang') });
    const { workspace, listTitles } = await openOfflineWorkspace(fixture);

    expect(listTitles({ authorId: workspace.userId })).toEqual(['Mine']);
  });

  it.each<[Partial<RecordFilter>, string]>([
    [{ status: 'approved' }, 'Lift 1'],
    [{ searchText: '96% LIFT' }, 'Lift 2 at 96%'],
    [{ searchText: '%' }, 'Lift 2 at 96%'],
    [{ searchText: 'qc-0001' }, 'Lift 1'],
    [{ toDate: '2027-03-10' }, 'Lift 1'],
    [{ fromDate: '2027-03-11' }, 'Lift 2 at 96%'],
  ])('filters by %j', async (filter, expectedTitle) => {
    const fixture = createProjectFixture();
    fixture.addRecord('qualityCheck', {
      title: 'Lift 1',
      status: 'approved',
      occurredAt: '2027-03-10T15:59:00.000Z',
    });
    fixture.addRecord('qualityCheck', {
      title: 'Lift 2 at 96%',
      occurredAt: '2027-03-10T16:00:00.000Z',
    });
    const { listTitles } = await openOfflineWorkspace(fixture);

    expect(listTitles(filter)).toEqual([expectedTitle]);
  });
});

describe('the module list', () => {
  it('shows a hint without New to a role that cannot create the type', async () => {
    await openList(createProjectFixture(), 'patrol');

    expect(screen.getByText('No patrols yet')).toBeOnTheScreen();
    expect(screen.queryByText('New')).toBeNull();
  });

  it('does not call a module empty before the project has downloaded', async () => {
    const { server, contractor, projectId } = createProjectFixture();
    const phone = createPhone(server, contractor);
    phone.network.respondWithError(/changes/, 'internal_error', Infinity);

    await renderApp(phone, 'ModuleList', { projectId, type: 'briefing' });

    expect(screen.getByText('Still downloading')).toBeOnTheScreen();
  });

  it('opens one editor for a double tap on New', async () => {
    const { app } = await openList(createProjectFixture(), 'qualityCheck');
    const button = screen.getByText('New');
    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await pressButton('Close');

    expect(app.getCurrentRoute()?.name).toBe('ModuleList');
  });

  it('shows the team that a briefing was for', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('briefing', { extra: { teamName: 'Bridge 2' } });

    await openList(fixture, 'briefing');

    expect(screen.getByText('Bridge 2')).toBeOnTheScreen();
  });

  it('flags an overdue instruction', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('instruction', { dueAt: fixture.server.clock.getTimestamp(-DAY_MS) });

    await openList(fixture, 'instruction');

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it('shows when an inspection is requested for', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('inspectionRequest', { extra: { requestedFor: '2027-03-16T06:00:00.000Z' } });

    await openList(fixture, 'inspectionRequest');

    expect(screen.getByText('Requested: Today, 14:00')).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('qualityCheck');
    await openList(fixture, 'qualityCheck');
    await pressButton('Status');
    await pressByRole('radio', 'Rejected');

    await pressButton('Clear filters');

    expect(screen.getByText('Pier 3 cap')).toBeOnTheScreen();
  });

  it('shares the filtered records as CSV', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('qualityCheck');
    fixture.addRecord('qualityCheck', { title: '路基', occurredAt: '2027-03-10T01:30:00.000Z' });
    const { phone } = await openList(fixture, 'qualityCheck');
    await typeInto('Search titles', '路基');

    await pressButton('Share as CSV');

    const [file] = phone.fileSharer.sharedFiles;
    expect(file?.fileName).toBe('ERR-1 Quality checks 2027-03-16.csv');
    expect(new TextDecoder().decode(file?.bytes).split('\r\n').slice(1)).toEqual([
      '"QC-0002","路基","Submitted","River Bridge › Pier caps","K2+000","K4+000","2027-03-10 09:30","Li Wei",0',
      '',
    ]);
  });
});
