import { t } from 'i18next';
import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { createSampleRow, createTimeRow, getObservationRows } from '../../domain/detailRows';
import {
  commonRecordSchema,
  inspectionExtraSchema,
  pickedValueSchema,
} from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { InspectionRequestFields } from './InspectionRequestFields';

export const inspectionRequest: RecordTypeDefinition<'inspectionRequest'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('inspectionRequest'),
    extra: inspectionExtraSchema
      .extend({ requestedFor: pickedValueSchema })
      .transform(({ workProcess, ...extra }) => ({ ...extra, processName: workProcess })),
  }),
  getTemplate: getProcessTemplate,
  sections: {
    details: InspectionRequestFields,
    checklist: ChecklistSection,
    readings: ReadingsSection,
    files: FilesSection,
  },
  getDetailRows: content => [
    createTimeRow('requestedFor', t('inspections.requestedFor'), content.extra.requestedFor),
    createSampleRow(content.extra),
    ...getObservationRows(content),
  ],
};
