import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema } from '../../../shared/domain/fieldSchemas';
import { MAX_LONG_TEXT_LENGTH } from '../../../shared/domain/limits';
import type {
  AttachedFile,
  QualityRecord,
  RecordContent,
  RecordType,
} from '../../../shared/domain/models';
import type { ActionOperation } from '../../../shared/infrastructure/outbox/operations';
import { MAX_ATTACHMENT_COUNT } from '../../attachments';
import { getSubmittedFiles, isTestItemPassed } from '../../records';
import type { TestItem } from './itemTexts';
import { listPhotos } from './submissions';

const MIN_COMMENT_LENGTH = 5;

export type RecordAction = ActionOperation['action'];
export type Decision = Exclude<RecordAction, 'reply'>;

/** The values of a draft of kind `action`. Profile names the draft by `title`. */
export interface ActionValues {
  title: string;
  comment: string;
  files: AttachedFile[];
}

/** Returns the action's translation key: returning an instruction is sending it back. */
export function getActionKind<Action extends RecordAction>(
  type: RecordType,
  action: Action,
): Action | 'sendBack' {
  return type === 'instruction' && action === 'return' ? 'sendBack' : action;
}

export function listFailedTestItems({ extra }: RecordContent): TestItem[] {
  return 'testItems' in extra ? extra.testItems.filter(item => !isTestItemPassed(item)) : [];
}

export function isOverride(record: QualityRecord, action: RecordAction): boolean {
  return action === 'approve' && listFailedTestItems(record).length > 0;
}

export function isRequiredPhotoMissing(record: QualityRecord): boolean {
  return record.type === 'concealedWork' && listPhotos(getSubmittedFiles(record)).length === 0;
}

/** Returns how many photos a reply can add before the record reaches its limit. */
export function getFreeAttachmentCount({ attachments }: QualityRecord): number {
  return MAX_ATTACHMENT_COUNT - attachments.filter(attachment => !attachment.isRemoved).length;
}

/** `comment` is trimmed. Like the database, this counts code points. */
function getCommentError(
  record: QualityRecord,
  action: RecordAction,
  comment: string,
): string | null {
  const kind = getActionKind(record.type, action);
  if (kind === 'reply') return comment === '' ? t('approvals.reply.textRequired') : null;
  if (kind === 'close' || Array.from(comment).length >= MIN_COMMENT_LENGTH) return null;
  if (kind !== 'approve') return t(`approvals.actions.${kind}.commentRequired`);
  return isOverride(record, action) ? t('errors.override_comment_required') : null;
}

export function createActionSchema(
  record: QualityRecord,
  action: RecordAction,
): z.ZodType<Omit<ActionValues, 'title'>> {
  return z.object({
    comment: createTextSchema(MAX_LONG_TEXT_LENGTH).superRefine((comment, context) => {
      const message = getCommentError(record, action, comment);
      if (message !== null) context.addIssue(message);
    }),
    files: z
      .array(z.custom<AttachedFile>())
      .max(getFreeAttachmentCount(record), { error: () => t('errors.attachment_limit') }),
  });
}
