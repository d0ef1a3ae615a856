import { getEndOfDay, getPastTime, getRecentTime } from '../../planning/calendar.js';
import type { RecordPlan } from '../../planning/plans.js';
import {
  buildInstruction,
  buildPatrol,
  buildStandby,
  planPhoto,
} from '../../planning/recordContent.js';
import { getWorkItem } from '../../planning/workItems.js';
import { POUR_CHECKPOINTS } from '../processes/bridges.js';
import { getPierRange, UNITS } from './units.js';

const CLOSED_INSTRUCTIONS = [
  {
    daysAgo: 121,
    workItemName: 'Earth fill 3',
    title: 'Remove oversize stone from the fill',
    description: 'Boulders of up to 40 cm were being rolled into lift 2.',
    requirement: 'Pick out all stone over 20 cm and screen the fill at the borrow pit.',
    reply: 'Stone removed and the lift rolled again. A screen now stands at the pit.',
  },
  {
    daysAgo: 84,
    workItemName: 'Bored piles',
    title: 'Store pile cages off the ground',
    description: 'Two finished cages were lying in mud beside pier 5.',
    requirement: 'Clean both cages, and store all reinforcement on sleepers and under cover.',
    reply: 'Cages wire-brushed and moved onto sleepers under tarpaulins.',
  },
  {
    daysAgo: 63,
    workItemName: 'Box culvert 3',
    title: 'Backfill both sides evenly',
    description: 'The backfill was 1.2 m higher on the north side of the barrel.',
    requirement:
      'Stop on the north side until the south side is level with it, and check the walls for cracks.',
    reply: 'Both sides are level now. We found no cracks.',
  },
  {
    daysAgo: 27,
    workItemName: 'Base course 2',
    title: 'Keep lorries off the curing base',
    description: 'Tyre marks were found on base that was five days old.',
    requirement:
      'Close both ends with barriers until the seventh day and repair the marked surface.',
    reply: 'Barriers and a watchman are in place. The marked 12 m were cut out and relaid.',
  },
  {
    daysAgo: 12,
    workItemName: 'Pier footings',
    title: 'Guard the pit at pier 7',
    description: 'The footing pit had no edge protection on the haul road side.',
    requirement: 'Fit a rigid guard rail and move the spoil 1 m back from the edge.',
    reply: 'Rail fitted on all four sides and the spoil carted away.',
  },
];

function planClosedInstructions(): RecordPlan[] {
  return CLOSED_INSTRUCTIONS.map(({ daysAgo, workItemName, requirement, reply, ...texts }) => {
    const workItem = getWorkItem(UNITS, workItemName);
    const photoSubject = workItem.process?.photoSubject ?? 'embankment';
    return {
      workItem,
      ...texts,
      occurredAt: getPastTime(daysAgo, 10, 20),
      dueAt: getEndOfDay(2 - daysAgo),
      content: buildInstruction(requirement),
      files: [planPhoto(photoSubject)],
      laterActions: [
        {
          action: 'reply',
          at: getPastTime(daysAgo - 1, 11, 35),
          comment: reply,
          files: [planPhoto(photoSubject)],
        },
        { action: 'close', comment: 'Verified on site.' },
      ],
    };
  });
}

function planOpenInstructions(): RecordPlan[] {
  return [
    {
      workItem: getWorkItem(UNITS, 'Earth fill 17'),
      range: [10700, 10820],
      title: 'Re-compact lift 4',
      description: 'Lift 4 was rolled too wet and springs under a loaded lorry.',
      sourceTitle: 'Soft spots in lift 4',
      occurredAt: getPastTime(3, 14, 28),
      dueAt: getEndOfDay(-1),
      content: buildInstruction(
        'Scarify lift 4, dry it to the optimum moisture content and roll it again. Reply with new compaction results.',
      ),
      files: [
        planPhoto('embankment', 'Left half, from K10+700'),
        planPhoto('base', 'Cracked crust over a soft spot'),
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Ramp A fill 1'),
      range: [60, 180],
      title: 'Protect the slope of ramp A',
      supervisor: 'secondSupervisor',
      description: 'Run-off is cutting gullies into the outer slope.',
      occurredAt: getPastTime(1, 15, 30),
      dueAt: getEndOfDay(3),
      content: buildInstruction(
        'Fill the gullies, form a bund along the shoulder and lead the water down in lined chutes every 30 m.',
      ),
      files: [planPhoto('embankment')],
    },
    {
      workItem: getWorkItem(UNITS, 'Side drain 6'),
      range: [10850, 10920],
      title: 'Clear blocked side drain',
      description:
        'Spoil has blocked the temporary side drain, and water stands against the toe of the fill.',
      occurredAt: getPastTime(4, 9, 10),
      dueAt: getEndOfDay(1),
      content: buildInstruction(
        'Clear the drain down to its outfall, pump out the standing water and move the spoil heap.',
      ),
      files: [planPhoto('embankment', 'Right-hand toe at K10+850')],
      laterActions: [
        {
          action: 'reply',
          at: getPastTime(3, 16, 5),
          comment: 'Drain dug out and the water pumped away.',
          files: [planPhoto('embankment')],
        },
        {
          action: 'return',
          at: getPastTime(2, 8, 50),
          comment:
            'The last 20 m before the outfall are still silted up, and the spoil heap is still there.',
        },
        {
          action: 'reply',
          at: getRecentTime(2.5),
          comment:
            'Cleared to the outfall and the spoil carted to tip 3. The drain now runs freely.',
          files: [
            planPhoto('embankment', 'Spoil heap removed'),
            planPhoto('base', 'Invert at the outfall'),
          ],
        },
      ],
    },
  ];
}

/** The instructions, and the patrols and standby that are not routine. */
export function planSupervisionRecords(): RecordPlan[] {
  const nightPourStart = getPastTime(3, 21, 30);
  return [
    ...planClosedInstructions(),
    ...planOpenInstructions(),
    {
      workItem: getWorkItem(UNITS, 'Earth fill 17'),
      range: [10700, 10820],
      title: 'Soft spots in lift 4',
      description: 'Followed a loaded lorry along the lift.',
      occurredAt: getPastTime(3, 13, 15),
      content: buildPatrol(
        'Three areas on the left half spring under the wheels. Moisture is 16.8% against an optimum of 12.4%. Told the foreman not to cover the lift.',
      ),
      files: [planPhoto('embankment'), planPhoto('base', 'Cracked crust over a soft spot')],
    },
    {
      workItem: getWorkItem(UNITS, 'Base course 5'),
      title: 'Morning round of the new base',
      description: 'Walked the length that was paved yesterday.',
      occurredAt: getPastTime(0, 7, 30),
      content: buildPatrol(
        'The surface is tight and damp, the covers are weighted down and both ends are closed to traffic.',
      ),
      files: [planPhoto('base')],
    },
    {
      workItem: getWorkItem(UNITS, 'Pier footings'),
      range: getPierRange(1),
      title: 'Night pour, pier 1 footing',
      description:
        '58 m³ in seven loads, poured at night while the batching plant was free. Slump 150 to 170 mm. Three sets of cubes taken.',
      occurredAt: nightPourStart,
      content: buildStandby('Concreting of the footing', nightPourStart, 285, POUR_CHECKPOINTS),
      files: [planPhoto('rebar', 'Top mat before the pour')],
    },
  ];
}
