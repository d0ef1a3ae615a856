import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { RouteLine } from '../domain/routeLines';
import type { StripSegment } from '../domain/stripSegments';
import { getLineSegments } from '../infrastructure/stripQueries';

export function useLineSegments(line: RouteLine): StripSegment[] {
  return (
    useLocalQuery(['lineSegments', line], database => getLineSegments(database, line)).data ?? []
  );
}
