import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection, ReadingsSection } from '../../components/editor/CommonSections';
import { commonRecordSchema } from '../../domain/recordSchemas';
import { getProcessTemplate } from '../../domain/templates';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { ConclusionSection } from './ConclusionSection';
import { firstPieceExtraSchema, getFirstPieceRows } from './firstPieceContent';
import { FirstPieceFields } from './FirstPieceFields';
import { ParametersSection } from './ParametersSection';

export const firstPiece: RecordTypeDefinition<'firstPiece'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('firstPiece'),
    extra: firstPieceExtraSchema,
  }),
  getTemplate: getProcessTemplate,
  sections: {
    details: FirstPieceFields,
    parameters: ParametersSection,
    checklist: ChecklistSection,
    readings: ReadingsSection,
    files: FilesSection,
    conclusion: ConclusionSection,
  },
  getDetailRows: getFirstPieceRows,
};
