import type { Knex } from 'knex';
import type { ProfileInput, User } from './schemas.js';

export async function getCurrentUser(transaction: Knex.Transaction): Promise<User> {
  return transaction('users')
    .whereRaw('id = app.get_user_id()')
    .first<User>(
      'id',
      'email',
      'display_name as displayName',
      'organisation',
      'created_at as createdAt',
      transaction.raw('app.can_create_projects() as "canCreateProjects"'),
      'language',
      'is_digest_enabled as isDigestEnabled',
    );
}

export async function updateProfile(
  transaction: Knex.Transaction,
  input: ProfileInput,
): Promise<User> {
  if (Object.keys(input).length > 0) {
    await transaction('users').whereRaw('id = app.get_user_id()').update({
      display_name: input.displayName,
      organisation: input.organisation,
      language: input.language,
      is_digest_enabled: input.isDigestEnabled,
    });
  }
  return getCurrentUser(transaction);
}
