import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { createSampleRow, getObservationRows } from '../../domain/detailRows';
import { commonRecordSchema, inspectionExtraSchema } from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { QualityCheckFields } from './QualityCheckFields';

export const qualityCheck: RecordTypeDefinition<'qualityCheck'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('qualityCheck'),
    extra: inspectionExtraSchema,
  }),
  getTemplate: getProcessTemplate,
  sections: {
    details: QualityCheckFields,
    checklist: ChecklistSection,
    readings: ReadingsSection,
    files: FilesSection,
  },
  getDetailRows: content => [createSampleRow(content.extra), ...getObservationRows(content)],
};
