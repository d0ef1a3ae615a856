import { screen } from '@testing-library/react-native';

import { createProjectFixture, pressButton, typeInto } from '../../../../test';
import { renderRecordDetail } from './renderRecordDetail';

const REPLY_TEXT = 'The drain is clear';

async function startReply(photoCount = 0) {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('instruction', { photoCount });
  const rendered = await renderRecordDetail(fixture, fixture.contractor, record);
  await pressButton('Reply');
  await typeInto('What was done', REPLY_TEXT);
  return { fixture, record, ...rendered };
}

it('sends a reply with its photo after a restart without a network', async () => {
  const { app, params, fixture, record } = await startReply();
  await app.goOffline();
  await pressButton('Camera');
  await app.advanceTime(500);
  await app.restartApp('InstructionReply', params);

  await pressButton('Send reply');
  await app.syncNow();

  expect(fixture.getRecord(record.id).actions.at(-1)).toMatchObject({
    action: 'reply',
    comment: REPLY_TEXT,
    attachmentIds: [expect.any(String)],
  });
});

it('keeps the last keystrokes when the editor is closed at once', async () => {
  await startReply();

  await pressButton('Close');
  await pressButton('Reply');

  expect(screen.getByDisplayValue(REPLY_TEXT)).toBeOnTheScreen();
});

it('says on the instruction that a saved reply is not sent yet', async () => {
  await startReply();

  await pressButton('Close');

  expect(screen.getByText(/isn’t sent yet/)).toBeOnTheScreen();
});

it('asks before closing a reply that the full disk could not store', async () => {
  const { app, phone } = await startReply();
  phone.setStorageFull(true);
  await app.advanceTime(500);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue(REPLY_TEXT)).toBeOnTheScreen();
});

it('counts the instruction’s photos toward the limit of 30', async () => {
  await startReply(28);

  expect(screen.getByText(/0 of 2$/)).toBeOnTheScreen();
});

it('keeps the text on the record when a colleague replies first', async () => {
  const { app, fixture, record } = await startReply();
  fixture.applyAction(record, 'reply', { actor: fixture.addMember('contractor', 'Wang Fang') });
  await app.syncNow();

  await pressButton('See the latest version');

  expect(screen.getByText('Written but not sent')).toBeOnTheScreen();
  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});
