import {
  getDraggedCursor,
  getExactCursor,
  getNewRecordPosition,
  getSteppedFraction,
} from '../domain/routeCursor';
import { selectNearestUnits } from '../domain/routeLines';

const ROAD = { fromMeters: 0, toMeters: 48_000 };

it('covers the whole cell when its edge is touched', () => {
  const cursor = getDraggedCursor(7_010 / ROAD.toMeters, ROAD);

  expect(cursor).toEqual({ meters: 7_010, fromMeters: 6_510, toMeters: 8_000 });
});

it('lets a screen reader step along a short ramp', () => {
  const ramp = { fromMeters: 0, toMeters: 120 };

  expect(getDraggedCursor(getSteppedFraction(50, 1, ramp), ramp).meters).toBe(60);
});

describe('a new record', () => {
  const culvert = { id: 'culvert', fromMeters: 7_380, toMeters: 7_380 };

  it('starts on the only work item near the cursor', () => {
    expect(getNewRecordPosition(getExactCursor(7_200), [culvert])).toEqual({
      meters: 7_380,
      workItemId: 'culvert',
    });
  });

  it('has no work item when several lie there', () => {
    expect(getNewRecordPosition(getExactCursor(7_380), [culvert, { id: 'fill', ...ROAD }])).toEqual(
      {
        meters: 7_380,
      },
    );
  });
});

it('gives a lane to the bridge at the cursor before a unit that spans the road', () => {
  const units = [
    { id: '1', name: 'Subgrade', ...ROAD },
    { id: '2', name: 'Pavement', ...ROAD },
    { id: '3', name: 'West Bridge', fromMeters: 1_000, toMeters: 1_200 },
    { id: '4', name: 'East Bridge', fromMeters: 7_300, toMeters: 7_500 },
  ];

  expect(selectNearestUnits(units, 7_380, 2).map(unit => unit.name)).toEqual([
    'Subgrade',
    'East Bridge',
  ]);
});
