import { fireEvent, screen } from '@testing-library/react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderWithWorkspace,
} from '../../../../test';
import { ConfirmSheet, Sheet, TextBox } from '..';

const TITLE = 'Delete this draft?';

function DeletionSheet({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      icon={Trash2}
      title={TITLE}
      message="This can’t be undone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
    />
  );
}

function renderSheet(onConfirm = jest.fn()) {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  return renderWithWorkspace(phone, <DeletionSheet onConfirm={onConfirm} />);
}

function dragTitleDown(distance: number): Promise<void> {
  const title = screen.getByText(TITLE);
  fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 500 } });
  return flushUpdates(() =>
    fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 500 + distance } }),
  );
}

it('closes after a long downward drag', async () => {
  await renderSheet();

  await dragTitleDown(100);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('stays open after a short drag', async () => {
  await renderSheet();

  await dragTitleDown(20);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it("closes on Android's back button", async () => {
  await renderSheet();

  await flushUpdates(() => fireEvent(screen.getByText(TITLE), 'requestClose'));

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('confirms only after the sheet has unmounted', async () => {
  const onConfirm = jest.fn().mockImplementation(() => screen.queryByText(TITLE));
  await renderSheet(onConfirm);

  await pressButton('Delete');

  expect(onConfirm).toHaveReturnedWith(null);
});

it('confirms once after a double tap', async () => {
  const onConfirm = jest.fn();
  await renderSheet(onConfirm);
  const button = screen.getByRole('button', { name: 'Delete' });

  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('focuses an autoFocus field once the sheet has opened', async () => {
  const { server, contractor } = createProjectFixture();

  await renderWithWorkspace(
    createPhone(server, contractor),
    <Sheet isVisible title="Go to stake" onClose={jest.fn()}>
      <TextBox autoFocus label="Stake" />
    </Sheet>,
  );

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
