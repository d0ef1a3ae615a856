import type { AttachedFile, QualityRecord } from '../../../shared/domain/models';

/** Returns the files of the latest submission in their order, without those of replies. */
export function getSubmittedFiles({ actions, attachments }: QualityRecord): AttachedFile[] {
  const submission = actions
    .filter(({ action }) => action === 'submit' || action === 'resubmit')
    .at(-1);
  return (submission?.attachmentIds ?? [])
    .flatMap(attachmentId => attachments.filter(({ id }) => id === attachmentId))
    .map(({ id, kind, name, caption, sizeBytes, sha256, takenAt }) => ({
      id,
      kind,
      name,
      caption,
      sizeBytes,
      sha256,
      takenAt,
    }));
}
