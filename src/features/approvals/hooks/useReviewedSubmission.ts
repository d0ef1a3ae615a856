import { useState } from 'react';

import { canDecide, type RecordDetail } from '../domain/recordDetail';

export interface ReviewedSubmission {
  /** Whether a pull has replaced the submission or reply that the user was reviewing. */
  hasUnreviewedChange: boolean;
  /** Starts a new review with the next submission on which the user can decide. */
  restartReview: () => void;
}

/**
 * Tracks the first submission or reply that the screen showed with a decision on offer. It compares
 * action ids, because a server that was restored from a backup assigns the same versions again.
 */
export function useReviewedSubmission(detail: RecordDetail | null): ReviewedSubmission {
  const decidableId = detail && canDecide(detail) ? detail.record?.actions.at(-1)?.id : undefined;
  const [reviewedId, setReviewedId] = useState(decidableId);
  if (!reviewedId && decidableId) setReviewedId(decidableId);

  return {
    hasUnreviewedChange: decidableId !== undefined && decidableId !== reviewedId,
    restartReview: () => setReviewedId(undefined),
  };
}
