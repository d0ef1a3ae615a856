import { and, eq } from 'drizzle-orm';

import type { Member } from '../../../shared/domain/models';
import { compareNames } from '../../../shared/domain/names';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { memberTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { getMemberName, type LocalMember } from '../domain/memberRules';

/** Returns the active and invited members by name, with the changes that are waiting to upload. */
export function listMembers(database: LocalDatabase, projectId: string): LocalMember[] {
  const serverCopies = database
    .select()
    .from(memberTable)
    .where(eq(memberTable.projectId, projectId))
    .all();
  // Removal is final, so a queued role change must not bring a member back.
  const removedIds = new Set(
    serverCopies.filter(({ status }) => status === 'removed').map(({ id }) => id),
  );
  return applyQueuedWrites(database, { entity: 'member', projectId }, serverCopies)
    .filter(({ id }) => !removedIds.has(id))
    .sort((first, second) => compareNames(getMemberName(first), getMemberName(second)));
}

/** Returns the user's active membership, or else a removed one, as the server has it. */
export function findMemberByUserId(
  database: LocalDatabase,
  projectId: string,
  userId: string,
): Member | null {
  const memberships = database
    .select()
    .from(memberTable)
    .where(and(eq(memberTable.projectId, projectId), eq(memberTable.userId, userId)))
    .all();
  return memberships.find(member => member.status === 'active') ?? memberships[0] ?? null;
}
