import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TransportError } from '../../../shared/infrastructure/api/errors';
import { Card, EmptyView, ErrorView, ScreenScrollView, Spinner } from '../../../shared/ui';
import type { SizedFile } from '../domain/fileRules';
import { formatByteCount } from '../domain/fileSizes';
import { usePdfFetcher } from '../hooks/pdfQueries';
import { useDownloadQuery } from '../hooks/useDownloadQuery';
import { PdfViewer } from './PdfViewer';
import { TransferProgress } from './TransferProgress';

/** A PdfViewer that first downloads the file, unless it is on the phone. */
export function AttachedPdfViewer({ file }: { file: SizedFile }): ReactElement {
  const { t } = useTranslation();
  const fetchPdf = usePdfFetcher();
  const [fraction, setFraction] = useState<number>();
  const {
    data: path,
    error,
    refetch,
  } = useDownloadQuery(['pdf', file.id], () => fetchPdf(file, setFraction));
  const retryDownload = (): void => void refetch();

  if (path !== undefined) return <PdfViewer path={path} />;
  if (error) {
    return (
      <ScreenScrollView>
        {error instanceof TransportError ? (
          <EmptyView
            icon={CloudOff}
            tone="gray"
            title={t('attachments.pdf.notOnPhone.title')}
            hint={t('attachments.pdf.notOnPhone.hint', { size: formatByteCount(file.sizeBytes) })}
            action={{
              icon: RefreshCw,
              label: t('common.tryAgain'),
              variant: 'secondary',
              onPress: retryDownload,
            }}
          />
        ) : (
          <ErrorView error={error} onRetry={retryDownload} />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <View className="flex-1 items-center justify-center bg-muted px-gutter">
      {fraction === undefined ? (
        <Spinner />
      ) : (
        <Card className="w-full max-w-80">
          <TransferProgress
            label={t('attachments.pdf.downloading')}
            fraction={fraction}
            sizeBytes={file.sizeBytes}
          />
        </Card>
      )}
    </View>
  );
}
