import { formatStake } from '../../../../src/stakes.js';
import {
  drawBearingPlan,
  drawBridgeLayout,
  drawColumnReinforcement,
  drawPierSection,
  drawPileReinforcement,
} from '../../files/drawings/bridgeViews.js';
import {
  drawBoxSection,
  drawCulvertProfile,
  drawPipeSection,
  drawSideDrain,
} from '../../files/drawings/drainageViews.js';
import {
  drawGuardrail,
  drawPavementLayers,
  drawPlanAndProfile,
  drawRoadSection,
} from '../../files/drawings/roadViews.js';
import { getPastTime } from '../../planning/calendar.js';
import type { DrawingPlan } from '../../planning/plans.js';

const FIRST_ISSUE = { revision: 'A', issuedAt: getPastTime(160, 10) };

const GENERAL_LAYOUT: DrawingPlan = {
  ...FIRST_ISSUE,
  folder: 'Bridges',
  number: 'D-01',
  title: 'General layout',
  note: 'Mill Creek Bridge: nine spans of precast box beams on twin-column piers.',
  pages: [drawBridgeLayout, drawPierSection, drawBearingPlan],
};

function planProfileDrawing(number: string, fromMeters: number): DrawingPlan {
  return {
    ...FIRST_ISSUE,
    folder: 'Subgrade',
    number,
    title: `Plan and profile, ${formatStake(fromMeters)} to ${formatStake(fromMeters + 6000)}`,
    note: 'Design levels are at the edge of the central reserve. The broken line is existing ground.',
    pages: [0, 3000].map(offset => sheet => drawPlanAndProfile(sheet, fromMeters + offset)),
  };
}

/** A later revision follows the one that it supersedes. */
export const DRAWINGS: DrawingPlan[] = [
  GENERAL_LAYOUT,
  {
    ...GENERAL_LAYOUT,
    revision: 'B',
    issuedAt: getPastTime(12, 15, 20),
    note: 'Revision B: bearing plinths raised by 20 to suit the approved bearings.',
  },
  {
    revision: 'C',
    issuedAt: getPastTime(47, 9, 40),
    folder: 'Bridges',
    number: 'D-02',
    title: 'Pier reinforcement',
    note: 'Cover is 50. No more than half of the bars are spliced at one section.',
    pages: [drawColumnReinforcement, drawPierSection],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Bridges',
    number: 'D-03',
    title: 'Pile details',
    note: 'The supervising engineer confirms the founding stratum of every pile.',
    pages: [drawPileReinforcement, drawBridgeLayout],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Bridges',
    number: 'D-04',
    title: 'Bearing layout',
    note: 'Set bearings level on epoxy mortar, in full contact with the beam.',
    pages: [drawBearingPlan, drawPierSection],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Subgrade',
    number: 'S-01',
    title: 'Typical cross-sections',
    note: 'Bench any ground that is steeper than 1:5 before filling.',
    pages: [drawRoadSection, drawSideDrain],
  },
  planProfileDrawing('S-02', 0),
  planProfileDrawing('S-03', 6000),
  planProfileDrawing('S-04', 12000),
  {
    revision: 'B',
    issuedAt: getPastTime(66, 14),
    folder: 'Pavement',
    number: 'P-01',
    title: 'Pavement structure',
    note: 'Prime and seal the base. Apply a tack coat between asphalt courses.',
    pages: [drawPavementLayers, drawRoadSection],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Pavement',
    number: 'P-02',
    title: 'Verge and W-beam guardrail',
    note: 'All steel is hot-dip galvanised. Lap rails in the direction of traffic.',
    pages: [drawGuardrail, drawRoadSection],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Drainage',
    number: 'W-01',
    title: 'Box culvert, 4 × 3 m',
    note: 'The formation must bear 180 kPa. Backfill both sides together.',
    pages: [drawBoxSection, drawCulvertProfile],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Drainage',
    number: 'W-02',
    title: 'Pipe culvert, 1.0 m',
    note: 'Lay pipes from the outlet, with the sockets upstream.',
    pages: [drawPipeSection, drawCulvertProfile],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Drainage',
    number: 'W-03',
    title: 'Side drains',
    note: 'Form a sealed joint every 10 m. The fall is at least 0.3%.',
    pages: [drawSideDrain, drawRoadSection],
  },
  {
    ...FIRST_ISSUE,
    folder: 'Drainage',
    number: 'W-04',
    title: 'Culvert headwalls and joints',
    note: 'Found headwalls at least 600 below the invert.',
    pages: [drawCulvertProfile, drawBoxSection, drawPipeSection],
  },
];
