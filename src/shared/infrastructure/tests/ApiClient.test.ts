import { createPhone, createProjectFixture, MINUTE_MS } from '../../../../test';
import { ApiClient } from '../api/ApiClient';
import { TransportError } from '../api/errors';

function createClient() {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server);
  return {
    api: new ApiClient(phone, { token: contractor.token }),
    network: phone.network,
    contractor,
  };
}

it('rejects with the code of the server’s refusal', async () => {
  const { api, network } = createClient();
  network.respondWithError(/me/, 'version_conflict');

  await expect(api.sendRequest('GET', '/me')).rejects.toMatchObject({
    status: 409,
    code: 'version_conflict',
  });
});

it.each([200, 204, 401, 403, 502])(
  'takes a %d that is not from our server for a transport failure',
  async status => {
    const { api, network } = createClient();
    network.respondWithHtml(/me/, status);

    await expect(api.sendRequest('GET', '/me')).rejects.toThrow(TransportError);
  },
);

it('takes a truncated body for a transport failure', async () => {
  const { api, network } = createClient();
  network.interceptRequests(/me/, async ({ forwardRequest }) => ({
    ...(await forwardRequest()),
    body: '{"id":',
  }));

  await expect(api.sendRequest('GET', '/me')).rejects.toThrow(TransportError);
});

it('aborts a request after 30 s without progress', async () => {
  jest.useFakeTimers();
  const { api, network } = createClient();
  network.holdResponse(/me/);

  const outcome = api.sendRequest('GET', '/me').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBeInstanceOf(TransportError);
});

it('completes an upload that makes progress for 17 minutes', async () => {
  jest.useFakeTimers();
  const { api, network, contractor } = createClient();
  network.interceptRequests(/me/, async ({ forwardRequest, reportProgress }) => {
    const progressTimer = setInterval(() => reportProgress(0.5), 20_000);
    await new Promise(resolve => setTimeout(resolve, 17 * MINUTE_MS));
    clearInterval(progressTimer);
    return forwardRequest();
  });

  const response = api.sendRequest('PATCH', '/me', { body: {} });
  await jest.advanceTimersByTimeAsync(17 * MINUTE_MS);

  expect(await response).toMatchObject({ id: contractor.id });
});

it('sends nothing once it is closed', async () => {
  const { api, network } = createClient();

  api.close();

  await expect(api.sendRequest('GET', '/me')).rejects.toThrow(TransportError);
  expect(network.listRequests()).toEqual([]);
});
