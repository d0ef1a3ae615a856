import type { ReactElement } from 'react';

import { useWorkItemImport } from '../../hooks/useWorkItemImport';
import { ImportActionBar } from './ImportActionBar';
import { ImportFailure } from './ImportFailure';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export function ImportSteps({ projectId }: { projectId: string }): ReactElement {
  const workItemImport = useWorkItemImport(projectId);
  const { fileName, report, previewError, uploadFraction } = workItemImport;

  if (fileName === undefined) {
    return (
      <>
        <ImportGuide />
        <ImportActionBar workItemImport={workItemImport} />
      </>
    );
  }
  if (!report && !previewError) {
    return <ImportProgress fileName={fileName} uploadFraction={uploadFraction} />;
  }
  if (report?.errors.length === 0) {
    return <ImportPreview fileName={fileName} report={report} workItemImport={workItemImport} />;
  }
  return <ImportFailure fileName={fileName} workItemImport={workItemImport} />;
}
