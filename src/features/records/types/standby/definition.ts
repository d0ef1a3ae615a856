import { t } from 'i18next';
import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection } from '../../components/editor/CommonSections';
import {
  createFactRow,
  createTextRow,
  createTimeRow,
  getObservationRows,
} from '../../domain/detailRows';
import { commonRecordSchema, longTextSchema } from '../../domain/recordSchemas';
import { formatTimeSpan } from '../../domain/recordTimes';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { StandbyFields } from './StandbyFields';

const standbyExtraSchema = z
  .object({
    operation: longTextSchema,
    startAt: z.string({ error: () => t('supervision.errors.startRequired') }),
    endAt: z.string({ error: () => t('supervision.errors.endRequired') }),
  })
  .refine(({ startAt, endAt }) => Date.parse(endAt) > Date.parse(startAt), {
    path: ['endAt'],
    error: () => t('supervision.errors.endBeforeStart'),
  });

export const standby: RecordTypeDefinition<'standby'> = {
  schema: commonRecordSchema
    .safeExtend({ type: z.literal('standby'), extra: standbyExtraSchema })
    .transform(content => ({ ...content, occurredAt: content.extra.startAt })),
  sections: { details: StandbyFields, checklist: ChecklistSection, files: FilesSection },
  getDetailRows: content => {
    const { operation, startAt, endAt } = content.extra;
    return [
      createTimeRow('startAt', t('supervision.startAt'), startAt),
      createTimeRow('endAt', t('supervision.endAt'), endAt),
      createFactRow('duration', t('supervision.duration'), formatTimeSpan(startAt, endAt)),
      createTextRow('operation', t('supervision.operation'), operation),
      ...getObservationRows(content),
    ];
  },
};
