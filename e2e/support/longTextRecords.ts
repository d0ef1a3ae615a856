import type { QualityRecord, RecordInput } from '../../src/shared/domain/models';
import type { LongTexts } from './longTexts';
import type { ProjectFixture } from './projectFixture';
import { applyAction, createSubmittedRecord } from './recordBuilders';

const HOUR_MS = 3_600_000;

function getTimeFromNow(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function getLongMeasurement(texts: LongTexts) {
  return {
    name: texts.measurement,
    unit: texts.code,
    isKeyItem: true,
    designValue: 123456.789,
    lowerLimit: 123400.125,
    upperLimit: 123500.875,
  };
}

/** Creates a record of each type, which between them are in every status but draft and closed. */
export async function createLongTextRecords(fixture: ProjectFixture, texts: LongTexts) {
  const { contractor, supervisor } = fixture;
  const { paragraph, process: workProcess, team: teamName } = texts;
  const measurements = [{ ...getLongMeasurement(texts), readings: [123456.789, 123499.999] }];
  const checkpoints = [{ label: texts.label, result: 'pass' as const, note: paragraph }];
  const firstPieceExtra = {
    workProcess,
    teamName,
    measurements,
    parameters: [{ name: texts.measurement, value: paragraph }],
    problems: [{ problem: paragraph, treatment: paragraph }],
    conclusion: paragraph,
  };
  const instructionFields = {
    type: 'instruction' as const,
    dueAt: getTimeFromNow(48),
    extra: { targetOrg: texts.organisation, requirement: paragraph },
  };

  function submitRecord(fields: Partial<RecordInput>, author = contractor) {
    const content = { title: texts.title, description: paragraph, caption: texts.label };
    return createSubmittedRecord(fixture, { ...content, ...fields, author, photoCount: 1 });
  }

  function decideRecord(action: 'approve' | 'return' | 'reject', record: QualityRecord) {
    return applyAction(supervisor, record, action, paragraph);
  }

  const briefing = await submitRecord({
    type: 'briefing',
    extra: {
      workProcess,
      teamName,
      level: 'team',
      topic: paragraph,
      briefer: texts.contractor,
      attendees: [texts.worker, texts.code],
      method: paragraph,
      qualityRequirements: paragraph,
      safetyMeasures: paragraph,
    },
  });
  const firstPiece = await submitRecord({
    type: 'firstPiece',
    checkpoints,
    extra: firstPieceExtra,
  });
  const teamFirstPiece = await submitRecord({
    type: 'teamFirstPiece',
    checkpoints,
    extra: firstPieceExtra,
  });
  const qualityCheck = await submitRecord({
    type: 'qualityCheck',
    checkpoints,
    extra: { workProcess, measurements },
  });
  const instruction = await submitRecord(instructionFields, supervisor);

  return {
    approvedBriefing: await decideRecord('approve', briefing),
    approvedFirstPiece: await decideRecord('approve', firstPiece),
    returnedTeamFirstPiece: await decideRecord('return', teamFirstPiece),
    rejectedQualityCheck: await decideRecord('reject', qualityCheck),
    repliedInstruction: await applyAction(contractor, instruction, 'reply', paragraph),
    issuedInstruction: await submitRecord(instructionFields, supervisor),
    inspectionRequest: await submitRecord({
      type: 'inspectionRequest',
      checkpoints,
      extra: { processName: workProcess, requestedFor: getTimeFromNow(24), measurements },
    }),
    concealedWork: await submitRecord({
      type: 'concealedWork',
      checkpoints,
      extra: { workProcess, coveringWork: paragraph, measurements },
    }),
    completionTest: await submitRecord({
      type: 'completionTest',
      title: texts.code.slice(0, texts.title.length),
      extra: {
        workProcess,
        testItems: [
          {
            name: texts.measurement,
            unit: texts.code,
            designValue: 123456.789,
            measured: 123499.999,
            tolerance: 100.125,
          },
        ],
      },
    }),
    standby: await submitRecord(
      {
        type: 'standby',
        extra: { operation: paragraph, startAt: getTimeFromNow(-3), endAt: getTimeFromNow(-1) },
      },
      supervisor,
    ),
    patrol: await submitRecord({ type: 'patrol', extra: { findings: paragraph } }, supervisor),
  };
}
