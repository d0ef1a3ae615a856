import type { QualityRecord } from '../../domain/models';

/**
 * Returns the record with the content of its latest submission. On the server, a returned record
 * also holds the edits of a resubmission that is still uploading, or that its author has discarded.
 */
export function getSubmittedRecord(record: QualityRecord): QualityRecord {
  if (record.status !== 'returned') return record;
  const snapshot = record.actions.flatMap(action => action.snapshot ?? []).at(-1);
  if (!snapshot) return record;

  const { workItemPath, alignment, attachments: submittedFiles, ...content } = snapshot;
  const timelineFileIds = record.actions.flatMap(action => action.attachmentIds);
  const attachments = record.attachments
    .filter(({ id }) => timelineFileIds.includes(id))
    .map(attachment => {
      const submittedFile = submittedFiles.find(({ id }) => id === attachment.id);
      return { ...attachment, ...submittedFile, isRemoved: !submittedFile };
    });
  return { ...record, ...content, attachments } as QualityRecord;
}
