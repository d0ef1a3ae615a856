import type { ErrorCode } from '../../../src/shared/domain/models';
import { ApiError } from '../../../src/shared/infrastructure/api/errors';
import type { HttpResponse } from '../../fake-server/http';
import { computeSha256 } from '../../support/sampleFiles';
import { type ContractProject, createContractProject } from './createContractProject';
import { type ContractServer, createFakeServer, realServer } from './servers';

type Scenario = (project: ContractProject) => Promise<unknown>;
type Outcome = 'success' | ErrorCode;

export type ContractCase = [description: string, outcome: Outcome, scenario: Scenario];

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]{12}Z/g;

function readBody({ body }: HttpResponse): unknown {
  return typeof body === 'string' ? JSON.parse(body || 'null') : computeSha256(body);
}

/** Omits what a client treats as opaque, and sorts keys so that ids are numbered in one order. */
function normalizeProperty(key: string, value: unknown): unknown {
  if (['message', 'nextCursor', 'options', 'token'].includes(key)) return typeof value;
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  if (key === 'fields') return Object.keys(value);
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => first.localeCompare(second)),
  );
}

function normalizeResponses(responses: object[]): unknown {
  const text = JSON.stringify(responses, normalizeProperty);
  const ids = [...new Set(text.match(UUID_PATTERN))];
  return JSON.parse(
    text
      .replace(UUID_PATTERN, id => `id-${ids.indexOf(id)}`)
      .replace(TIMESTAMP_PATTERN, 'timestamp'),
  );
}

async function runScenario(server: ContractServer, scenario: Scenario) {
  const responses: object[] = [];
  const project = await createContractProject<ContractServer>({
    signIn: (email, profile) => server.signIn(email, profile),
    getSignInCode: email => server.getSignInCode(email),
    async handleRequest(request) {
      const response = await server.handleRequest(request);
      responses.push({
        request: `${request.method} ${request.url.replace(/\?.*/, '')}`,
        status: response.status,
        serverTime: response.headers['x-server-time'],
        body: readBody(response),
      });
      return response;
    },
  });

  let outcome: Outcome = 'success';
  try {
    await scenario(project);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    outcome = error.code;
  }
  return { outcome, responses: normalizeResponses(responses) };
}

/** Returns the scenario's outcome, after asserting that each fake response equals the real one. */
export async function runOnBothServers(scenario: Scenario): Promise<Outcome> {
  const realRun = await runScenario(realServer, scenario);
  const fakeRun = await runScenario(createFakeServer(), scenario);
  expect(fakeRun).toEqual(realRun);
  return realRun.outcome;
}
