import { t } from 'i18next';
import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { createSampleRow, createTextRow, getObservationRows } from '../../domain/detailRows';
import {
  commonRecordSchema,
  inspectionExtraSchema,
  longTextSchema,
} from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { ConcealedWorkFields } from './ConcealedWorkFields';

export const concealedWork: RecordTypeDefinition<'concealedWork'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('concealedWork'),
    extra: inspectionExtraSchema.extend({ coveringWork: longTextSchema }),
  }),
  getTemplate: getProcessTemplate,
  sections: {
    photos: FilesSection,
    details: ConcealedWorkFields,
    checklist: ChecklistSection,
    readings: ReadingsSection,
  },
  getDetailRows: content => [
    createTextRow('coveringWork', t('inspections.coveringWork'), content.extra.coveringWork),
    createSampleRow(content.extra),
    ...getObservationRows(content),
  ],
};
