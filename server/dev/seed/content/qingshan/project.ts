import { planLogEntries } from '../../planning/logEntries.js';
import type { ProjectPlan, RecordPlan } from '../../planning/plans.js';
import { buildCompletionTest } from '../../planning/recordContent.js';
import { planRoutineRecords } from '../../planning/routineRecords.js';
import { SITE_MEMBERS } from '../members.js';
import { BOX_CULVERT } from '../processes/culverts.js';
import { TEAMS } from '../teams.js';
import { DRAWINGS } from './drawings.js';
import { planProcessStarts } from './processStarts.js';
import { planRejectedRecords, planReturnedRecords } from './refusedRecords.js';
import { planSubmittedRecords } from './submittedRecords.js';
import { planSupervisionRecords } from './supervisionRecords.js';
import { UNITS } from './units.js';

/** Turns a routine completion test into one that was approved despite a failed item. */
function addOverride(completionTest: RecordPlan): RecordPlan {
  const comment =
    'The barrel is 38 mm too wide, which adds to its capacity, and the walls have their full thickness. Accepted with the designer’s agreement.';
  return {
    ...completionTest,
    content: buildCompletionTest(BOX_CULVERT, { 'Clear width': 4038 }),
    laterActions: [{ action: 'approve', comment }],
  };
}

export function planQingshan(): ProjectPlan {
  const records = [
    ...planProcessStarts(),
    ...planSubmittedRecords(),
    ...planReturnedRecords(),
    ...planRejectedRecords(),
    ...planSupervisionRecords(),
    ...planRoutineRecords(UNITS).map(record =>
      record.title === 'Box culvert 1 completion' ? addOverride(record) : record,
    ),
  ];
  return {
    name: 'Qingshan Expressway',
    code: 'QS-TJ2',
    range: [0, 18600],
    members: [...SITE_MEMBERS, { inviteEmail: 'lin.hao@example.com', role: 'contractor' }],
    teams: Object.values(TEAMS),
    units: UNITS,
    records,
    logEntries: planLogEntries(records),
    drawings: DRAWINGS,
  };
}
