import type { ErrorCode } from '../../src/shared/domain/models';
import { API_URL } from './addresses';
import type { Phone } from './Phone';

/** Answers one phone's requests to `pathGlob` as the server does when it refuses them. */
export async function respondWithError(
  phone: Phone,
  pathGlob: string,
  status: number,
  code: ErrorCode,
) {
  await phone.page.route(API_URL + pathGlob, route =>
    route.fulfill({
      status,
      json: { code, message: code },
      headers: {
        'access-control-allow-origin': '*',
        'access-control-expose-headers': 'x-server-time',
        'x-server-time': new Date().toISOString(),
      },
    }),
  );
}

/** Leaves one phone's requests to `pathGlob` unanswered, after the first `passCount` of them. */
export async function stallRequests(phone: Phone, pathGlob: string, passCount = 0) {
  let requestCount = 0;
  await phone.page.route(API_URL + pathGlob, async route => {
    requestCount += 1;
    if (requestCount <= passCount) await route.continue();
  });
}

/** Answers one phone's next pull as a server does that was restored from an empty backup. */
export async function respondWithRestore(phone: Phone) {
  await phone.page.route(
    `${API_URL}/projects/*/changes*`,
    async route => {
      const response = await route.fetch();
      const json = { ...(await response.json()), items: [], reset: 'server_restored' };
      await route.fulfill({ response, json });
    },
    { times: 1 },
  );
}
