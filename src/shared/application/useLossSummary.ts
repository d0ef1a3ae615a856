import { getLossSummary, type LossSummary } from '../infrastructure/sync/lostCopies';
import { useLocalQuery } from './useLocalQuery';

/** What the phone still has of the data that a server restore lost. */
export function useLossSummary(): LossSummary {
  const { data } = useLocalQuery(['lossSummary'], getLossSummary);
  return data ?? { lostCount: 0, isAcknowledged: true };
}
