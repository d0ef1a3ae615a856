import { TEST_LOGINS } from '../../testLogins.js';
import type { ProjectPlan } from '../planning/plans.js';
import { planRoutineRecords } from '../planning/routineRecords.js';
import { listRanges } from '../planning/stakes.js';
import { planTeamStart } from '../planning/teamStarts.js';
import { getWorkItem, planGroup, planNumberedItems } from '../planning/workItems.js';
import { SITE_MEMBERS } from './members.js';
import { ASPHALT_COURSE, GUARDRAIL } from './processes/pavement.js';
import { TEAMS } from './teams.js';

const RANGES = [...listRanges(0, 1100, 2200, 3300), ...listRanges(3550, 4600, 5000)];
const UNITS = [
  planGroup(
    'unit',
    'Pavement',
    planNumberedItems('New lane', RANGES, ASPHALT_COURSE, [70, 56, 41, 25]),
  ),
  planGroup(
    'unit',
    'Safety works',
    planNumberedItems('Guardrail', RANGES, GUARDRAIL, [48, 36, 22, 9]),
  ),
];

/** A contract near its end, with nothing waiting. The main supervisor login is an admin here. */
export function planAirportRoad(): ProjectPlan {
  const records = [
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'New lane 1'),
      range: [0, 250],
      team: TEAMS.paving1,
      briefingDaysAgo: 78,
      firstPieceDaysAgo: 74,
      title: 'Widening trial section',
      description: '250 m of new lane, stepped into the existing pavement.',
    }),
    ...planTeamStart({
      workItem: getWorkItem(UNITS, 'Guardrail 1'),
      range: [0, 200],
      team: TEAMS.barriers1,
      briefingDaysAgo: 54,
      firstPieceDaysAgo: 51,
      title: 'Verge guardrail, first run',
      description: '51 posts and the approach terminal.',
    }),
    ...planRoutineRecords(UNITS),
  ];
  return {
    name: 'Airport Road Widening',
    code: 'ARW-03',
    range: [0, 5000],
    members: SITE_MEMBERS.map(member =>
      member.inviteEmail === TEST_LOGINS.supervisor.email ? { ...member, role: 'admin' } : member,
    ),
    teams: [TEAMS.paving1, TEAMS.barriers1],
    units: UNITS,
    records: records.map(record => ({ ...record, supervisor: 'secondSupervisor' })),
  };
}
