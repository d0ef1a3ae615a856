import { setTimeout as delay } from 'node:timers/promises';

import type { HttpResponse } from '../fake-server/http';
import { type Exchange, NetworkError } from '../fake-services/FakeNetwork';
import type { History } from './History';
import type { SeededRandom } from './SeededRandom';

const MAX_DELAY_MS = 300;

const OUTCOME_WEIGHTS = {
  deliveredRequest: 80,
  droppedRequest: 4,
  droppedResponse: 6,
  delayedResponse: 6,
  /** Reaches the server after the phone has given up, possibly during or after the retry. */
  delayedRequest: 3,
  captivePortal: 1,
};

/** Injects a random fault into each of one phone's requests. */
export class UnreliableNetwork {
  private readonly random: SeededRandom;
  private readonly history: History;
  private readonly openRequests = new Set<Promise<unknown>>();

  constructor(random: SeededRandom, history: History) {
    this.random = random;
    this.history = history;
  }

  async handleExchange({ forwardRequest }: Exchange): Promise<HttpResponse> {
    const outcome = this.random.pickWeightedKey(OUTCOME_WEIGHTS);
    const delayMs = this.random.getInteger(MAX_DELAY_MS);
    this.history.countEvent(outcome);
    switch (outcome) {
      case 'deliveredRequest':
        return this.trackRequest(forwardRequest());
      case 'delayedResponse':
        return delay(delayMs, await this.trackRequest(forwardRequest()));
      case 'captivePortal':
        return { status: 200, headers: { 'content-type': 'text/html' }, body: '<html></html>' };
      case 'droppedResponse':
        await this.trackRequest(forwardRequest());
        break;
      case 'delayedRequest':
        this.trackRequest(delay(delayMs).then(() => forwardRequest())).catch(() => {});
        break;
      case 'droppedRequest':
        break;
    }
    throw new NetworkError(outcome);
  }

  /** Includes the requests that no phone is waiting for. */
  async waitForOpenRequests(): Promise<void> {
    await Promise.allSettled(this.openRequests);
  }

  private trackRequest(response: Promise<HttpResponse>): Promise<HttpResponse> {
    this.openRequests.add(response);
    return response.finally(() => this.openRequests.delete(response));
  }
}
