import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../http/fieldSchemas.js';

const attachmentKindSchema = z.enum(['photo', 'pdf']);
const photoSizeSchema = z.enum(['thumbnail', 'preview']);

export const captionSchema = createTextSchema(1000);

export const attachmentFieldsSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    recordId: idSchema.optional(),
    drawingId: idSchema.optional(),
    kind: attachmentKindSchema,
    name: createTextSchema(255).default(''),
    caption: captionSchema.default(''),
    takenAt: timestampSchema.optional().meta({ description: 'Defaults to the time of upload.' }),
    sha256: z.hash('sha256').toLowerCase().optional(),
  })
  .refine(fields => (fields.recordId === undefined) !== (fields.drawingId === undefined), {
    path: ['recordId'],
    error: 'exactly one of recordId and drawingId is required',
  })
  .refine(fields => fields.drawingId === undefined || fields.kind === 'pdf', {
    path: ['kind'],
    error: 'must be pdf when drawingId is set',
  });

export const downloadQuerySchema = z.object({ size: photoSizeSchema.optional() });

export const attachmentSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    recordId: idSchema.nullable(),
    drawingId: idSchema.nullable(),
    kind: attachmentKindSchema,
    remoteUrl: z
      .string()
      .meta({ description: "The download path, relative to the API's address." }),
    name: z.string(),
    caption: z.string(),
    sizeBytes: z.int(),
    sha256: z.string(),
    takenAt: timestampSchema,
    createdBy: idSchema,
    isRemoved: z.boolean(),
  })
  .meta({ id: 'Attachment' });

export type AttachmentKind = z.output<typeof attachmentKindSchema>;
export type PhotoSize = z.output<typeof photoSizeSchema>;
export type AttachmentFields = z.output<typeof attachmentFieldsSchema>;
export type Attachment = z.output<typeof attachmentSchema>;
