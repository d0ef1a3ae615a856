import { t } from 'i18next';
import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection } from '../../components/editor/CommonSections';
import { createTextRow, getObservationRows } from '../../domain/detailRows';
import { commonRecordSchema, longTextSchema } from '../../domain/recordSchemas';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { PatrolFields } from './PatrolFields';

export const patrol: RecordTypeDefinition<'patrol'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('patrol'),
    extra: z.object({ findings: longTextSchema }),
  }),
  sections: { details: PatrolFields, files: FilesSection, checklist: ChecklistSection },
  getDetailRows: content => [
    createTextRow('findings', t('supervision.findings'), content.extra.findings),
    ...getObservationRows(content),
  ],
};
