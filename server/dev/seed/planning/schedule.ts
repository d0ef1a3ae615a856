import { addMinutes, addWorkingMinutes } from './calendar.js';
import type { ActionPlan, RecordPlan } from './plans.js';

type ScheduledAction = ActionPlan & { at: Date };

const SUBMISSION_DELAY_MINUTES = 42;
const RESPONSE_DELAY_MINUTES = 137;

export function getSubmissionTime({ content, occurredAt }: RecordPlan): Date {
  const finishedAt = content.type === 'standby' ? new Date(content.extra.endAt) : occurredAt;
  return addMinutes(finishedAt, SUBMISSION_DELAY_MINUTES);
}

/** Returns the record's whole timeline, from its first submission. A draft has none. */
export function scheduleActions(plan: RecordPlan): ScheduledAction[] {
  if (plan.isDraft) {
    return [];
  }
  let at = getSubmissionTime(plan);
  const actions: ScheduledAction[] = [{ action: 'submit', at, files: plan.files }];
  for (const action of plan.laterActions ?? []) {
    at = action.at ?? addWorkingMinutes(at, RESPONSE_DELAY_MINUTES);
    actions.push({ ...action, at });
  }
  return actions;
}
