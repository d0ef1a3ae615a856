import { getPastTime } from '../../planning/calendar.js';
import type { RecordPlan } from '../../planning/plans.js';
import {
  buildBriefing,
  buildCompletionTest,
  buildConcealedWork,
  buildFirstPiece,
  buildInspectionRequest,
  buildQualityCheck,
  planPhoto,
} from '../../planning/recordContent.js';
import { getWorkItem } from '../../planning/workItems.js';
import { BORED_PILE, PIER_FOOTING, REBAR_CHECKPOINTS } from '../processes/bridges.js';
import { BOX_CULVERT, FORMATION_CHECKPOINTS, PIPE_CULVERT } from '../processes/culverts.js';
import { EMBANKMENT_FILL } from '../processes/earthworks.js';
import { ASPHALT_COURSE, GUARDRAIL, STABILIZED_BASE } from '../processes/pavement.js';
import { TEAMS } from '../teams.js';
import { getPierRange, UNITS } from './units.js';

/** One returned record of each type. Two are the main contractor login's to fix. */
export function planReturnedRecords(): RecordPlan[] {
  const briefingTime = getPastTime(2, 7, 30);
  return [
    {
      workItem: getWorkItem(UNITS, 'Pier footings'),
      range: getPierRange(2),
      title: 'Bridge 2, pier 2 footing',
      description: 'The team’s first footing, stripped after three days.',
      occurredAt: getPastTime(1, 13, 45),
      content: buildFirstPiece('teamFirstPiece', PIER_FOOTING, TEAMS.bridge2, {
        parameters: { 'Layer depth': '45 cm' },
        readings: { Cover: [52, 47, 36, 38, 51] },
      }),
      files: [planPhoto('rebar', 'Side bars before the pour'), planPhoto('rebar')],
      laterActions: [
        {
          action: 'return',
          comment:
            'Cover is short at two points on the west face. Scan the whole face and propose a protective coating.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Guardrail 1'),
      range: [1000, 1200],
      title: 'W-beam guardrail, first 200 m',
      description: '51 posts on the left verge, driven with the hydraulic rig.',
      occurredAt: getPastTime(1, 14, 30),
      content: buildFirstPiece('firstPiece', GUARDRAIL, TEAMS.barriers1, {
        readings: { 'Rail height': [604, 597, 574, 571, 592] },
      }),
      files: [planPhoto('guardrail', 'Looking towards K1+200'), planPhoto('guardrail')],
      laterActions: [
        {
          action: 'return',
          comment: 'The rail dips between posts 22 and 31. Reset those posts and measure again.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Ramp B fill 1'),
      title: 'Filling beside live traffic, Earthworks 1',
      contractor: 'secondContractor',
      description: 'Refresher before the ramp reaches the county road.',
      occurredAt: briefingTime,
      content: buildBriefing(EMBANKMENT_FILL, TEAMS.earthworks1, briefingTime, {
        signatureCount: 5,
      }),
      laterActions: [
        { action: 'return', comment: 'Neither banksman has signed. Brief them and resubmit.' },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Earth fill 20'),
      title: 'Earth fill 20, backfill at the culvert',
      contractor: 'secondContractor',
      description: 'First three layers on the approach to box culvert 5.',
      occurredAt: getPastTime(1, 8, 45),
      content: buildInspectionRequest(EMBANKMENT_FILL, getPastTime(1, 11), [
        'Layers no thicker than 15 cm',
        'Density tests passed',
      ]),
      laterActions: [
        {
          action: 'return',
          comment: 'The layer marks are missing from the wall. Paint them and call me again.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Box culvert 5'),
      title: 'Box culvert 5 wing wall rebar',
      contractor: 'secondContractor',
      description: 'Both inlet wing walls, ready for closing the forms.',
      occurredAt: getPastTime(1, 10, 20),
      content: buildConcealedWork(BOX_CULVERT, 'C35 wing wall concrete', REBAR_CHECKPOINTS),
      files: [planPhoto('rebar')],
      laterActions: [
        { action: 'return', comment: 'The photo shows the left wall only. Add the right wall.' },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Base course 4'),
      range: [4480, 4520],
      title: 'Base course 4 day joint',
      contractor: 'secondContractor',
      description: 'Transverse joint between the first and second day’s paving.',
      occurredAt: getPastTime(2, 13, 10),
      content: buildQualityCheck(STABILIZED_BASE, { readings: { Evenness: [4, 11, 12, 6, 5] } }),
      files: [planPhoto('base', 'The joint at K4+500')],
      laterActions: [
        {
          action: 'return',
          comment: 'Mill the ridge at the joint and measure the evenness again.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Ramp A fill 2'),
      title: 'Ramp A fill 2 completion',
      contractor: 'secondContractor',
      supervisor: 'secondSupervisor',
      description: 'Handover survey up to the nose of the ramp.',
      occurredAt: getPastTime(1, 11),
      content: buildCompletionTest(EMBANKMENT_FILL),
      files: [planPhoto('embankment')],
      laterActions: [
        {
          action: 'return',
          comment: 'The width is the main line’s. Survey against the ramp’s own section.',
        },
      ],
    },
  ];
}

/** One rejected record of each type. Approved records of the same work follow them. */
export function planRejectedRecords(): RecordPlan[] {
  const briefingTime = getPastTime(13, 7, 30);
  return [
    {
      workItem: getWorkItem(UNITS, 'Pier footings'),
      title: 'Footing toolbox talk, Bridge 2',
      description: 'Short talk with those who had arrived on site.',
      occurredAt: briefingTime,
      content: buildBriefing(PIER_FOOTING, TEAMS.bridge2, briefingTime, { attendeeCount: 2 }),
      laterActions: [
        {
          action: 'reject',
          comment: 'Two of seven is not a team briefing. Hold it again with everyone.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Asphalt course 1'),
      range: [100, 400],
      title: 'Asphalt trial section, first attempt',
      description: '300 m of AC-25. A breakdown at the plant stopped the paver for 50 minutes.',
      occurredAt: getPastTime(25, 11),
      content: buildFirstPiece('firstPiece', ASPHALT_COURSE, TEAMS.paving1, {
        failures: { 'Mix above 140 °C at first rolling': '122 °C after the stoppage' },
        parameters: { 'Paving temperature': '134 °C', Passes: '6' },
        readings: { Compaction: [96.4, 94.1, 93.6, 94.8, 96.2] },
      }),
      files: [planPhoto('asphalt', 'Open texture where the paver stood'), planPhoto('asphalt')],
      laterActions: [
        { action: 'reject', comment: 'Three of five cores fail. Mill it out and lay a new trial.' },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Bored piles'),
      range: getPierRange(6),
      title: 'Piling 2, test bore',
      description: 'Test bore beside pier 6, to prove the second rig.',
      occurredAt: getPastTime(77, 10),
      content: buildFirstPiece('teamFirstPiece', BORED_PILE, TEAMS.piling2, {
        parameters: { 'Slurry density': '1.22' },
        readings: { Sediment: [85, 110, 95, 70, 90] },
      }),
      files: [planPhoto('rebar')],
      laterActions: [
        {
          action: 'reject',
          comment:
            'The slurry is too heavy to clean the base. Fit a desander and offer a working pile.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Pipe culvert 6'),
      title: 'Pipe culvert 6 first excavation',
      description: 'Trench dug square to the centre line.',
      occurredAt: getPastTime(29, 9),
      content: buildInspectionRequest(PIPE_CULVERT, getPastTime(29, 11), FORMATION_CHECKPOINTS),
      laterActions: [
        {
          action: 'reject',
          comment: 'This culvert has a 15° skew. Backfill the trench and set it out again.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Earth fill 18'),
      range: [11180, 11240],
      title: 'Old fish pond, silt removal',
      contractor: 'secondContractor',
      description: 'Pond drained and filled with rock.',
      occurredAt: getPastTime(32, 9, 15),
      content: buildConcealedWork(EMBANKMENT_FILL, 'Rock fill', ['Silt removed to firm ground']),
      files: [planPhoto('embankment')],
      laterActions: [
        {
          action: 'reject',
          comment: 'It was covered before I saw the base. Dig it out for inspection.',
        },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Earth fill 13'),
      title: 'Earth fill 13, lift 6 after rain',
      description: 'Rolled on the morning after heavy rain.',
      occurredAt: getPastTime(36, 10, 30),
      content: buildQualityCheck(EMBANKMENT_FILL, {
        failures: { 'Moisture within 2% of the optimum': '17.1% against 12.4%' },
        readings: { Compaction: [93.2, 90.4, 92.8, 94.1, 91.7, 92.2] },
      }),
      laterActions: [
        { action: 'reject', comment: 'One point is below the extreme limit. Remove the lift.' },
      ],
    },
    {
      workItem: getWorkItem(UNITS, 'Earth fill 11'),
      title: 'Earth fill 11 early handover',
      supervisor: 'secondSupervisor',
      description: 'Surveyed before final trimming, to release the section for sub-base.',
      occurredAt: getPastTime(47, 9),
      content: buildCompletionTest(EMBANKMENT_FILL, { 'Formation level': 34 }),
      laterActions: [
        { action: 'reject', comment: 'Trim the formation first, then make a new survey.' },
      ],
    },
  ];
}
