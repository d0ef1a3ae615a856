import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { RecordType } from '../../../shared/domain/models';
import { Banner } from '../../../shared/ui';
import { shouldFollowFirstPiece } from '../domain/submissionWarnings';
import { useRecordOpening } from '../hooks/useRecordOpening';
import { getFirstPieceWarning } from '../readiness';

interface FirstPieceWarningProps {
  type: RecordType;
  workItemId: string | null;
  workProcess: string;
}

/** Renders nothing unless the type should follow a first piece and its work item has none approved. */
export const FirstPieceWarning = memo(function FirstPieceWarning({
  type,
  workItemId,
  workProcess,
}: FirstPieceWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const projectId = useCurrentProject().id;
  const openRecord = useRecordOpening();
  const { data: warning } = useLocalQuery(
    ['firstPieceWarning', projectId, type, workItemId, workProcess],
    database =>
      workItemId && shouldFollowFirstPiece(type)
        ? getFirstPieceWarning(database, { projectId, workItemId, processName: workProcess })
        : null,
    { shouldKeepPreviousData: true },
  );
  if (!warning) return null;

  const { sample } = warning;
  const sampleLink = sample && {
    message: t('records.firstPieceWarning.sampleElsewhere', { serialNo: sample.serialNo }),
    onPress: () => openRecord(sample.id),
  };
  return (
    <Banner
      icon={TriangleAlert}
      tone="amber"
      title={t('records.firstPieceWarning.title')}
      {...sampleLink}
    />
  );
});
