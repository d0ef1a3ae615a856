import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect } from 'vitest';
import { OPERATIONS } from '../../dev/requests/apiRequest.js';
import { signInWithoutCode } from '../../dev/signInWithoutCode.js';
import { apiErrorBodySchema } from '../../src/http/errors.js';
import { apiUrl, ownerDatabase, services } from './testServer.js';

function findResponseSchema(method, url) {
  return OPERATIONS.find(
    operation =>
      operation.method === method &&
      new RegExp(`^${operation.path.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(url),
  )?.response;
}

/** Parsing adds defaults and strips unknown fields, so equality proves the exact shape. */
function assertMatchesSchema(method, url, response) {
  const schema = response.ok ? findResponseSchema(method, url) : apiErrorBodySchema;
  if (schema) {
    expect(response.body).toEqual(schema.parse(response.body));
  }
}

/** Each method returns a supertest request whose response is checked against the route's schema. */
export function createClient(token, urlOrApp = apiUrl) {
  function sendRequest(method, url, body) {
    const request = supertest(urlOrApp)[method](url);
    return request
      .set(token ? { Authorization: `Bearer ${token}` } : {})
      .send(body)
      .expect(response => assertMatchesSchema(method, url, response));
  }

  return {
    get: url => sendRequest('get', url),
    put: (url, body) => sendRequest('put', url, body),
    post: (url, body) => sendRequest('post', url, body),
    patch: (url, body) => sendRequest('patch', url, body),
    delete: url => sendRequest('delete', url),
  };
}

export const anonymous = createClient();

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a signed-in client that can also call the database directly, as `kilopost_app`. */
export async function createUser(email = generateEmail()) {
  const { token, user } = await signInWithoutCode(ownerDatabase, services.authSecret, email);

  function runTransaction(callback) {
    return services.database.transaction(async transaction => {
      await transaction.raw("select set_config('app.user_id', ?, true)", [user.id]);
      return callback(transaction);
    });
  }

  return {
    ...createClient(token),
    id: user.id,
    email,
    token,
    runTransaction,
    executeSql: (sql, bindings = []) =>
      runTransaction(transaction => transaction.raw(sql, bindings)),
  };
}

/** Asserts a response's status and error code. */
export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

/** Asserts that a response is a validation failure on exactly these fields. */
export function expectFieldErrors(response, ...paths) {
  expectError(response, 422, 'validation_failed');
  expect(Object.keys(response.body.fields).sort()).toEqual(paths.sort());
}
