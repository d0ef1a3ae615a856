import type { components } from '../infrastructure/api/schema.generated';

/** Every schema of the server's OpenAPI file, by name. */
export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['User'];
export type Session = ApiSchemas['Session'];
export type Role = ApiSchemas['Role'];
export type RoadProject = ApiSchemas['Project'];
export type Member = ApiSchemas['Member'];
export type WorkItem = ApiSchemas['WorkItem'];
export type WorkTeam = ApiSchemas['WorkTeam'];
export type WorkProcess = ApiSchemas['WorkProcess'];
export type QualityRecord = ApiSchemas['QualityRecord'];
export type RecordInput = ApiSchemas['RecordInput'];
export type RecordType = ApiSchemas['RecordType'];
export type RecordStatus = ApiSchemas['RecordStatus'];
export type Checkpoint = ApiSchemas['Checkpoint'];
export type Measurement = ApiSchemas['Measurement'];
export type ApprovalAction = ApiSchemas['ApprovalAction'];
export type ActionName = ApiSchemas['ActionName'];
export type StoredAttachment = ApiSchemas['Attachment'];
export type SupervisionLogEntry = ApiSchemas['LogEntry'];
export type Drawing = ApiSchemas['Drawing'];
export type Change = ApiSchemas['Change'];
export type ErrorCode = ApiSchemas['ErrorCode'];

export type RecordOfType<Type extends RecordType> = Extract<QualityRecord, { type: Type }>;

/** What the phone knows of a photo or PDF, whether or not the server has it yet. */
export type AttachedFile = Pick<
  StoredAttachment,
  'id' | 'kind' | 'name' | 'caption' | 'sizeBytes' | 'sha256' | 'takenAt'
>;

type ContentKey =
  | 'projectId'
  | 'type'
  | 'workItemId'
  | 'stakeFrom'
  | 'stakeTo'
  | 'occurredAt'
  | 'lat'
  | 'lng'
  | 'title'
  | 'description'
  | 'checkpoints'
  | 'dueAt'
  | 'extra';

/** The fields of a record that its author writes. */
export type RecordContent<Type extends RecordType = RecordType> = {
  [EachType in Type]: Pick<RecordOfType<EachType>, ContentKey>;
}[Type];
