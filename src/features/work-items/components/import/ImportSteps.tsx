import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserFacingError } from '../../../../shared/i18n/describeError';
import { ActionBar, Button, EmptyView, ErrorView, ScreenScrollView } from '../../../../shared/ui';
import { useWorkItemImport, type WorkItemImport } from '../../hooks/useWorkItemImport';
import { ImportErrorList } from './ImportErrorList';
import { ImportFileCard } from './ImportFileCard';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

interface ImportFailureProps {
  fileName: string;
  workItemImport: WorkItemImport;
}

function ImportFailure({
  fileName,
  workItemImport: { report, previewError, retryPreview },
}: ImportFailureProps): ReactElement {
  const { t } = useTranslation();
  const errors = report?.errors ?? [];
  const [firstError] = errors;
  if (firstError?.rowNumber) return <ImportErrorList fileName={fileName} errors={errors} />;

  const canRetry = previewError !== null && !(previewError instanceof UserFacingError);
  const hint = firstError
    ? t(`workItemImport.errors.${firstError.code}`, { value: firstError.value })
    : (previewError?.message ?? '');
  return (
    <ScreenScrollView>
      <ImportFileCard fileName={fileName} status={t('workItemImport.problems.notImported')} />
      {canRetry ? (
        <ErrorView
          title={t('workItemImport.problems.checkFailed')}
          error={previewError}
          onRetry={retryPreview}
        />
      ) : (
        <EmptyView
          icon={FileX}
          tone="red"
          title={t('workItemImport.problems.fileTitle')}
          hint={hint}
        />
      )}
    </ScreenScrollView>
  );
}

export function ImportSteps({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const workItemImport = useWorkItemImport(projectId);
  const { fileName, report, previewError, uploadFraction, chooseFile } = workItemImport;
  const hasFile = fileName !== undefined;

  if (hasFile && !report && !previewError) {
    return <ImportProgress fileName={fileName} uploadFraction={uploadFraction} />;
  }
  if (hasFile && report?.errors.length === 0) {
    return <ImportPreview fileName={fileName} report={report} workItemImport={workItemImport} />;
  }
  return (
    <>
      {hasFile ? (
        <ImportFailure fileName={fileName} workItemImport={workItemImport} />
      ) : (
        <ImportGuide />
      )}
      <ActionBar>
        <Button
          className="flex-1"
          icon={FolderOpen}
          label={t(hasFile ? 'workItemImport.chooseAnother' : 'workItemImport.chooseFile')}
          onPress={chooseFile}
        />
      </ActionBar>
    </>
  );
}
