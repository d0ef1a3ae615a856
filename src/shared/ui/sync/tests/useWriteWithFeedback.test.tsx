import { Text } from 'react-native';

import {
  createPhone,
  createProjectFixture,
  createPutRequest,
  pressButton,
  type ProjectFixture,
  renderWithWorkspace,
} from '../../../../../test';
import type { OutboxRequest } from '../../../infrastructure/outbox/outboxStore';
import { useWriteWithFeedback } from '../useWriteWithFeedback';

function SaveButton({ requests }: { requests: OutboxRequest[] }) {
  const write = useWriteWithFeedback();
  const sendRequests = () =>
    requests.forEach(request => write.mutate({ request, successMessage: 'Saved' }));
  return (
    <Text role="button" onPress={sendRequests}>
      Save
    </Text>
  );
}

/** Returns the PUT requests that reached the server. */
async function writeInOneTick({ server, admin }: ProjectFixture, requests: OutboxRequest[]) {
  const phone = createPhone(server, admin);
  await renderWithWorkspace(phone, <SaveButton requests={requests} />);
  await pressButton('Save');
  return phone.network.listRequests(/^PUT/);
}

it('sends a write once after a double tap', async () => {
  const fixture = createProjectFixture();
  const request = createPutRequest('workTeam', fixture.addWorkTeam());

  expect(await writeInOneTick(fixture, [request, request])).toHaveLength(1);
});

it('sends a different write while the first is running', async () => {
  const fixture = createProjectFixture();
  const requests = [
    createPutRequest('workTeam', fixture.addWorkTeam()),
    createPutRequest('workProcess', fixture.addWorkProcess()),
  ];

  expect(await writeInOneTick(fixture, requests)).toHaveLength(2);
});
