import { ACCOUNT_REQUEST_BUILDERS } from './accountRequests.js';
import { callOperation, type ApiRequest } from './apiRequest.js';
import { PROJECT_REQUEST_BUILDERS } from './projectRequests.js';
import { RECORD_REQUEST_BUILDERS } from './recordRequests.js';
import type { SampleProject } from './sampleProject.js';

const REQUEST_BUILDERS = {
  ...ACCOUNT_REQUEST_BUILDERS,
  ...PROJECT_REQUEST_BUILDERS,
  ...RECORD_REQUEST_BUILDERS,
};

/** Returns the valid request from which the access tests, property tests and benchmark start. */
export async function buildSampleRequest(
  project: SampleProject,
  operationId: string,
): Promise<ApiRequest> {
  const buildRequest = REQUEST_BUILDERS[operationId];
  if (!buildRequest) {
    throw new Error(`dev/requests has no request builder for operationId ${operationId}`);
  }
  return buildRequest(project);
}

export async function runSampleRequest<Result>(
  project: SampleProject,
  operationId: string,
): Promise<Result> {
  return callOperation(project.apiUrl, operationId, await buildSampleRequest(project, operationId));
}
