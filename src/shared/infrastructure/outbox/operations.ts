import type {
  ActionName,
  AttachedFile,
  Drawing,
  ErrorCode,
  Member,
  RecordContent,
  RoadProject,
  SupervisionLogEntry,
  WorkItem,
  WorkProcess,
  WorkTeam,
} from '../../domain/models';

/** The resources that one PUT writes. */
export interface ResourceByEntity {
  project: RoadProject;
  member: Member;
  workItem: WorkItem;
  workTeam: WorkTeam;
  workProcess: WorkProcess;
  logEntry: SupervisionLogEntry;
  drawing: Drawing;
}

export type ResourceEntity = keyof ResourceByEntity;

/** The `version` of a resource that the server does not have yet. */
export const NEW_VERSION = 0;

/**
 * `data` is the whole resource as screens show it until the server confirms it, with the `version`
 * that the edit started from. `files` are uploaded first.
 */
export type PutOperation<Entity extends ResourceEntity = ResourceEntity> = {
  [EachEntity in Entity]: {
    kind: 'put';
    entity: EachEntity;
    data: ResourceByEntity[EachEntity];
    files?: AttachedFile[];
  };
}[Entity];

export interface DeleteOperation {
  kind: 'delete';
  entity: 'member' | 'workItem' | 'workTeam' | 'workProcess' | 'record';
}

/** Puts the content, uploads the files and submits the record. */
export interface SubmitOperation {
  kind: 'submit';
  entity: 'record';
  content: RecordContent;
  version: number;
  comment: string;
  /** Every file of the submission in order, whether or not the server has it already. */
  files: AttachedFile[];
  /** Of a `kept` draft that was not valid yet: the editor's values, which `content` cannot hold. */
  formValues?: object;
}

/** A decision or a reply on the record's `version` that the user saw. */
export interface ActionOperation {
  kind: 'action';
  entity: 'record';
  action: Exclude<ActionName, 'submit' | 'resubmit'>;
  version: number;
  /** The latest timeline entry of that version, since versions repeat after a server restore. */
  lastActionId: string | undefined;
  comment: string;
  files: AttachedFile[];
}

export type OutboxOperation = PutOperation | DeleteOperation | SubmitOperation | ActionOperation;

/**
 * - `pending`: to be sent, or sent with an unknown outcome
 * - `failed`: refused; the user corrects, retries or discards it
 * - `conflict`: refused because someone else changed the entity first
 * - `kept`: set aside after a conflict, until the user recovers or discards it
 */
export type OutboxState = 'pending' | 'failed' | 'conflict' | 'kept';

export type FailureCode =
  | ErrorCode
  | 'network'
  | 'file_missing'
  | 'linked_record_missing'
  | 'work_item_missing'
  | 'storage_full'
  | 'unexpected';

export interface OutboxFailure {
  code: FailureCode;
  /** The file that was refused or is missing from the phone. */
  fileId?: string;
}

export function getOperationFiles(operation: OutboxOperation): AttachedFile[] {
  return operation.kind === 'delete' ? [] : (operation.files ?? []);
}
