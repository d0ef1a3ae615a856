import { t } from 'i18next';

import type { AttachedFile, QualityRecord } from '../../../shared/domain/models';
import { getFileTitle } from '../../attachments';
import { getDetailRows } from '../../records';
import { pairByName } from './pairByName';
import { listRowValues, type RowValue } from './rowValues';
import { listSubmissions, type Submission } from './submissions';

/** An empty `previous` is an addition, and an empty `current` a removal. */
export interface ValueChange extends Pick<RowValue, 'kind' | 'label' | 'part'> {
  previous: string;
  current: string;
}

interface FileChange {
  kind: 'files';
  direction: 'added' | 'removed';
  fileKind: AttachedFile['kind'];
  files: AttachedFile[];
}

export type RecordChange = ValueChange | FileChange;

function listSubmissionValues({ content, workItemPath }: Submission): RowValue[] {
  return listRowValues(getDetailRows(content, workItemPath));
}

function compareValues(previous: Submission, current: Submission): ValueChange[] {
  const pairs = pairByName(
    listSubmissionValues(previous),
    listSubmissionValues(current),
    value => value.key,
  );
  return pairs.flatMap(pair => {
    const rowValue = pair.current ?? pair.previous;
    const values = { previous: pair.previous?.value ?? '', current: pair.current?.value ?? '' };
    if (!rowValue || values.previous === values.current) return [];
    return [{ kind: rowValue.kind, label: rowValue.label, part: rowValue.part, ...values }];
  });
}

function compareCaptions(
  previousFiles: AttachedFile[],
  currentFiles: AttachedFile[],
): ValueChange[] {
  return currentFiles.flatMap(file => {
    const previous = previousFiles.find(({ id }) => id === file.id)?.caption ?? file.caption;
    if (previous === file.caption) return [];
    const label = getFileTitle(file, currentFiles);
    const part = t('approvals.changes.parts.caption');
    return [{ kind: 'text', label, part, previous, current: file.caption }];
  });
}

function listFileChanges(
  direction: FileChange['direction'],
  ownFiles: AttachedFile[],
  otherFiles: AttachedFile[],
): FileChange[] {
  const changedFiles = ownFiles.filter(file => !otherFiles.some(({ id }) => id === file.id));
  return (['photo', 'pdf'] as const).flatMap(fileKind => {
    const files = changedFiles.filter(file => file.kind === fileKind);
    return files.length === 0 ? [] : [{ kind: 'files', direction, fileKind, files }];
  });
}

export function compareSubmissions(previous: Submission, current: Submission): RecordChange[] {
  return [
    ...compareValues(previous, current),
    ...compareCaptions(previous.files, current.files),
    ...listFileChanges('added', current.files, previous.files),
    ...listFileChanges('removed', previous.files, current.files),
  ];
}

/** Returns null unless the record was resubmitted and awaits a decision. */
export function listChangesSinceReturn(record: QualityRecord): RecordChange[] | null {
  if (record.actions.at(-1)?.action !== 'resubmit') return null;
  const [previous, current] = listSubmissions(record).slice(-2);
  return previous && current ? compareSubmissions(previous, current) : null;
}
