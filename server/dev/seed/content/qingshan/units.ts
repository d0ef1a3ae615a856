import type { LotPlan, WorkItemPlan } from '../../planning/plans.js';
import { listRanges, type StakeRange } from '../../planning/stakes.js';
import { planGroup, planItem, planNumberedItems } from '../../planning/workItems.js';
import { BORED_PILE, PIER_COLUMN, PIER_FOOTING } from '../processes/bridges.js';
import { BOX_CULVERT, PIPE_CULVERT } from '../processes/culverts.js';
import { EMBANKMENT_FILL } from '../processes/earthworks.js';
import { ASPHALT_COURSE, GUARDRAIL, STABILIZED_BASE } from '../processes/pavement.js';

const MILL_CREEK: StakeRange = [7320, 7500];
const MILL_CREEK_SPAN_METERS = 20;
const STONE_VALLEY: StakeRange = [14200, 14520];
const ORCHARD_ROAD: StakeRange = [16840, 16920];

const FILL_RANGES = [
  ...listRanges(0, 620, 1250, 1900, 2500, 3200, 3850, 4600, 5200, 5900, 6600, 7320),
  ...listRanges(7500, 8100, 8650, 9200, 9800, 10400, 11000, 11600, 12300, 12950, 13600, 14200),
  ...listRanges(14520, 15100, 15700, 16300, 16900, 17450, 18000, 18600),
];
const FILL_START_DAYS_AGO = [
  140, 134, 126, 119, 110, 102, 95, 150, 86, 78, 69, 58, 49, 39, 5, 31, 14, 28, 21, 8,
];
const PAVEMENT_RANGES = [
  ...listRanges(0, 1250, 2500, 3850, 5200, 6300, 7320),
  ...listRanges(7500, 8650, 9800, 11000, 12300, 13300, 14200),
  ...listRanges(14520, 15700, 16900, 17800, 18600),
];
const ROADSIDE_RANGES = listRanges(0, 1250, 3200, 5200, 7320, 10400, 11000, 14200, 16300, 18600);

function listCulvertRanges(...stakes: number[]): StakeRange[] {
  return stakes.map(stake => [stake, stake + 30]);
}

export function getPierRange(pierNumber: number): StakeRange {
  const stake = MILL_CREEK[0] + pierNumber * MILL_CREEK_SPAN_METERS;
  return [stake, stake];
}

const MILL_CREEK_PILES = [3, 5, 6, 7, 2, 1, 4, 8].flatMap((pierNumber, pierIndex) =>
  [1, 2].map((pileNumber): LotPlan => ({
    name: `Pile ${pierNumber}-${pileNumber}`,
    range: getPierRange(pierNumber),
    // The very first pile is the trial pile, which is tested before the others start.
    startDaysAgo: pierIndex === 0 && pileNumber === 1 ? 108 : 94 - pierIndex * 8 - pileNumber * 3,
  })),
);

function planFootingLot(pierNumber: number, startDaysAgo: number): LotPlan {
  return { name: `Pier ${pierNumber} footing`, range: getPierRange(pierNumber), startDaysAgo };
}

function planRamp(alignment: string, length: number, fillStartDaysAgo: number[]): WorkItemPlan {
  const name = `Ramp ${alignment}`;
  const items = [
    ...planNumberedItems(
      `${name} fill`,
      listRanges(0, 240, length),
      EMBANKMENT_FILL,
      fillStartDaysAgo,
    ),
    planItem(`${name} culvert`, [120, 140], PIPE_CULVERT),
    planItem(`${name} base course`, [0, length], STABILIZED_BASE),
  ];
  return {
    ...planGroup(
      'subunit',
      name,
      items.map(item => ({ ...item, alignment })),
    ),
    alignment,
  };
}

export const STONE_VALLEY_PILES: WorkItemPlan = {
  ...planItem('Viaduct piles', STONE_VALLEY, BORED_PILE),
  lots: [
    { name: 'Pile 0-1', range: [14200, 14200], startDaysAgo: 13 },
    { name: 'Pile 0-2', range: [14200, 14200], startDaysAgo: 8 },
    { name: 'Pile 0-3', range: [14200, 14200], startDaysAgo: 5 },
    { name: 'Pile 1-4', range: [14240, 14240], startDaysAgo: 3 },
  ],
};

