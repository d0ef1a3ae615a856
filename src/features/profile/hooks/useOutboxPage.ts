import { useState } from 'react';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import { getOutboxPage, type OutboxPage } from '../infrastructure/outboxQueries';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

export interface ExpandableOutboxPage extends OutboxPage {
  showMore: () => void;
}

/** Returns null until the first result is read. */
export function useOutboxPage(states: OutboxState[]): ExpandableOutboxPage | null {
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const { data: page } = useLocalQuery(
    ['outboxPage', states, limit],
    database => getOutboxPage(database, states, limit),
    { shouldKeepPreviousData: true },
  );
  return page ? { ...page, showMore: () => setLimit(limit + ADDED_ROW_COUNT) } : null;
}
