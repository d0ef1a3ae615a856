import { getPastTime, getRecentTime, getUpcomingTime } from '../../planning/calendar.js';
import type { RecordPlan } from '../../planning/plans.js';
import {
  buildCompletionTest,
  buildConcealedWork,
  buildFirstPiece,
  buildInspectionRequest,
  planPhoto,
} from '../../planning/recordContent.js';
import { getWorkItem } from '../../planning/workItems.js';
import {
  BORE_CHECKPOINTS,
  BORED_PILE,
  PIER_COLUMN,
  PIER_FOOTING,
  REBAR_CHECKPOINTS,
} from '../processes/bridges.js';
import { BEDDING_CHECKPOINTS, PIPE_CULVERT } from '../processes/culverts.js';
import { EMBANKMENT_FILL } from '../processes/earthworks.js';
import { STABILIZED_BASE } from '../processes/pavement.js';
import { TEAMS } from '../teams.js';
import { getPierRange, STONE_VALLEY_PILES, UNITS } from './units.js';

function planResubmittedFirstPiece(): RecordPlan {
  const sectionSizes = [1604, 1596, 1611, 1623, 1600];
  const conclusion = 'The form and pour rate give a true column. We propose them for all piers.';
  return {
    workItem: getWorkItem(UNITS, 'Pier columns'),
    range: getPierRange(3),
    title: 'Pier column 3-1',
    description:
      'First column of the bridge: 1.6 m in diameter and 9.4 m high, poured in one lift.',
    occurredAt: getPastTime(1, 9, 30),
    content: buildFirstPiece('firstPiece', PIER_COLUMN, TEAMS.bridge1, {
      failures: { 'Surface free of honeycombing': 'Small patch at 1.2 m, north face' },
      readings: { 'Section size': sectionSizes, Verticality: [8, 11, 22, 9, 6] },
      conclusion,
    }),
    files: [
      planPhoto('pier', 'Pier 3 from the south bank'),
      planPhoto('rebar', 'Cage before closing the form'),
      planPhoto('base', 'Honeycombing on the north face'),
      planPhoto('pier'),
    ],
    laterActions: [
      {
        action: 'return',
        at: getPastTime(1, 14, 40),
        comment:
          'Repair the honeycombing on the north face and add photos of the repair. Check the 22 mm plumb reading again.',
      },
      {
        action: 'submit',
        at: getRecentTime(2.2),
        comment: 'Repaired with the approved mortar and surveyed again. Photos added.',
        content: buildFirstPiece('firstPiece', PIER_COLUMN, TEAMS.bridge1, {
          readings: { 'Section size': sectionSizes, Verticality: [8, 11, 12, 9, 6] },
          conclusion,
        }),
        files: [planPhoto('pier', 'North face after the repair'), planPhoto('pier')],
      },
    ],
  };
}

/** The records that wait for a supervisor's decision. */
export function planSubmittedRecords(): RecordPlan[] {
  return [
    planResubmittedFirstPiece(),
    {
      workItem: getWorkItem(UNITS, 'Pier footings'),
      range: getPierRange(4),
      title: 'Pier 4 footing rebar',
      description:
        'Both mats and the column starter bars are fixed to D-02. Concrete is ordered for tomorrow morning.',
      occurredAt: getRecentTime(4),
      content: buildConcealedWork(PIER_FOOTING, 'C35 footing concrete', REBAR_CHECKPOINTS),
      files: [
        planPhoto('rebar', 'Bottom mat at 150 mm centres'),
        planPhoto('rebar', 'Laps on the east side'),
        planPhoto('rebar'),
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Earth fill 15'),
      range: [9200, 9400],
      title: 'Earthworks 2, lift 1',
      description: 'The team’s first lift, in the same sandstone as the trial section.',
      occurredAt: getRecentTime(3.8),
      content: buildFirstPiece('teamFirstPiece', EMBANKMENT_FILL, TEAMS.earthworks2, {
        parameters: { Passes: '7' },
        readings: { Level: [-4, 2, -9, 6, -1] },
        problems: [
          {
            problem: 'The fill was 1.5% drier than in the trial.',
            treatment: 'Watered it and added a seventh pass.',
          },
        ],
        conclusion: 'The team reaches the sample’s compaction with one more pass.',
      }),
      files: [
        planPhoto('embankment', 'Lift 1 after rolling'),
        planPhoto('base', 'Surface at K9+300'),
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Base course 3'),
      title: 'Base course 3 completion',
      description:
        'Handover survey of both carriageways. The top is high over about 15 m at K3+420, above the box culvert.',
      occurredAt: getRecentTime(2.6),
      content: buildCompletionTest(STABILIZED_BASE, { Thickness: 203, 'Top level': 13 }),
      files: [planPhoto('base', 'High spot at K3+420')],
    },
    {
      workItem: getWorkItem(UNITS, 'Pipe culvert 7'),
      title: 'Culvert 7 pipe bedding',
      description: '17 pipes laid on 30 cm of compacted gravel. Ready for backfill.',
      occurredAt: getRecentTime(2),
      content: buildConcealedWork(PIPE_CULVERT, 'Granular backfill', BEDDING_CHECKPOINTS),
    },
    {
      workItem: STONE_VALLEY_PILES,
      range: [14240, 14240],
      title: 'Pile 1-3 before concreting',
      description:
        'Bored to 24.2 m, 3.4 m into sandstone. Please check the depth and sediment before we lower the cage.',
      occurredAt: getRecentTime(1.4),
      content: buildInspectionRequest(BORED_PILE, getUpcomingTime(16), BORE_CHECKPOINTS),
      files: [planPhoto('rebar', 'Cage ready beside the bore')],
    },
  ];
}
