import { t } from 'i18next';
import { z } from 'zod';

import { ChecklistSection } from '../../components/editor/ChecklistSection';
import { FilesSection } from '../../components/editor/CommonSections';
import { createFactRow, createTextRow, getObservationRows } from '../../domain/detailRows';
import {
  commonRecordSchema,
  createListSchema,
  longTextSchema,
  nameSchema,
} from '../../domain/recordSchemas';
import { listAttendees, type Signature } from '../../domain/signatures';
import type { RecordTypeDefinition } from '../RecordTypeDefinition';
import { AttendeesSection } from './AttendeesSection';
import { BriefingFields, BriefingTextSection } from './BriefingFields';

export const briefing: RecordTypeDefinition<'briefing'> = {
  schema: commonRecordSchema.safeExtend({
    type: z.literal('briefing'),
    extra: z
      .object({
        level: z.enum(['project', 'section', 'team']).nullable(),
        workProcess: nameSchema,
        teamName: nameSchema,
        briefer: nameSchema,
        topic: longTextSchema,
        method: longTextSchema,
        qualityRequirements: longTextSchema,
        safetyMeasures: longTextSchema,
        attendees: createListSchema(z.string()),
        signatures: z.array(z.custom<Signature>()),
        pendingAttendee: z
          .string()
          .trim()
          .max(0, { error: () => t('briefing.attendees.notAdded') }),
      })
      .transform(({ pendingAttendee, ...extra }) => extra),
  }),
  getInitialExtra: (_project, author) => ({ level: 'team', briefer: author.displayName }),
  getTemplate: ({ process }) => ({
    topic: process?.name ?? '',
    method: process?.method ?? '',
    qualityRequirements: process?.qualityRequirements ?? '',
    safetyMeasures: process?.safetyMeasures ?? '',
  }),
  sections: {
    details: BriefingFields,
    content: BriefingTextSection,
    attendees: AttendeesSection,
    files: FilesSection,
    checklist: ChecklistSection,
  },
  getDetailRows: content => {
    const { extra } = content;
    return [
      createFactRow(
        'level',
        t('briefing.level'),
        extra.level ? t(`briefing.levels.${extra.level}`) : '',
      ),
      createFactRow('briefer', t('briefing.briefer'), extra.briefer),
      createTextRow('topic', t('briefing.topic'), extra.topic),
      createTextRow('method', t('briefing.method'), extra.method),
      createTextRow(
        'qualityRequirements',
        t('briefing.qualityRequirements'),
        extra.qualityRequirements,
      ),
      createTextRow('safetyMeasures', t('briefing.safetyMeasures'), extra.safetyMeasures),
      ...getObservationRows(content),
      {
        kind: 'attendees',
        key: 'attendees',
        label: t('records.sections.attendees'),
        items: listAttendees(content),
      },
    ];
  },
};
