import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../../shared/domain/limits';
import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { createSampleRow } from '../../domain/detailRows';
import { commonRecordSchema, pickedValueSchema } from '../../domain/recordSchemas';
import { getSampleTemplate } from '../../domain/templates';
import { ConclusionSection } from '../firstPiece/ConclusionSection';
import { firstPieceExtraSchema, getFirstPieceRows } from '../firstPiece/firstPieceContent';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { ComparedParametersSection, TeamFirstPieceFields } from './TeamFirstPieceFields';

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
  sections: {
    details: TeamFirstPieceFields,
    parameters: ComparedParametersSection,
    checklist: ChecklistSection,
    readings: ReadingsSection,
    files: FilesSection,
    conclusion: ConclusionSection,
  },
  getDetailRows: content => [createSampleRow(content.extra), ...getFirstPieceRows(content)],
};
