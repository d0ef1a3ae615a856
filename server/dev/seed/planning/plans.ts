import type { z } from 'zod';
import type { LogEntryInput } from '../../../src/log-entries/schemas.js';
import type { Role } from '../../../src/members/schemas.js';
import type { RequestedAction } from '../../../src/records/actionSchemas.js';
import type { measurementDefinitionSchema } from '../../../src/records/contentSchemas.js';
import type { recordInputSchema } from '../../../src/records/schemas.js';
import type { WorkItem } from '../../../src/work-items/schemas.js';
import type { LoginName } from '../../testLogins.js';
import type { Sheet } from '../files/drawings/Sheet.js';
import type { PhotoSubject } from '../files/photos.js';
import type { StakeRange } from './stakes.js';

/** One routine record in the life of a lot. Its texts are templates: see `expandTemplate`. */
export interface StagePlan {
  type: 'inspectionRequest' | 'concealedWork' | 'qualityCheck' | 'standby' | 'patrol';
  /** Days after the start of the lot. */
  dayOffset: number;
  /** The share of lots that have this record; 1 by default. */
  probability?: number;
  title: string;
  description: string;
  /** The covering work, operation or findings, depending on `type`. */
  detail?: string;
  checkpoints?: string[];
  photoSubject?: PhotoSubject;
  photoCaption?: string;
}

type MeasurementPlan = z.input<typeof measurementDefinitionSchema> & {
  readingRange: [min: number, max: number];
  decimalCount?: number;
};

export interface ProcessPlan {
  name: string;
  topic: string;
  method: string;
  qualityRequirements: string;
  safetyMeasures: string;
  checkpoints: string[];
  measurements: MeasurementPlan[];
  /** The approved method: each parameter's value by its name. */
  parameters: Record<string, string>;
  photoSubject: PhotoSubject;
  stages: StagePlan[];
  completion?: {
    /** Days after the start of the work item's last lot. */
    dayOffset: number;
    testItems: { name: string; unit: string; designValue: number; tolerance: number }[];
  };
}

export interface TeamPlan {
  name: string;
  processes: ProcessPlan[];
  /** The first worker leads the team. */
  roster: { name: string; trade: string }[];
}

/** A part of a work item that passes through the stages of its process, such as one pile. */
export interface LotPlan {
  name: string;
  startDaysAgo: number;
  range?: StakeRange;
}

export interface WorkItemPlan {
  level: WorkItem['level'];
  name: string;
  range: StakeRange;
  alignment?: string;
  process?: ProcessPlan;
  lots?: LotPlan[];
  children?: WorkItemPlan[];
}

export type FilePlan =
  | { kind: 'photo'; subject: PhotoSubject; variantIndex: number; caption: string }
  | { kind: 'pdf'; name: string; renderPdf: () => Promise<Uint8Array> };

type PickContent<Input> = Input extends { type: unknown; extra?: unknown; checkpoints?: unknown }
  ? Pick<Input, 'type' | 'extra' | 'checkpoints'>
  : never;

/** The fields of a record that depend on its type. */
export type RecordContent = PickContent<z.input<typeof recordInputSchema>>;

export interface ActionPlan {
  action: RequestedAction;
  comment?: string;
  /** Defaults to a few working hours after the previous action. */
  at?: Date;
  files?: FilePlan[];
  /** Replaces the record's content before a resubmission. */
  content?: RecordContent;
}

export interface RecordPlan {
  workItem: WorkItemPlan;
  /** Defaults to that of the work item. */
  range?: StakeRange;
  title: string;
  description: string;
  occurredAt: Date;
  content: RecordContent;
  files?: FilePlan[];
  /** The actions after the first submission. */
  laterActions?: ActionPlan[];
  isDraft?: boolean;
  dueAt?: Date;
  /** The title of the patrol from which an instruction was raised. */
  sourceTitle?: string;
  /** Who acts in each role; the role's main test login by default. */
  contractor?: LoginName;
  supervisor?: LoginName;
}

export type LogEntryPlan = Omit<LogEntryInput, 'projectId' | 'version'>;

export interface DrawingPlan {
  folder: string;
  number: string;
  title: string;
  revision: string;
  issuedAt: Date;
  note: string;
  /** Each function draws the views of one page. */
  pages: ((sheet: Sheet) => void)[];
}

export interface ProjectPlan {
  name: string;
  code: string;
  range: StakeRange;
  /** Everyone but the creator. An address that is no test login stays invited. */
  members: { inviteEmail: string; role: Role }[];
  teams: TeamPlan[];
  units: WorkItemPlan[];
  records: RecordPlan[];
  logEntries?: LogEntryPlan[];
  drawings?: DrawingPlan[];
}
