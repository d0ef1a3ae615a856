import type { RecordType } from '../../../shared/domain/models';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import type { AwaitingRecord } from '../../approvals';

const URGENCY_WINDOW_MS = 86_400_000;

/** Most urgent first. A record's group is its status. */
export const TODO_GROUPS = [
  'issued',
  'returned',
  'submitted',
  'replied',
  'refused',
  'log',
] as const;

type TodoGroup = (typeof TODO_GROUPS)[number];

export interface RecordTodo {
  group: Exclude<TodoGroup, 'refused' | 'log'>;
  id: string;
  module: RecordType;
}

export interface RefusedTodo {
  group: 'refused';
  /** The outbox item's id. */
  id: string;
  module: RecordType | 'log' | null;
  title: string;
  state: OutboxState;
}

export type TodoItem = RecordTodo | RefusedTodo | { group: 'log'; id: 'log'; module: 'log' };

export type ModuleKey = RecordType | 'log' | 'approvalQueue' | 'documents' | 'drawings';

/** Moves records that are due or requested within a day to the front, earliest deadline first. */
export function sortByUrgency(records: AwaitingRecord[], nowMs: number): AwaitingRecord[] {
  const horizonMs = nowMs + URGENCY_WINDOW_MS;
  const getSortKey = ({ dueAt, requestedFor, status }: AwaitingRecord): number => {
    const deadline = (status === 'issued' && dueAt) || (status === 'submitted' && requestedFor);
    return deadline ? Math.min(Date.parse(deadline), horizonMs) : horizonMs;
  };
  return records
    .map(record => ({ record, key: getSortKey(record) }))
    .sort((first, second) => first.key - second.key)
    .map(({ record }) => record);
}

export function countModuleItems(items: TodoItem[], module: ModuleKey): number {
  return items.filter(item =>
    module === 'approvalQueue' ? item.group === 'submitted' : item.module === module,
  ).length;
}
