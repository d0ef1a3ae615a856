import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { roleSchema, type Role } from './schemas.js';

/** Returns the caller's role, or null for a non-member. */
export function findRole(transaction: Knex.Transaction, projectId: string): Promise<Role | null> {
  return selectValue(transaction, 'app.get_role(?)', [projectId]);
}

/**
 * Returns the caller's role; throws 404 for a non-member and 403 outside `allowedRoles`.
 * The policies enforce the same, but a refused SELECT, UPDATE or DELETE only matches no rows.
 */
export async function requireRole(
  transaction: Knex.Transaction,
  projectId: string,
  allowedRoles: Role[] = roleSchema.options,
): Promise<Role> {
  const role = await findRole(transaction, projectId);
  if (role === null) {
    throw createNotFoundError('project', projectId);
  }
  if (!allowedRoles.includes(role)) {
    throw new ApiError('forbidden', `role must be ${allowedRoles.join(' or ')}, is ${role}`);
  }
  return role;
}
