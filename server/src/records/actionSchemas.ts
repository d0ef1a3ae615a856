import { z } from 'zod';
import { captionSchema } from '../attachments/schemas.js';
import { idSchema, longTextSchema, timestampSchema, versionSchema } from '../http/fieldSchemas.js';
import { stakeSchema } from '../http/stakeSchemas.js';
import { roleSchema } from '../members/schemas.js';
import { checkpointSchema, MAX_LIST_LENGTH } from './contentSchemas.js';
import * as extras from './extraSchemas.js';

const actionNameSchema = z
  .enum(['submit', 'approve', 'return', 'reject', 'reply', 'close', 'resubmit'])
  .meta({ id: 'ActionName' });

// The size is checked first: reporting on each of 100,000 entries takes seconds.
const attachmentCaptionsSchema = z.preprocess(
  (captions, context) => {
    if (captions instanceof Object && Object.keys(captions).length > MAX_LIST_LENGTH) {
      context.addIssue(`must have at most ${MAX_LIST_LENGTH} entries`);
    }
    return captions;
  },
  z.record(idSchema, captionSchema),
);

export const actionInputSchema = z
  .object({
    version: versionSchema,
    lastActionId: idSchema.optional().meta({
      description:
        'The latest timeline entry that the caller saw; 409 if it is not the latest. Unlike ' +
        '`version`, it does not repeat after the server is restored from a backup.',
    }),
    comment: longTextSchema,
    attachmentIds: z
      .array(idSchema)
      .max(MAX_LIST_LENGTH)
      .refine(ids => new Set(ids).size === ids.length, 'must not contain duplicates')
      .optional()
      .meta({
        description:
          'The files of a submission or reply, in order. When omitted, a submission holds the ' +
          "record's current files and a reply holds none.",
      }),
    attachmentCaptions: attachmentCaptionsSchema.default({}),
  })
  .meta({ id: 'ActionInput' });

const recordSnapshotSchema = z
  .object({
    title: z.string(),
    description: z.string(),
    workItemId: idSchema,
    workItemPath: z.array(z.string()),
    alignment: z.string(),
    stakeFrom: stakeSchema,
    stakeTo: stakeSchema,
    occurredAt: timestampSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    dueAt: timestampSchema.nullable(),
    checkpoints: z.array(checkpointSchema),
    // Defaults let a member match any subset of its fields, so each is strict and subsets go first.
    extra: z.union([
      extras.qualityCheckExtraSchema.strict(),
      extras.briefingExtraSchema.strict(),
      extras.firstPieceExtraSchema.strict(),
      extras.teamFirstPieceExtraSchema.strict(),
      extras.inspectionRequestExtraSchema.strict(),
      extras.concealedWorkExtraSchema.strict(),
      extras.completionTestExtraSchema.strict(),
      extras.standbyExtraSchema.strict(),
      extras.instructionExtraSchema.strict(),
      extras.patrolExtraSchema.strict(),
    ]),
    attachments: z.array(z.object({ id: idSchema, caption: z.string() })),
  })
  .meta({ id: 'RecordSnapshot' });

export const approvalActionSchema = z
  .object({
    id: idSchema,
    recordId: idSchema,
    actorId: idSchema,
    actorName: z.string(),
    actorRole: roleSchema,
    action: actionNameSchema,
    comment: z.string(),
    at: timestampSchema,
    isOverride: z.boolean(),
    attachmentIds: z.array(idSchema),
    snapshot: recordSnapshotSchema.nullable(),
  })
  .meta({ id: 'ApprovalAction' });

/** A client never requests `resubmit`: it is how `submit` on a returned record is logged. */
export type RequestedAction = Exclude<z.output<typeof actionNameSchema>, 'resubmit'>;
export type ActionInput = z.output<typeof actionInputSchema>;
