import { useState } from 'react';

import { getExactCursor, type RouteCursor } from '../domain/routeCursor';
import { getLineKey, type RouteLine, type RouteUnit } from '../domain/routeLines';
import type { RouteLayout } from '../infrastructure/routeQueries';
import { getStakeContents, type StakeContents } from '../infrastructure/stakeQueries';
import { useQueuedQuery } from './useQueuedQuery';

export interface RoutePosition {
  /** The lines that have work items. */
  lines: RouteLine[];
  line: RouteLine;
  units: RouteUnit[];
  cursor: RouteCursor;
  contents: StakeContents | undefined;
  selectLine: (line: RouteLine) => void;
  setCursor: (cursor: RouteCursor) => void;
}

export function useRoutePosition({
  mainLine,
  mainLineUnits,
  ramps,
  initialMeters,
}: RouteLayout): RoutePosition {
  const lines = mainLineUnits.length > 0 ? [mainLine, ...ramps] : ramps;
  const [firstLine = mainLine] = lines;
  const getInitialCursor = ({ ramp, fromMeters }: RouteLine): RouteCursor =>
    getExactCursor(ramp ? fromMeters : initialMeters);
  const [lineKey, setLineKey] = useState(getLineKey(firstLine));
  const [cursor, setCursor] = useState(getInitialCursor(firstLine));
  const line = lines.find(candidate => getLineKey(candidate) === lineKey) ?? firstLine;
  const { data: contents } = useQueuedQuery(
    ['stakeContents', line, cursor],
    database => getStakeContents(database, line, cursor),
    { shouldKeepPreviousData: true },
  );

  return {
    lines,
    line,
    units: line.ramp
      ? [{ ...line, id: line.ramp.unitId, name: line.ramp.unitName }]
      : mainLineUnits,
    cursor,
    contents,
    selectLine: selectedLine => {
      setLineKey(getLineKey(selectedLine));
      setCursor(getInitialCursor(selectedLine));
    },
    setCursor,
  };
}
