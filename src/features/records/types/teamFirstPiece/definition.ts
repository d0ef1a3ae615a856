import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../../shared/domain/limits';
import { createSampleRow } from '../../domain/detailRows';
import { commonRecordSchema, pickedValueSchema } from '../../domain/recordSchemas';
import { getSampleTemplate } from '../../domain/templates';
import { firstPieceExtraSchema, getFirstPieceRows } from '../firstPiece/firstPieceContent';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';

export const teamFirstPiece: RecordTypeDefinition<'teamFirstPiece'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('teamFirstPiece'),
    extra: firstPieceExtraSchema.extend({
      teamName: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
        t('firstPiece.errors.teamRequired'),
      ),
      sampleRecordId: pickedValueSchema,
    }),
  }),
  getTemplate: getSampleTemplate,
  getDetailRows: content => [createSampleRow(content.extra), ...getFirstPieceRows(content)],
};
