import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError, UserFacingError } from '../../../../shared/i18n/describeError';
import { TransportError } from '../../../../shared/infrastructure/api/errors';
import { EmptyView } from '../../../../shared/ui';
import type { WorkItemImport } from '../../hooks/useWorkItemImport';
import { ImportActionBar } from './ImportActionBar';
import { ImportErrorList } from './ImportErrorList';
import { ImportFileCard } from './ImportFileCard';

interface ImportFailureProps {
  fileName: string;
  workItemImport: WorkItemImport;
}

/** Shows the errors in the rows, an error of the whole file, or why the request failed. */
export function ImportFailure({ fileName, workItemImport }: ImportFailureProps): ReactElement {
  const { t } = useTranslation();
  const { report, previewError, retryPreview } = workItemImport;
  const errors = report?.errors ?? [];
  const [firstError] = errors;
  const isOffline = previewError instanceof TransportError;
  const canRetry = previewError !== null && !(previewError instanceof UserFacingError);
  const retryAction = { icon: RefreshCw, label: t('common.tryAgain'), onPress: retryPreview };
  const hint = firstError
    ? t(`workItemImport.errors.${firstError.code}`, { value: firstError.value })
    : describeError(previewError);

  return (
    <>
      {firstError?.rowNumber ? (
        <ImportErrorList fileName={fileName} errors={errors} />
      ) : (
        <>
          <View className="px-gutter pt-1">
            <ImportFileCard fileName={fileName} status={t('workItemImport.problems.notImported')} />
          </View>
          <EmptyView
            icon={isOffline ? CloudOff : FileX}
            tone={isOffline ? 'gray' : 'red'}
            title={t(`workItemImport.problems.${canRetry ? 'checkFailed' : 'fileTitle'}`)}
            hint={hint}
          />
        </>
      )}
      <ImportActionBar
        workItemImport={workItemImport}
        mainAction={canRetry ? retryAction : undefined}
      />
    </>
  );
}
