import { useQuery } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createFileKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { EmptyView, ErrorView, Spinner } from '../../../shared/ui';
import { PdfPageControls } from './PdfPageControls';

const FAILURE_STYLES = {
  passwordProtected: { icon: FileLock, tone: 'amber' },
  unreadable: { icon: FileX, tone: 'red' },
} as const;

interface PdfViewerProps {
  /** A FileStore path. */
  path: string;
}

function PdfPages({ path }: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore, views } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [failure, setFailure] = useState<keyof typeof FAILURE_STYLES>();
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: createFileKey(['uri', path]),
    queryFn: () => fileStore.getUri(path),
  });

  if (error) return <ErrorView error={error} onRetry={() => void refetch()} />;
  if (failure) {
    return (
      <EmptyView
        {...FAILURE_STYLES[failure]}
        title={t(`attachments.pdf.${failure}.title`)}
        hint={t(`attachments.pdf.${failure}.hint`)}
      />
    );
  }
  return (
    <View className="flex-1 bg-muted">
      <View className="flex-1 overflow-hidden">
        {uri !== undefined && (
          <views.PdfView
            uri={uri}
            pageNumber={pageNumber}
            onLoad={setPageCount}
            onPageChange={setPageNumber}
            onError={setFailure}
          />
        )}
        {pageCount === 0 && (
          <View className="absolute inset-0 items-center justify-center">
            <Spinner />
          </View>
        )}
      </View>
      {pageCount > 1 && (
        <PdfPageControls
          pageNumber={pageNumber}
          pageCount={pageCount}
          onPageChange={setPageNumber}
        />
      )}
    </View>
  );
}

/** Fills its parent, which provides the bottom inset. Each `path` opens at its first page. */
export function PdfViewer({ path }: PdfViewerProps): ReactElement {
  return <PdfPages key={path} path={path} />;
}
