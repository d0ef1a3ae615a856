import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import {
  createPhone,
  createProjectFixture,
  getTopLayer,
  pressButton,
  renderWithWorkspace,
} from '../../../../test';
import { UserFacingError } from '../../i18n/describeError';
import { Button, ScreenHeader, Sheet, useSheet, useToast } from '..';

/** Its sheet holds the same controls again. */
function ToastControls(): ReactElement {
  const toast = useToast();
  const sheet = useSheet();
  return (
    <>
      <Button label="Succeed" onPress={() => toast.showSuccess('Saved')} />
      <Button label="Fail" onPress={() => toast.showError(new UserFacingError('No signal'))} />
      <Button label="Open" onPress={sheet.open} />
      <Sheet title="Details" isVisible={sheet.isVisible} onClose={sheet.close}>
        <ToastControls />
      </Sheet>
    </>
  );
}

function renderControls({ hasHeader = true } = {}) {
  const { server, contractor } = createProjectFixture();
  return renderWithWorkspace(
    createPhone(server, contractor),
    <>
      {hasHeader && <ScreenHeader title="Members" />}
      <ToastControls />
    </>,
  );
}

it('removes a success after 3 seconds', async () => {
  const app = await renderControls();
  await pressButton('Succeed');

  await app.advanceTime(3_000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('still shows an error after 3 seconds', async () => {
  const app = await renderControls();
  await pressButton('Fail');

  await app.advanceTime(3_000);

  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

it('shows a toast on a screen without a header', async () => {
  await renderControls({ hasHeader: false });

  await pressButton('Fail');

  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

it('shows a toast in the topmost of two sheets', async () => {
  await renderControls();
  await pressButton('Open');
  await pressButton('Open');

  await pressButton('Fail');

  expect(getTopLayer().getByText('No signal')).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', async () => {
  await renderControls();
  await pressButton('Open');
  await pressButton('Fail');

  await pressButton('Dismiss');

  expect(screen.getByText('No signal')).toBeOnTheScreen();
});
