import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../../../shared/domain/fieldSchemas';
import { MAX_LONG_TEXT_LENGTH } from '../../../../shared/domain/limits';
import { formatFullDate } from '../../../../shared/i18n/dateFormats';
import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection } from '../../components/editor/CommonSections';
import {
  createFactRow,
  createLinkRow,
  createTextRow,
  getObservationRows,
} from '../../domain/detailRows';
import { commonRecordSchema, nameSchema, pickedValueSchema } from '../../domain/recordSchemas';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { InstructionFields } from './InstructionFields';

export const instruction: RecordTypeDefinition<'instruction'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('instruction'),
    extra: z.object({
      targetOrg: nameSchema,
      requirement: createRequiredTextSchema(MAX_LONG_TEXT_LENGTH, () =>
        t('supervision.errors.requirementRequired'),
      ),
      sourceRecordId: pickedValueSchema,
      replyText: z.string().default(''),
    }),
  }),
  getInitialExtra: project => ({ targetOrg: project.contractorOrg }),
  sections: { details: InstructionFields, files: FilesSection, checklist: ChecklistSection },
  // The replies are timeline entries, each with its own text and photos.
  getDetailRows: content => [
    createFactRow('targetOrg', t('supervision.targetOrg'), content.extra.targetOrg),
    createFactRow(
      'dueAt',
      t('supervision.dueAt'),
      content.dueAt ? formatFullDate(content.dueAt) : '',
    ),
    createTextRow('requirement', t('supervision.requirement'), content.extra.requirement),
    ...getObservationRows(content),
    createLinkRow('source', t('supervision.source'), content.extra.sourceRecordId),
  ],
};
