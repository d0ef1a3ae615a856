import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { AttachedFile, Drawing } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { type DrawingRevision, selectRevisions } from './drawingRegister';

/** Starts with a letter and has a digit: `D-01`. */
const NUMBER_PATTERN = /^[A-Z][A-Z.-]*\d[A-Z\d.-]*(?= )/i;
/** `Rev B` or `B 版`, as a separate word. */
const REVISION_PATTERN = / (?:Rev\.? ([A-Z\d]+)|([A-Z\d]+) ?版)(?= |$)/i;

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

/** Reads `D-01 Rev B General layout.pdf`. A name that starts with no number gives empty texts. */
function parseFileName(fileName = ''): Omit<DrawingTexts, 'folder'> {
  const baseName = fileName.replace(/\.pdf$/i, '').replace(/[\s_]+/g, ' ');
  const number = NUMBER_PATTERN.exec(baseName)?.[0];
  if (!number) return { number: '', revision: '', title: '' };
  const [, englishRevision, chineseRevision] = REVISION_PATTERN.exec(baseName) ?? [];
  return {
    number,
    revision: englishRevision ?? chineseRevision ?? '',
    title: baseName.slice(number.length).replace(REVISION_PATTERN, '').trim(),
  };
}

/** Sets the file of a new drawing, and takes each text that the user has not typed from its name. */
export function applyPickedFile(
  values: DrawingFormValues,
  file: AttachedFile | null,
): DrawingFormValues {
  const previousTexts = parseFileName(values.file?.name);
  const nextTexts = parseFileName(file?.name);
  const getText = (key: keyof typeof nextTexts): string =>
    values[key] === previousTexts[key] ? nextTexts[key] : values[key];
  return {
    ...values,
    file,
    number: getText('number'),
    revision: getText('revision'),
    title: getText('title'),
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
