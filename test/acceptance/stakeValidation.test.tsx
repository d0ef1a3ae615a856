import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp, typeInto } from '..';

it.each(['concealedWork', 'firstPiece'] as const)(
  'blocks a %s from K3+200 to K2+100 with an error on the stakes field',
  async type => {
    const { server, contractor, projectId, workItem, listRecords } = createProjectFixture();
    const preset = { workItemId: workItem.id, workProcess: 'Rebar fixing' };
    await renderApp(createPhone(server, contractor), 'RecordEditor', { projectId, type, preset });

    await typeInto('From stake', 'K3+200');
    await typeInto('To stake', 'K2+100');
    await pressButton('Submit');

    expect(screen.getByText('The end stake can’t be before K3+200.')).toBeOnTheScreen();
    expect(screen.queryByText('Submit for approval?')).toBeNull();
    expect(listRecords()).toEqual([]);
  },
);
