import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../../shared/application/servicesContext';
import { MIME_TYPES } from '../../../shared/infrastructure/files/AttachmentStore';
import { ActionBar, Button, ErrorView, useToast } from '../../../shared/ui';
import { PdfViewer } from '../../attachments';
import type { DocumentContent } from '../domain/documentModel';
import { useGeneratedDocument } from '../hooks/useGeneratedDocument';
import type { GeneratedDocument } from '../infrastructure/generateDocument';
import { GenerationProgress } from './GenerationProgress';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function DocumentView({ content }: { content: DocumentContent }): ReactElement {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const toast = useToast();
  const { query, progress } = useGeneratedDocument(content);
  const sharing = useMutation({
    mutationFn: ({ path, fileName }: GeneratedDocument) =>
      fileSharer.shareFile({ path, fileName, mimeType: MIME_TYPES.pdf }),
    onError: error => toast.showError(error),
  });
  const regenerateDocument = (): void => void query.refetch();

  if (query.isPending || query.isFetching) return <GenerationProgress fraction={progress} />;
  if (query.isError) {
    return (
      <ErrorView
        title={t('documents.viewer.failed')}
        error={query.error}
        onRetry={regenerateDocument}
      />
    );
  }
  const { missingPhotos, path } = query.data;
  return (
    <>
      {missingPhotos.length > 0 && (
        <MissingPhotosNotice missingPhotos={missingPhotos} onRetry={regenerateDocument} />
      )}
      <View className="flex-1 border-t border-border">
        <PdfViewer path={path} />
      </View>
      <ActionBar>
        <Button
          icon={Share}
          label={t('documents.viewer.share')}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(query.data)}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
