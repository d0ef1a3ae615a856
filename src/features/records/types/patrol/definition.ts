import { t } from 'i18next';
import { z } from 'zod';

import { createTextRow, getObservationRows } from '../../domain/detailRows';
import { commonRecordSchema, longTextSchema } from '../../domain/recordSchemas';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';

export const patrol: RecordTypeDefinition<'patrol'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('patrol'),
    extra: z.object({ findings: longTextSchema }),
  }),
  getDetailRows: content => [
    createTextRow('findings', t('supervision.findings'), content.extra.findings),
    ...getObservationRows(content),
  ],
};
