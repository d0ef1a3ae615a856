import { t } from 'i18next';

import type { Drawing, RoadProject } from '../../../shared/domain/models';
import { getNameKey, isSameName } from '../../../shared/domain/names';
import { compareSortKeys, getNaturalSortKey } from '../../../shared/domain/sortKeys';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import type { SizedFile } from '../../attachments';

/** One revision of a drawing, on the server or still in the outbox. */
export type DrawingRevision = WithOutboxState<Drawing>;

export interface DrawingFolder {
  /** Empty for the drawings that have no folder. */
  name: string;
  currentCount: number;
  /** The current revisions whose file is on the phone. */
  savedCount: number;
}

function getSortKey(text: string): string {
  return getNaturalSortKey(getNameKey(text));
}

/** Orders by number, and the revisions of one number from the newest, starting with queued ones. */
export function sortRevisions<Revision extends DrawingRevision>(revisions: Revision[]): Revision[] {
  return revisions
    .map(revision => ({
      revision,
      key: getSortKey(revision.number),
      isQueued: revision.outboxState !== undefined,
    }))
    .sort(
      (first, second) =>
        compareSortKeys(first.key, second.key) ||
        Number(second.isQueued) - Number(first.isQueued) ||
        compareSortKeys(second.revision.createdAt, first.revision.createdAt),
    )
    .map(({ revision }) => revision);
}

/** Orders by name, with the drawings that have no folder last. */
export function sortFolders(folders: DrawingFolder[]): DrawingFolder[] {
  return [...folders].sort(
    (first, second) =>
      Number(first.name === '') - Number(second.name === '') ||
      compareSortKeys(getSortKey(first.name), getSortKey(second.name)),
  );
}

/** Returns the revisions of `number`, newest first. */
export function selectRevisions(register: DrawingRevision[], number: string): DrawingRevision[] {
  return sortRevisions(register.filter(drawing => isSameName(drawing.number, number)));
}

/** A queued revision is not current: it supersedes nothing until the server has stored it. */
export function isCurrentRevision(drawing: DrawingRevision): boolean {
  return drawing.status === 'current' && drawing.outboxState === undefined;
}

export function getDrawingFile(drawing: Drawing): SizedFile {
  return { id: drawing.fileAttachmentId, kind: 'pdf', sizeBytes: drawing.fileSizeBytes };
}

export function getFolderLabel(folderName: string): string {
  return folderName || t('drawings.folders.unfiled');
}

/** `D-01 Rev B General layout` */
export function getRevisionTitle({ number, revision, title }: Drawing): string {
  return `${number} ${t('drawings.revision', { revision })} ${title}`;
}

/** The recipient does not see the app's banner, so the name of a superseded file says so. */
export function getSharedFileName(drawing: Drawing): string {
  const name = `${getRevisionTitle(drawing)}.pdf`;
  return drawing.status === 'superseded' ? t('drawings.viewer.supersededFileName', { name }) : name;
}

export function canUploadDrawings({ role, archived }: RoadProject): boolean {
  return role === 'admin' && !archived;
}
