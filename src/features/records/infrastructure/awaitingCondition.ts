import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import { recordSummaryTable } from '../../../shared/infrastructure/database/schema';

/** Matches the record summaries on which the user must act next. */
export function createAwaitingCondition(
  role: 'contractor' | 'supervisor',
  userId: string,
): SQL | undefined {
  const { createdBy, lastActorId, status } = recordSummaryTable;
  if (role === 'contractor') {
    return and(
      inArray(status, ['issued', 'returned']),
      or(ne(status, 'returned'), eq(createdBy, userId)),
    );
  }
  // Nobody decides on a submission or a reply that they wrote as a contractor.
  return and(inArray(status, ['submitted', 'replied']), ne(lastActorId, userId));
}
