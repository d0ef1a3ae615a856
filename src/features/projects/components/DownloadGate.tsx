import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../shared/ui';
import { useIsDownloading } from '../hooks/useIsDownloading';

/** Wraps an empty state, which is true only once the whole project is on the phone. */
export function DownloadGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  if (!isDownloading) return children;
  return (
    <EmptyView
      icon={CloudDownload}
      tone="gray"
      title={t('sync.stillDownloading.title')}
      hint={t('sync.stillDownloading.hint')}
    />
  );
}
