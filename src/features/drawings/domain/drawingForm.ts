import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { AttachedFile, Drawing } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { type DrawingRevision, selectRevisions } from './drawingRegister';

type DrawingTexts = Pick<Drawing, 'number' | 'revision' | 'title' | 'folder'>;
export type DrawingFormValues = DrawingTexts & { file: AttachedFile | null };
export type DrawingFields = DrawingTexts & { file: AttachedFile };

/** `A` gives `B` and `P09` gives `P10`. Any other scheme gives empty text. */
export function suggestNextRevision(revision: string): string {
  if (/^[A-Y]$/i.test(revision)) return String.fromCharCode(revision.charCodeAt(0) + 1);
  if (!/\d$/.test(revision)) return '';
  return revision.replace(/\d+$/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

export function getDrawingFormValues(
  previous: Drawing | undefined,
  folder: string,
): DrawingFormValues {
  if (!previous) return { file: null, number: '', revision: '', title: '', folder };
  return {
    file: null,
    number: previous.number,
    revision: suggestNextRevision(previous.revision),
    title: previous.title,
    folder: previous.folder,
  };
}

/** A number or folder that `register` already has is stored with its existing spelling. */
export function createDrawingFormSchema(register: DrawingRevision[]): z.ZodType<DrawingFields> {
  const findSpelling = (key: 'number' | 'folder', text: string): string =>
    register.find(drawing => isSameName(drawing[key], text))?.[key] ?? text;
  const isNewRevision = ({ number, revision }: DrawingTexts): boolean =>
    !selectRevisions(register, number).some(drawing => isSameName(drawing.revision, revision));

  return z
    .object({
      file: z.custom<AttachedFile>(file => file !== null, {
        abort: false,
        error: () => t('drawings.errors.fileRequired'),
      }),
      number: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
        t('drawings.errors.numberRequired'),
      ).overwrite(text => findSpelling('number', text)),
      revision: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
        t('drawings.errors.revisionRequired'),
      ),
      title: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('drawings.errors.titleRequired')),
      folder: createTextSchema(MAX_NAME_LENGTH).overwrite(text => findSpelling('folder', text)),
    })
    .refine(isNewRevision, {
      path: ['revision'],
      when: () => true,
      error: () => t('errors.duplicate_drawing_revision'),
    });
}
