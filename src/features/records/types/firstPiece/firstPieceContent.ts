import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../../shared/domain/limits';
import type { RecordContent } from '../../../../shared/domain/models';
import { measurementListSchema } from '../../../measurements';
import {
  createLinkRow,
  createTextRow,
  type DetailRow,
  getObservationRows,
} from '../../domain/detailRows';
import {
  createListSchema,
  longTextSchema,
  nameSchema,
  pickedValueSchema,
} from '../../domain/recordSchemas';

// What a first piece and a work-team first piece have in common.

const parameterSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
    t('firstPiece.errors.parameterNameRequired'),
  ),
  value: longTextSchema,
});

const problemListSchema = createListSchema(
  z.object({ problem: longTextSchema, treatment: longTextSchema }),
).overwrite(problems =>
  problems.filter(({ problem, treatment }) => problem !== '' || treatment !== ''),
);

export const firstPieceExtraSchema = z.object({
  workProcess: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
    t('firstPiece.errors.processRequired'),
  ),
  teamName: nameSchema,
  briefingRecordId: pickedValueSchema,
  parameters: createListSchema(parameterSchema),
  measurements: measurementListSchema,
  problems: problemListSchema,
  conclusion: longTextSchema,
});

export function getFirstPieceRows(
  content: RecordContent<'firstPiece' | 'teamFirstPiece'>,
): DetailRow[] {
  const { briefingRecordId, parameters, problems, conclusion } = content.extra;
  return [
    createLinkRow('briefing', t('firstPiece.briefing'), briefingRecordId),
    {
      kind: 'parameters',
      key: 'parameters',
      label: t('firstPiece.parameters.title'),
      items: parameters.filter(({ value }) => value !== ''),
    },
    ...getObservationRows(content),
    { kind: 'problems', key: 'problems', label: t('firstPiece.problems.title'), items: problems },
    createTextRow('conclusion', t('records.sections.conclusion'), conclusion),
  ];
}
