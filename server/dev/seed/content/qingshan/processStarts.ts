import { renderCompactionReport } from '../../files/compactionReport.js';
import { getPastTime } from '../../planning/calendar.js';
import type { RecordPlan } from '../../planning/plans.js';
import { buildFirstPiece, planPhoto } from '../../planning/recordContent.js';
import { planApprovedBriefing, planTeamStart } from '../../planning/teamStarts.js';
import { getWorkItem } from '../../planning/workItems.js';
import { EMBANKMENT_FILL } from '../processes/earthworks.js';
import { TEAMS } from '../teams.js';
import { getPierRange, UNITS } from './units.js';

function planEmbankmentSample(): RecordPlan {
  return {
    workItem: getWorkItem(UNITS, 'Earth fill 8'),
    range: [4600, 4800],
    title: 'Embankment trial section',
    description:
      '200 m trial with weathered sandstone from borrow pit 2. Density was tested after four, five and six passes to fix the rolling pattern.',
    occurredAt: getPastTime(147, 9, 30),
    content: buildFirstPiece('firstPiece', EMBANKMENT_FILL, TEAMS.earthworks1, {
      problems: [
        {
          problem: 'Compaction was only 94.6% after four passes.',
          treatment: 'Two more vibrating passes brought every point above 96%.',
        },
        {
          problem: 'The outer 40 cm stayed loose.',
          treatment: 'Overfill widened to 50 cm, to be trimmed afterwards.',
        },
      ],
      conclusion:
        'A 30 cm loose lift and six passes of the 22 t roller reach the required compaction. We propose this for all earth fill.',
    }),
    files: [
      planPhoto('embankment', 'Trial section after six passes'),
      planPhoto('base', 'Surface at test point 4'),
      planPhoto('embankment'),
      { kind: 'pdf', name: 'Compaction test, borrow pit 2.pdf', renderPdf: renderCompactionReport },
    ],
    laterActions: [
      {
        action: 'approve',
        comment: 'Approved as the sample. Run a new trial if the material changes.',
      },
    ],
  };
}

/** The approved briefings and first pieces that decide team readiness. */
export function planProcessStarts(): RecordPlan[] {
  return [
    planApprovedBriefing(getWorkItem(UNITS, 'Earth fill 8'), TEAMS.earthworks1, 152),
    planEmbankmentSample(),
    // Two of this team's eight workers joined after the briefing.
    planApprovedBriefing(getWorkItem(UNITS, 'Earth fill 15'), TEAMS.earthworks2, 6, 6),
    {
      ...planApprovedBriefing(getWorkItem(UNITS, 'Pier columns'), TEAMS.bridge1, 8),
      title: 'Pier column briefing',
    },
    planApprovedBriefing(getWorkItem(UNITS, 'Pier footings'), TEAMS.bridge2, 11),
    planApprovedBriefing(getWorkItem(UNITS, 'Guardrail 1'), TEAMS.barriers1, 4),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Box culvert 1'),
      team: TEAMS.culverts1,
      briefingDaysAgo: 148,
      firstPieceDaysAgo: 122,
      title: 'Box culvert 1, first segment',
      description: 'Inlet segment of the 4 × 3 m barrel, cast in steel forms.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Pipe culvert 1'),
      team: TEAMS.culverts1,
      briefingDaysAgo: 140,
      firstPieceDaysAgo: 129,
      title: 'First pipe culvert',
      description: 'Concrete pipes of 1.0 m on gravel bedding, with both headwalls.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Bored piles'),
      range: getPierRange(3),
      team: TEAMS.piling1,
      briefingDaysAgo: 111,
      firstPieceDaysAgo: 91,
      title: 'Trial pile 3-1',
      description:
        'A pile of 1.8 m diameter and 24 m, socketed into sandstone. Sonic logging gives class I.',
    }),
    ...planTeamStart({
      type: 'teamFirstPiece',
      workItem: getWorkItem(UNITS, 'Bored piles'),
      range: getPierRange(6),
      team: TEAMS.piling2,
      briefingDaysAgo: 78,
      firstPieceDaysAgo: 58,
      title: 'Piling 2, pile 6-1',
      description: 'The second rig’s first pile, bored and poured as the trial pile was.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Pier footings'),
      range: getPierRange(3),
      team: TEAMS.bridge1,
      briefingDaysAgo: 44,
      firstPieceDaysAgo: 31,
      title: 'First footing, pier 3',
      description: '58 m³ in one pour. The core peaked at 52 °C, 19 °C above the surface.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Base course 1'),
      range: [100, 400],
      team: TEAMS.paving1,
      briefingDaysAgo: 62,
      firstPieceDaysAgo: 52,
      title: 'Stabilised base trial section',
      description: '300 m of the right carriageway, laid with two pavers in echelon.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Asphalt course 1'),
      range: [100, 400],
      team: TEAMS.paving1,
      briefingDaysAgo: 27,
      firstPieceDaysAgo: 18,
      title: 'Asphalt trial section, relaid',
      description:
        'The first attempt was milled out. Relaid with insulated lorries and a second tyre roller.',
    }),
  ];
}
