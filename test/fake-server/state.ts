import type {
  Account,
  ApiSchemas,
  Change,
  Drawing,
  Member,
  QualityRecord,
  RoadProject,
  StoredAttachment,
  SupervisionLogEntry,
  WorkItem,
  WorkProcess,
  WorkTeam,
} from '../../src/shared/domain/models';

export type Entity = Change['entity'];

export interface RowByEntity {
  member: Member;
  workItem: WorkItem;
  workTeam: WorkTeam;
  workProcess: WorkProcess;
  record: QualityRecord;
  logEntry: SupervisionLogEntry;
  drawing: Drawing;
}

export interface AttachmentRow {
  attachment: StoredAttachment;
  bytes: Uint8Array;
  purpose: 'submission' | 'reply' | 'drawing';
  /** True once a timeline entry lists the file. */
  isSubmitted: boolean;
}

interface SignInCode {
  code: string;
  language: Account['language'];
  expiresAtMs: number;
  failedAttemptCount: number;
}

interface PasskeyRow {
  passkey: ApiSchemas['Passkey'];
  userId: string;
  credentialId: string;
}

export type EntityTables = { [Name in Entity]: Map<string, RowByEntity[Name]> };

/** Rows are replaced and never mutated, so copying the maps takes a consistent snapshot. */
export function createServerState() {
  const entityTables: EntityTables = {
    member: new Map(),
    workItem: new Map(),
    workTeam: new Map(),
    workProcess: new Map(),
    record: new Map(),
    logEntry: new Map(),
    drawing: new Map(),
  };
  return {
    ...entityTables,
    user: new Map<string, Account>(),
    project: new Map<string, Omit<RoadProject, 'role'>>(),
    file: new Map<string, AttachmentRow>(),
    userIdByToken: new Map<string, string>(),
    signInCodeByEmail: new Map<string, SignInCode>(),
    isUndeliverableByEmail: new Map<string, boolean>(),
    passkey: new Map<string, PasskeyRow>(),
    /** The user id is empty for a sign-in challenge. */
    userIdByChallengeId: new Map<string, string>(),
    /** In commit order. A cursor holds a nonce, which a restore from backup may have lost. */
    changeByNonce: new Map<string, { projectId: string; entity: Entity; id: string }>(),
    resultByIdempotencyKey: new Map<string, { requestText: string; result: unknown }>(),
  };
}

export type ServerState = ReturnType<typeof createServerState>;

export function copyServerState(state: ServerState): ServerState {
  const tables = Object.entries<Map<string, unknown>>(state);
  return Object.fromEntries(tables.map(([name, table]) => [name, new Map(table)])) as ServerState;
}
