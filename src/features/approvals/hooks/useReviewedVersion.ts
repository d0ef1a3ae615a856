import { useState } from 'react';

import type { RecordDetail } from '../domain/recordDetail';

interface ReviewedVersion {
  /** Whether a pull has replaced the submission or reply that the user was reviewing. */
  hasUnreviewedChange: boolean;
  /** Starts a new review with the next version on which the user can decide. */
  restartReview: () => void;
}

/** Tracks the first version that the screen showed with a decision on offer. */
export function useReviewedVersion({ record, allowedActions }: RecordDetail): ReviewedVersion {
  // Every status that awaits a decision allows `return`.
  const decidableVersion = record && allowedActions.includes('return') ? record.version : null;
  const [reviewedVersion, setReviewedVersion] = useState(decidableVersion);
  if (reviewedVersion === null && decidableVersion !== null) setReviewedVersion(decidableVersion);

  return {
    hasUnreviewedChange: decidableVersion !== null && decidableVersion !== reviewedVersion,
    restartReview: () => setReviewedVersion(null),
  };
}
