import { expect } from 'vitest';

/** Asserts that a grant, a policy or a role check refuses the statement with SQLSTATE 42501. */
export async function expectPermissionDenied(statement) {
  await expect(statement).rejects.toMatchObject({ code: '42501' });
}

/** Asserts that the statement fails in `app.raise_error` with this code of the API's catalogue. */
export async function expectRuleViolation(statement, errorCode) {
  await expect(statement).rejects.toMatchObject({
    code: 'KP000',
    detail: expect.stringContaining(`"code": "${errorCode}"`),
  });
}

/** A policy that refuses a SELECT, UPDATE or DELETE raises nothing: the statement matches no row. */
export async function expectRowCount(statement, expectedCount) {
  expect((await statement).rowCount).toBe(expectedCount);
}
