import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { QueuedModal, Text } from '..';

function NamedModal({ name, children }: PropsWithChildren<{ name: string }>): ReactElement {
  return (
    <QueuedModal label={name} onClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </QueuedModal>
  );
}

function SiblingModals({ names }: { names: string[] }): ReactElement[] {
  return names.map(name => <NamedModal key={name} name={name} />);
}

it('presents no modal while a sibling is open', () => {
  render(<SiblingModals names={['Viewer']} />);

  screen.rerender(<SiblingModals names={['Viewer', 'Conflict']} />);

  expect(screen.queryByText('Conflict')).not.toBeOnTheScreen();
});

it('presents the queued modal once its sibling closes', () => {
  render(<SiblingModals names={['Viewer', 'Conflict']} />);

  screen.rerender(<SiblingModals names={['Conflict']} />);

  expect(screen.getByText('Conflict')).toBeOnTheScreen();
});

it('presents a nested modal over its parent', () => {
  render(
    <NamedModal name="Viewer">
      <NamedModal name="Confirmation" />
    </NamedModal>,
  );

  expect(screen.getByText('Confirmation')).toBeOnTheScreen();
});
