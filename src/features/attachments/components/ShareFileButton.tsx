import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import {
  type FileReference,
  getStoredFileName,
  MIME_TYPES,
} from '../../../shared/infrastructure/files/AttachmentStore';
import { IconButton, Spinner, useToast } from '../../../shared/ui';

interface ShareFileButtonProps {
  file: FileReference;
  fileName: string;
}

/** Shares the original file, and downloads it first unless it is on the phone. */
export function ShareFileButton({ file, fileName }: ShareFileButtonProps): ReactElement {
  const { t } = useTranslation();
  const { attachmentStore } = useWorkspace();
  const { fileSharer } = useServices();
  const toast = useToast();
  const sharing = useMutation({
    mutationFn: async () =>
      fileSharer.shareFile({
        path: await attachmentStore.fetchFile(file, 'original'),
        fileName: fileName || getStoredFileName(file),
        mimeType: MIME_TYPES[file.kind],
      }),
    onError: error => toast.showError(error),
  });

  if (sharing.isPending) {
    return (
      <View className="h-touch w-touch items-center justify-center">
        <Spinner />
      </View>
    );
  }
  return <IconButton icon={Share} label={t('common.share')} onPress={() => sharing.mutate()} />;
}
