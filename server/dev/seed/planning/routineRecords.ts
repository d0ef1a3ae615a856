import { addMinutes, getPastTime } from './calendar.js';
import type {
  ActionPlan,
  LotPlan,
  ProcessPlan,
  RecordContent,
  RecordPlan,
  StagePlan,
  WorkItemPlan,
} from './plans.js';
import { expandTemplate, generateBoolean, generateInteger, pickText } from './random.js';
import {
  buildCompletionTest,
  buildConcealedWork,
  buildInspectionRequest,
  buildPatrol,
  buildQualityCheck,
  buildStandby,
  planPhoto,
} from './recordContent.js';
import { flattenWorkItems } from './workItems.js';

const RETURN_PROBABILITY = 0.06;
const APPROVAL_COMMENTS = [
  'Checked on site. You may proceed.',
  'Our spot checks agree with yours.',
  'Accepted. Protect the work until the next step.',
  'Inspected together with the foreman.',
];

function planApproval(): ActionPlan {
  return { action: 'approve', comment: generateBoolean(0.4) ? pickText(APPROVAL_COMMENTS) : '' };
}

function planReview(process: ProcessPlan, daysAgo: number): ActionPlan[] {
  // A second round may run into the next day, which must be over too.
  if (daysAgo < 3 || !generateBoolean(RETURN_PROBABILITY)) {
    return [planApproval()];
  }
  const comment = pickText([
    'Add a photo that shows the whole of the inspected length.',
    'The left side is not covered. Check it and add a photo.',
    'Loose material was still there when I came. Clear it and send a photo.',
  ]);
  return [
    { action: 'return', comment },
    { action: 'submit', comment: 'Done, photo added.', files: [planPhoto(process.photoSubject)] },
    planApproval(),
  ];
}

function generateMorningTime(daysAgo: number): Date {
  return getPastTime(daysAgo, generateInteger(8, 11), generateInteger(0, 3) * 15);
}

function buildStageContent(
  process: ProcessPlan,
  stage: StagePlan,
  occurredAt: Date,
): RecordContent {
  const detail = expandTemplate(stage.detail ?? '');
  switch (stage.type) {
    case 'inspectionRequest':
      return buildInspectionRequest(process, addMinutes(occurredAt, 90), stage.checkpoints);
    case 'concealedWork':
      return buildConcealedWork(process, detail, stage.checkpoints);
    case 'qualityCheck':
      return buildQualityCheck(process);
    case 'standby':
      return buildStandby(detail, occurredAt, generateInteger(15, 32) * 10, stage.checkpoints);
    case 'patrol':
      return buildPatrol(detail);
  }
}

function planLotRecords(workItem: WorkItemPlan, process: ProcessPlan, lot: LotPlan): RecordPlan[] {
  return process.stages
    .filter(stage => stage.dayOffset < lot.startDaysAgo && generateBoolean(stage.probability ?? 1))
    .map(stage => {
      const daysAgo = lot.startDaysAgo - stage.dayOffset;
      const occurredAt = generateMorningTime(daysAgo);
      const isReviewed = stage.type !== 'standby' && stage.type !== 'patrol';
      return {
        workItem,
        range: lot.range,
        title: expandTemplate(stage.title, lot.name),
        description: expandTemplate(stage.description),
        occurredAt,
        content: buildStageContent(process, stage, occurredAt),
        files: stage.photoSubject ? [planPhoto(stage.photoSubject, stage.photoCaption)] : [],
        laterActions: isReviewed ? planReview(process, daysAgo) : [],
        contractor: generateBoolean(0.7) ? 'contractor' : 'secondContractor',
        supervisor: generateBoolean(0.8) ? 'supervisor' : 'secondSupervisor',
      };
    });
}

function planCompletionTests(workItem: WorkItemPlan, process: ProcessPlan): RecordPlan[] {
  const lastLot = workItem.lots?.at(-1);
  const daysAgo =
    lastLot && process.completion ? lastLot.startDaysAgo - process.completion.dayOffset : 0;
  if (daysAgo < 1) {
    return [];
  }
  return [
    {
      workItem,
      title: `${workItem.name} completion`,
      description: expandTemplate(
        'Handover survey {with the supervisor’s surveyor|from the approved control points}. Each value is the worst of {6-12} points.',
      ),
      occurredAt: generateMorningTime(daysAgo),
      content: buildCompletionTest(process),
      files: [planPhoto(process.photoSubject)],
      laterActions: [planApproval()],
    },
  ];
}

/** Plans the approved history of every started work item, up to the day before the latest one. */
export function planRoutineRecords(units: WorkItemPlan[]): RecordPlan[] {
  return flattenWorkItems(units).flatMap(workItem => {
    const { process, lots = [] } = workItem;
    if (!process) {
      return [];
    }
    return [
      ...lots.flatMap(lot => planLotRecords(workItem, process, lot)),
      ...planCompletionTests(workItem, process),
    ];
  });
}
