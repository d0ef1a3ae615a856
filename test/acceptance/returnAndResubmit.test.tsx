import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp, typeInto } from '..';

it('shows submit, return and resubmit with their comments, and the status Submitted', async () => {
  const { server, contractor, supervisor, projectId, ...fixture } = createProjectFixture();
  const record = fixture.addRecord('firstPiece', { status: 'draft' });
  fixture.applyAction(record, 'submit', { comment: 'Spacers are fixed' });
  const params = { projectId, recordId: record.id };
  const phone = createPhone(server, supervisor);
  const app = await renderApp(phone, 'RecordDetail', params);

  await pressButton('Return');
  await typeInto('What needs correcting', 'Spacers are too far apart');
  await pressButton('Return to contractor');
  phone.storeSession(contractor);
  await app.restartApp('RecordDetail', params);
  await pressButton('Correct and resubmit');
  await typeInto('Description', 'Four per square metre');
  await pressButton('Resubmit');
  await typeInto('Comment (optional)', 'Spacers are added');
  await pressButton('Resubmit for approval');

  const texts = screen.getAllByText(/^(Submitted|Returned|Resubmitted|Timeline|Spacers are .*)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Submitted',
    'Timeline',
    'Submitted',
    'Spacers are fixed',
    'Returned',
    'Spacers are too far apart',
    'Resubmitted',
    'Spacers are added',
  ]);
  expect(fixture.getRecord(record.id)).toMatchObject({
    status: 'submitted',
    description: 'Four per square metre',
  });
});
