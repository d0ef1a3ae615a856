import type { ApiSchemas, StoredAttachment } from '../../../src/shared/domain/models';
import { createApiError } from '../errors';
import type { Call } from '../operations';
import type { AttachmentRow } from '../state';

const MAX_ATTACHMENT_COUNT = 30;

function listFiles({ state }: Call, recordId: string): AttachmentRow[] {
  return [...state.file.values()].filter(file => file.attachment.recordId === recordId);
}

/** Returns the record's current files, then the removed ones that an earlier submission holds. */
export function listRecordAttachments(call: Call, recordId: string): StoredAttachment[] {
  return listFiles(call, recordId)
    .filter(
      file => file.isSubmitted || (file.purpose === 'submission' && !file.attachment.isRemoved),
    )
    .map(file => file.attachment)
    .sort((first, second) => Number(first.isRemoved) - Number(second.isRemoved));
}

function listCurrentIds(call: Call, recordId: string): string[] {
  return listRecordAttachments(call, recordId).flatMap(({ id, isRemoved }) =>
    isRemoved ? [] : [id],
  );
}

export function checkAttachmentLimit(call: Call, recordId: string, addedCount: number): void {
  if (listCurrentIds(call, recordId).length + addedCount > MAX_ATTACHMENT_COUNT) {
    throw createApiError('attachment_limit');
  }
}

export function markRemoved({ state }: Call, file: AttachmentRow): void {
  state.file.set(file.attachment.id, {
    ...file,
    attachment: { ...file.attachment, isRemoved: true },
  });
}

/** Makes the listed files those of the submission or reply, in that order, and returns their ids. */
export function submitFiles(
  call: Call<ApiSchemas['ActionInput']>,
  purpose: 'submission' | 'reply',
): string[] {
  const { state, id: recordId, body, userId } = call;
  const ids =
    body.attachmentIds ?? (purpose === 'submission' ? listCurrentIds(call, recordId) : []);
  const ownFiles = listFiles(call, recordId).filter(
    file => file.purpose === purpose && file.attachment.createdBy === userId,
  );
  const missingIds = ids.filter(id => !ownFiles.some(file => file.attachment.id === id));
  if (missingIds.length > 0)
    throw createApiError('attachment_missing', { attachmentIds: missingIds });

  if (purpose === 'submission') ownFiles.forEach(file => markRemoved(call, file));
  for (const id of ids) {
    const file = state.file.get(id);
    if (!file || (purpose === 'reply' && file.isSubmitted)) continue;
    const caption = body.attachmentCaptions?.[id] ?? file.attachment.caption;
    // A map keeps the order of insertion, which is the order of the record's files.
    state.file.delete(id);
    state.file.set(id, {
      ...file,
      isSubmitted: true,
      attachment: { ...file.attachment, caption, isRemoved: false },
    });
  }
  checkAttachmentLimit(call, recordId, 0);
  return ids;
}
