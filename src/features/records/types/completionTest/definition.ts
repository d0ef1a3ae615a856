import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema, decimalSchema } from '../../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../../shared/domain/limits';
import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { createSampleRow, getObservationRows } from '../../domain/detailRows';
import {
  commonRecordSchema,
  createListSchema,
  inspectionExtraSchema,
  nameSchema,
} from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import { BLANK_TEST_ITEM, isTestItemPassed } from '../../domain/testItems';
import { QualityCheckFields } from '../qualityCheck/QualityCheckFields';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { TestItemsSection } from './TestItemsSection';

const testItemSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
      t('inspections.errors.testItemNameRequired'),
    ),
    unit: nameSchema,
    designValue: decimalSchema,
    tolerance: decimalSchema.refine(tolerance => tolerance >= 0, {
      error: () => t('inspections.errors.negativeTolerance'),
    }),
    measured: decimalSchema,
  })
  .transform(item => ({ ...item, passed: isTestItemPassed(item) }));

export const completionTest: RecordTypeDefinition<'completionTest'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('completionTest'),
    extra: inspectionExtraSchema.extend({
      testItems: createListSchema(testItemSchema).min(1, {
        error: () => t('inspections.errors.testItemRequired'),
      }),
    }),
  }),
  getInitialExtra: () => ({ testItems: [BLANK_TEST_ITEM] }),
  getTemplate: getProcessTemplate,
  sections: {
    details: QualityCheckFields,
    testItems: TestItemsSection,
    checklist: ChecklistSection,
    readings: ReadingsSection,
    files: FilesSection,
  },
  getDetailRows: content => [
    {
      kind: 'testItems',
      key: 'testItems',
      label: t('records.sections.testItems'),
      items: content.extra.testItems,
    },
    createSampleRow(content.extra),
    ...getObservationRows(content),
  ],
};