export const UNITS: WorkItemPlan[] = [
  planGroup('unit', 'Subgrade', [
    planGroup(
      'subunit',
      'Earthworks',
      planNumberedItems('Earth fill', FILL_RANGES, EMBANKMENT_FILL, FILL_START_DAYS_AGO),
    ),
  ]),
  planGroup('unit', 'Mill Creek Bridge', [
    planGroup('subunit', 'Substructure', [
      { ...planItem('Bored piles', MILL_CREEK, BORED_PILE), lots: MILL_CREEK_PILES },
      {
        ...planItem('Pier footings', MILL_CREEK, PIER_FOOTING),
        lots: [
          planFootingLot(3, 42),
          planFootingLot(5, 28),
          planFootingLot(6, 22),
          planFootingLot(7, 15),
          planFootingLot(2, 9),
          planFootingLot(1, 7),
          planFootingLot(4, 3),
        ],
      },
      planItem('Pier columns', MILL_CREEK, PIER_COLUMN),
      planItem('Cap beams', MILL_CREEK),
    ]),
    planGroup('subunit', 'Superstructure', [
      planItem('Precast beams', MILL_CREEK),
      planItem('Deck and parapets', MILL_CREEK),
    ]),
  ]),
  planGroup('unit', 'Structures', [
    planGroup(
      'subunit',
      'Box culverts',
      planNumberedItems(
        'Box culvert',
        listCulvertRanges(1120, 3420, 5480, 9950, 12400, 15350, 17700),
        BOX_CULVERT,
        [146, 116, 92, 52, 17],
      ),
    ),
    planGroup('subunit', 'Stone Valley Viaduct', [
      STONE_VALLEY_PILES,
      planItem('Viaduct footings', STONE_VALLEY, PIER_FOOTING),
      planItem('Viaduct columns', STONE_VALLEY, PIER_COLUMN),
      planItem('Viaduct beams', STONE_VALLEY),
    ]),
    planGroup('subunit', 'Orchard Road Overpass', [
      planItem('Overpass piles', ORCHARD_ROAD, BORED_PILE),
      planItem('Overpass columns', ORCHARD_ROAD, PIER_COLUMN),
      planItem('Overpass deck', ORCHARD_ROAD),
    ]),
  ]),
  planGroup('unit', 'Pavement', [
    planGroup(
      'subunit',
      'Base',
      planNumberedItems('Base course', PAVEMENT_RANGES, STABILIZED_BASE, [48, 33, 16, 11, 2]),
    ),
    planGroup(
      'subunit',
      'Surfacing',
      planNumberedItems('Asphalt course', PAVEMENT_RANGES, ASPHALT_COURSE, [15, 6]),
    ),
  ]),
  planGroup('unit', 'Drainage', [
    planGroup(
      'subunit',
      'Pipe culverts',
      planNumberedItems(
        'Pipe culvert',
        listCulvertRanges(480, 2160, 4050, 6240, 8380, 11320, 13150, 13880, 15900, 17180, 18250),
        PIPE_CULVERT,
        [138, 118, 96, 74, 50, 27, 3],
      ),
    ),
    planGroup('subunit', 'Side drains', planNumberedItems('Side drain', ROADSIDE_RANGES)),
  ]),
  planGroup('unit', 'Safety works', [
    planGroup('subunit', 'Guardrails', planNumberedItems('Guardrail', ROADSIDE_RANGES, GUARDRAIL)),
    planGroup('subunit', 'Road markings', planNumberedItems('Road marking', ROADSIDE_RANGES)),
    planGroup('subunit', 'Fencing', planNumberedItems('Boundary fence', ROADSIDE_RANGES)),
  ]),
  {
    ...planGroup('unit', 'Qingshan Interchange', [
      planRamp('A', 520, [46, 24]),
      planRamp('B', 460, [12]),
    ]),
    // The interchange's range on the main line; its ramps count from their own zero.
    range: [11600, 12300],
  },
];
