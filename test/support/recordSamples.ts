import type { RequestedAction } from '../../src/features/records/domain/workflow';
import type {
  RecordContent,
  RecordInput,
  RecordStatus,
  RecordType,
  WorkItem,
} from '../../src/shared/domain/models';
import { parseJson } from '../fake-server/parseJson';
import { completeExtra, type RecordBody } from '../fake-server/resources/records';
import { START_TIME_MS } from '../fake-services/FakeClock';

type InputOfType<Type extends RecordType> = Extract<RecordInput, { type: Type }>;

export type RecordFields<Type extends RecordType> = Partial<
  Omit<RecordInput, 'type' | 'extra' | 'version'>
> & {
  extra?: Partial<InputOfType<Type>['extra']>;
};

/** The least that each type needs to be submitted. */
const REQUIRED_EXTRAS: { [Type in RecordType]: InputOfType<Type>['extra'] } = {
  briefing: {},
  firstPiece: { workProcess: 'Rebar fixing' },
  teamFirstPiece: { workProcess: 'Rebar fixing', teamName: 'Rebar Team 1' },
  inspectionRequest: {},
  concealedWork: {},
  qualityCheck: {},
  completionTest: {
    testItems: [{ name: 'Thickness', unit: 'mm', designValue: 200, measured: 201, tolerance: 2 }],
  },
  standby: { startAt: '2027-03-16T00:00:00.000Z', endAt: '2027-03-16T01:30:00.000Z' },
  instruction: { requirement: 'Clear the blocked side drain' },
  patrol: {},
};

export const RECORD_TYPES = Object.keys(REQUIRED_EXTRAS) as RecordType[];

/** Returns each status that a type can reach, with the actions that take a draft there. */
export function getActionsByStatus(
  type: RecordType,
): Partial<Record<RecordStatus, RequestedAction[]>> {
  if (type === 'standby' || type === 'patrol') return { draft: [], approved: ['submit'] };
  if (type === 'instruction') {
    return {
      draft: [],
      issued: ['submit'],
      replied: ['submit', 'reply'],
      closed: ['submit', 'reply', 'close'],
    };
  }
  return {
    draft: [],
    submitted: ['submit'],
    approved: ['submit', 'approve'],
    returned: ['submit', 'return'],
    rejected: ['submit', 'reject'],
  };
}

/** Returns complete content that can be submitted, with every default filled in. */
export function createRecordContent<Type extends RecordType>(
  workItem: Pick<WorkItem, 'id' | 'projectId' | 'stakeFrom' | 'stakeTo'>,
  type: Type,
  fields: RecordFields<Type> = {},
): RecordContent<Type> {
  const input = {
    projectId: workItem.projectId,
    workItemId: workItem.id,
    stakeFrom: workItem.stakeFrom,
    stakeTo: workItem.stakeTo,
    title: 'Pier 3 cap',
    occurredAt: new Date(START_TIME_MS).toISOString(),
    ...fields,
    type,
    extra: { ...REQUIRED_EXTRAS[type], ...fields.extra },
  };
  const body = parseJson({ $ref: 'RecordInput' }, input) as RecordBody;
  return { ...body, extra: completeExtra(body) } as unknown as RecordContent<Type>;
}
