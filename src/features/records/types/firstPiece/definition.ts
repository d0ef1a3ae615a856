import { z } from 'zod';

import { commonRecordSchema } from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { firstPieceExtraSchema, getFirstPieceRows } from './firstPieceContent';

export const firstPiece: RecordTypeDefinition<'firstPiece'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('firstPiece'),
    extra: firstPieceExtraSchema,
  }),
  getTemplate: getProcessTemplate,
  getDetailRows: getFirstPieceRows,
};
