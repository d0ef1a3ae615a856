import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderWithWorkspace,
} from '../../../../test';
import { Button, Text, useSchemaForm } from '..';

/** Its button stays enabled, as a keyboard's return key does. */
function EmptyForm({ onSubmit }: { onSubmit: () => Promise<void> }): ReactElement {
  const form = useSchemaForm({ initialValues: {}, schema: z.object({}), onSubmit });
  return (
    <>
      <Button label="Save" onPress={form.handleSubmit} />
      {form.isSubmitting && <Text>Saving</Text>}
    </>
  );
}

async function submitTwice(onSubmit: () => Promise<void>): Promise<void> {
  const { server, contractor } = createProjectFixture();
  await renderWithWorkspace(createPhone(server, contractor), <EmptyForm onSubmit={onSubmit} />);
  await pressButton('Save');
  await pressButton('Save');
}

function createPendingPromise(): Promise<void> {
  return new Promise(() => undefined);
}

it('ignores a second submit while the first runs', async () => {
  const onSubmit = jest.fn(createPendingPromise);

  await submitTwice(onSubmit);

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('stays in the submitting state after a second submit', async () => {
  await submitTwice(createPendingPromise);

  expect(screen.getByText('Saving')).toBeOnTheScreen();
});

it('submits again after a failure', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new Error('simulated write error'));

  await submitTwice(onSubmit);

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
