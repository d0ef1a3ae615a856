import { getPastTime, getRecentTime } from '../planning/calendar.js';
import type { ProjectPlan, RecordContent, RecordPlan } from '../planning/plans.js';
import {
  buildBriefing,
  buildQualityCheck,
  buildStandby,
  planPhoto,
} from '../planning/recordContent.js';
import { planRoutineRecords } from '../planning/routineRecords.js';
import { listRanges } from '../planning/stakes.js';
import { planTeamStart } from '../planning/teamStarts.js';
import { getWorkItem, planGroup, planNumberedItems } from '../planning/workItems.js';
import { SITE_MEMBERS } from './members.js';
import { PIPE_CULVERT } from './processes/culverts.js';
import { EMBANKMENT_FILL } from './processes/earthworks.js';
import { TEAMS } from './teams.js';

const UNITS = [
  planGroup(
    'unit',
    'Subgrade',
    planNumberedItems(
      'Embankment',
      listRanges(2400, 3000, 3550, 4100, 4500, 5300, 6400, 7700, 9150),
      EMBANKMENT_FILL,
      [42, 30, 19, 9],
    ),
  ),
  planGroup(
    'unit',
    'Drainage',
    planNumberedItems(
      'Pipe culvert',
      [
        [5120, 5150],
        [6880, 6910],
        [8400, 8430],
      ],
      PIPE_CULVERT,
    ),
  ),
];

/** One draft of each type: uploads that stopped before submission. Only authors and admins see them. */
function planDrafts(): RecordPlan[] {
  const occurredAt = getPastTime(1, 15);
  const contentByTitle: Record<string, RecordContent> = {
    'Rock fill briefing': { type: 'briefing' },
    'Rock fill trial section': { type: 'firstPiece' },
    'Night shift, first lift': { type: 'teamFirstPiece' },
    'Embankment 4, lift 4': { type: 'inspectionRequest' },
    'Geogrid at the cut-to-fill line': { type: 'concealedWork' },
    'Embankment 4 side slopes': { type: 'qualityCheck' },
    'Embankment 4, first 100 m': { type: 'completionTest' },
    'Proof rolling of lift 3': buildStandby('Proof rolling', occurredAt, 60),
    'Water the haul road': { type: 'instruction' },
    'Afternoon round by the river': { type: 'patrol' },
  };
  return Object.entries(contentByTitle).map(([title, content]) => ({
    workItem: getWorkItem(UNITS, 'Embankment 4'),
    title,
    description: '',
    occurredAt,
    content,
    isDraft: true,
    contractor: 'secondContractor',
    supervisor: 'secondSupervisor',
  }));
}

/** A contract in its second month. */
export function planEastRiver(): ProjectPlan {
  const briefingTime = getRecentTime(4);
  return {
    name: 'East River Link Road',
    code: 'ERL-01',
    range: [2400, 9150],
    members: SITE_MEMBERS,
    teams: [TEAMS.earthworks1, TEAMS.culverts1],
    units: UNITS,
    records: [
      ...planTeamStart({
        workItem: getWorkItem(UNITS, 'Embankment 1'),
        range: [2500, 2700],
        team: TEAMS.earthworks1,
        briefingDaysAgo: 44,
        firstPieceDaysAgo: 39,
        title: 'Fill trial on the flood plain',
        description: '200 m trial on a 50 cm drainage blanket.',
      }),
      ...planRoutineRecords(UNITS),
      ...planDrafts(),
      {
        workItem: getWorkItem(UNITS, 'Pipe culvert 1'),
        title: 'Pipe culvert briefing, Culverts 1',
        description: 'Held at the trench before the first pipes arrive.',
        occurredAt: briefingTime,
        content: buildBriefing(PIPE_CULVERT, TEAMS.culverts1, briefingTime),
      },
      {
        workItem: getWorkItem(UNITS, 'Embankment 3'),
        title: 'Embankment 3, roadbed compaction',
        description: 'Sand-cone tests at ten random points on the top lift.',
        occurredAt: getRecentTime(2),
        content: buildQualityCheck(EMBANKMENT_FILL),
        files: [planPhoto('embankment')],
      },
    ],
  };
}
