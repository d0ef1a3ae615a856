import { getPastTime } from './calendar.js';
import type { ProcessPlan, RecordPlan, TeamPlan, WorkItemPlan } from './plans.js';
import { expandTemplate } from './random.js';
import { buildBriefing, buildFirstPiece, planPhoto } from './recordContent.js';

interface TeamStart extends Pick<RecordPlan, 'workItem' | 'range' | 'title' | 'description'> {
  type?: 'firstPiece' | 'teamFirstPiece';
  team: TeamPlan;
  briefingDaysAgo: number;
  firstPieceDaysAgo: number;
}

function getProcess({ name, process }: WorkItemPlan): ProcessPlan {
  if (!process) {
    throw new Error(`work item "${name}" has no process`);
  }
  return process;
}

/** The first `attendeeCount` workers of the roster attend and sign; all of them by default. */
export function planApprovedBriefing(
  workItem: WorkItemPlan,
  team: TeamPlan,
  daysAgo: number,
  attendeeCount?: number,
): RecordPlan {
  const process = getProcess(workItem);
  const occurredAt = getPastTime(daysAgo, 7, 30);
  return {
    workItem,
    title: `${process.name} briefing, ${team.name}`,
    description: expandTemplate(
      'Held {at the work face|in the site office} before the shift, with the method statement and drawings at hand.',
    ),
    occurredAt,
    content: buildBriefing(process, team, occurredAt, { attendeeCount }),
    laterActions: [{ action: 'approve' }],
  };
}

/** Plans the approved briefing and first piece that clear a team for the process of a work item. */
export function planTeamStart({
  type = 'firstPiece',
  team,
  briefingDaysAgo,
  firstPieceDaysAgo,
  ...fields
}: TeamStart): RecordPlan[] {
  const process = getProcess(fields.workItem);
  const conclusion =
    type === 'firstPiece'
      ? 'Every check passed. We propose this method for the rest of the work.'
      : 'The team matched the approved sample.';
  return [
    planApprovedBriefing(fields.workItem, team, briefingDaysAgo),
    {
      ...fields,
      occurredAt: getPastTime(firstPieceDaysAgo, 10, 15),
      content: buildFirstPiece(type, process, team, { conclusion }),
      files: [planPhoto(process.photoSubject, 'As inspected'), planPhoto(process.photoSubject)],
      laterActions: [{ action: 'approve', comment: 'Approved. Keep to these parameters.' }],
    },
  ];
}
