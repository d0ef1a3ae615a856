import { z } from 'zod';

import { createSampleRow, getObservationRows } from '../../domain/detailRows';
import { commonRecordSchema, inspectionExtraSchema } from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';

export const qualityCheck: RecordTypeDefinition<'qualityCheck'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('qualityCheck'),
    extra: inspectionExtraSchema,
  }),
  getTemplate: getProcessTemplate,
  getDetailRows: content => [createSampleRow(content.extra), ...getObservationRows(content)],
};
