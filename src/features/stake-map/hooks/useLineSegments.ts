import type { RouteLine } from '../domain/routeLines';
import type { StripSegment } from '../domain/stripSegments';
import { getLineSegments } from '../infrastructure/stripQueries';
import { useQueuedQuery } from './useQueuedQuery';

export function useLineSegments(line: RouteLine): StripSegment[] {
  return (
    useQueuedQuery(['lineSegments', line], database => getLineSegments(database, line)).data ?? []
  );
}
