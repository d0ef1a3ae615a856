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

function isRefusal(error) {
  return error.code === '42501' || (error.code === 'KP000' && error.detail.includes('"not_found"'));
}

async function isAllowed(caller, attempt) {
  try {
    return await caller.runTransaction(async transaction => {
      await transaction.raw('savepoint attempt');
      const hasEffect = await attempt(transaction);
      await transaction.raw('rollback to savepoint attempt');
      return hasEffect;
    });
  } catch (error) {
    if (isRefusal(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * Runs `attempt` as each caller and rolls it back. Asserts that it returns a truthy value for
 * `allowedNames`, and that it returns a falsy one or is refused for all others.
 */
export async function expectAllowedCallers(callers, allowedNames, attempt) {
  const actualNames = [];
  for (const [name, caller] of Object.entries(callers)) {
    if (await isAllowed(caller, attempt)) {
      actualNames.push(name);
    }
  }
  expect(actualNames.sort()).toEqual(allowedNames.toSorted());
}
