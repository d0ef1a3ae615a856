import { z } from 'zod';
import {
  idSchema,
  optionalNameSchema,
  requiredNameSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';

const drawingFields = {
  projectId: idSchema,
  folder: optionalNameSchema,
  number: requiredNameSchema,
  title: requiredNameSchema,
  revision: requiredNameSchema,
  fileAttachmentId: idSchema,
};

export const drawingInputSchema = z
  .object({
    ...drawingFields,
    supersedesDrawingId: idSchema.nullish().meta({
      description:
        'The current revision of this number, or null for a new number. When omitted, the ' +
        'drawing supersedes whichever revision is current.',
    }),
  })
  .meta({ id: 'DrawingInput' });

export const drawingSchema = z
  .object({
    id: idSchema,
    ...drawingFields,
    status: z.enum(['current', 'superseded']),
    fileSizeBytes: z.int(),
    supersedesDrawingId: idSchema.nullable(),
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Drawing' });

export type DrawingInput = z.output<typeof drawingInputSchema>;
export type Drawing = z.output<typeof drawingSchema>;
