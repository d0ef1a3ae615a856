import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { MeasurementValues } from '../domain/measurementForm';
import { type CellPosition, getNextCell } from '../domain/readingCells';

/** Stable across renders, so that passing it re-renders no memoized cell. */
export interface CellNavigation {
  /** Null leaves no cell active, without closing the keyboard. */
  activateCell: (position: CellPosition | null) => void;
  advanceFromCell: (position: CellPosition) => void;
  finishEntry: () => void;
}

/** Tracks the reading that is being typed, until the keyboard closes. */
export function useActiveCell(measurements: MeasurementValues[]): {
  activeCell: CellPosition | null;
  cellNavigation: CellNavigation;
} {
  const [activeCell, setActiveCell] = useState<CellPosition | null>(null);
  const latestMeasurements = useRef(measurements);

  useLayoutEffect(() => {
    latestMeasurements.current = measurements;
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setActiveCell(null));
    return () => subscription.remove();
  }, []);

  const cellNavigation = useMemo<CellNavigation>(() => {
    const finishEntry = (): void => {
      setActiveCell(null);
      Keyboard.dismiss();
    };
    const advanceFromCell = (position: CellPosition): void => {
      const nextCell = getNextCell(latestMeasurements.current, position);
      if (nextCell) setActiveCell(nextCell);
      else finishEntry();
    };
    return { activateCell: setActiveCell, advanceFromCell, finishEntry };
  }, []);

  return { activeCell, cellNavigation };
}
