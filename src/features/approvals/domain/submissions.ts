import type {
  ApprovalAction,
  AttachedFile,
  Measurement,
  QualityRecord,
  RecordContent,
} from '../../../shared/domain/models';

/** A record as it was when it was submitted. */
export interface Submission {
  content: RecordContent;
  workItemPath: string[];
  alignment: string;
  files: AttachedFile[];
}

/** Returns the files of a submission or a reply, with the captions that they had then. */
export function getActionFiles(record: QualityRecord, action: ApprovalAction): AttachedFile[] {
  const captions = new Map(action.snapshot?.attachments.map(({ id, caption }) => [id, caption]));
  return action.attachmentIds
    .flatMap(attachmentId => record.attachments.filter(({ id }) => id === attachmentId))
    .map(file => ({ ...file, caption: captions.get(file.id) ?? file.caption }));
}

/** Returns the submissions, oldest first. */
export function listSubmissions(record: QualityRecord): Submission[] {
  return record.actions.flatMap(action => {
    if (!action.snapshot) return [];
    const { workItemPath, alignment, attachments, ...fields } = action.snapshot;
    const content = { ...fields, projectId: record.projectId, type: record.type } as RecordContent;
    return [{ content, workItemPath, alignment, files: getActionFiles(record, action) }];
  });
}

export function listPhotos(files: AttachedFile[]): AttachedFile[] {
  return files.filter(file => file.kind === 'photo');
}

export function listMeasurements({ extra }: RecordContent): Measurement[] {
  return 'measurements' in extra ? extra.measurements : [];
}
