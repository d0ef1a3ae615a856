import { t } from 'i18next';

import type { QualityRecord } from '../../../shared/domain/models';
import { getProcessName } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { AttachmentStore } from '../../../shared/infrastructure/files/AttachmentStore';
import { getSubmittedFiles, listMissingSteps, listSigningWarnings } from '../../records';
import { findWorkProcessByName } from '../../work-processes';
import {
  createWarning,
  type Finding,
  listContentFindings,
  listParameterWarnings,
} from '../domain/approvalFindings';
import { listPhotos } from '../domain/submissions';
import { findSample } from './detailQueries';

export function listApprovalFindings(database: LocalDatabase, record: QualityRecord): Finding[] {
  const process = findWorkProcessByName(database, record.projectId, getProcessName(record));
  const stepWarnings =
    record.type === 'briefing'
      ? listSigningWarnings(record, getSubmittedFiles(record))
      : listMissingSteps(database, record);
  const sample = findSample(database, record);
  const findings = listContentFindings(record, process);
  return [
    ...findings.filter(({ severity }) => severity === 'failure'),
    ...stepWarnings.map(warning => createWarning(warning)),
    ...(record.type === 'teamFirstPiece' && sample ? listParameterWarnings(sample, record) : []),
    ...findings.filter(({ severity }) => severity === 'warning'),
  ];
}

/** Returns a warning about the photos of which the phone has at most a thumbnail. */
export function findPhotoWarning(store: AttachmentStore, record: QualityRecord): Finding | null {
  const count = listPhotos(getSubmittedFiles(record)).filter(
    photo => !store.isCached(photo, 'preview') && !store.isCached(photo, 'original'),
  ).length;
  if (count === 0) return null;
  return createWarning(
    t('approvals.findings.photosOffline', { count }),
    t('approvals.findings.photosOfflineHint'),
  );
}
