import { screen } from '@testing-library/react-native';

import { createPhone, FakeServer, pressButton, renderApp, typeInto } from '..';

async function createTestRoad() {
  const server = new FakeServer();
  const admin = server.signIn('anna.zhou@example.com', {
    displayName: 'Anna Zhou',
    canCreateProjects: true,
  });
  await renderApp(createPhone(server, admin));

  await pressButton('Create project');
  await typeInto('Project name', 'Test Road');
  await typeInto('Project code', 'TR-1');
  await typeInto('Start stake', 'K0+000');
  await typeInto('End stake', 'K5+000');
  await pressButton('Create project');
}

describe('acceptance check 1: new administrator', () => {
  it('lists the created project with the role Admin', async () => {
    await createTestRoad();

    await pressButton(/switch project$/);

    expect(screen.getByRole('button', { name: /Test Road/ })).toHaveTextContent(
      /Admin.*Nothing waiting for you/,
    );
  });

  it('shows a badge of 0 on all 14 modules', async () => {
    await createTestRoad();

    expect(screen.getAllByLabelText(/, 0 waiting$/)).toHaveLength(14);
  });
});
