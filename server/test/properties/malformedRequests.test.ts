import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getOperation, sendRequest } from '../../dev/requests/apiRequest.js';
import { buildSampleRequest } from '../../dev/requests/index.js';
import { buildRecordRequest } from '../../dev/requests/recordRequests.js';
import { apiErrorBodySchema } from '../../src/http/errors.js';
import { replaceField } from '../support/fieldPaths.js';
import { createProjectFixture } from '../support/projects.js';
import { createSampleProject } from '../support/sampleProjects.js';
import { apiUrl } from '../support/testServer.js';
import { getMalformedValues } from './malformedValues.js';
import { OPERATION_VARIANTS } from './openApiFields.js';

// A longer search: PROPERTY_SEED=7 PROPERTY_RUNS_PER_FIELD=100 npm test -- properties
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS_PER_FIELD ?? 3);
const TIMEOUT_MS = RUNS_PER_FIELD * 20_000;

const project = createSampleProject(await createProjectFixture());

/** Parsing adds defaults and strips unknown fields, so equality proves the exact shape. */
function expectDocumentedResponse(operationId, { status, bytes }) {
  expect(status).toBeLessThan(500);
  const schema = status < 300 ? getOperation(operationId).response : apiErrorBodySchema;
  if (schema) {
    const body = JSON.parse(bytes);
    expect(body).toEqual(schema.parse(body));
  }
}

it.for(OPERATION_VARIANTS.map(variant => [variant.recordType ?? variant.operationId, variant]))(
  'answers a malformed %s request within its schema, and never with a 5xx',
  { timeout: TIMEOUT_MS },
  async ([, { operationId, recordType, fields }]) => {
    const buildValidRequest = () =>
      recordType
        ? buildRecordRequest(project, recordType)
        : buildSampleRequest(project, operationId);
    let validRequest = await buildValidRequest();

    for (const [fieldIndex, field] of fields.entries()) {
      const { arbitrary, examples } = getMalformedValues(field, validRequest);
      // The path is an argument so that a counterexample names it.
      const property = fc.asyncProperty(fc.constant(field.path), arbitrary, async (path, value) => {
        const request = replaceField(validRequest, path, value);
        const response = await sendRequest(apiUrl, operationId, request);
        if (response.status < 300) {
          validRequest = await buildValidRequest();
        }
        expectDocumentedResponse(operationId, response);
      });

      await fc.assert(property, {
        seed: SEED + fieldIndex,
        numRuns: examples.length + RUNS_PER_FIELD,
        examples: examples.map(value => [field.path, value]),
      });
    }
  },
);
