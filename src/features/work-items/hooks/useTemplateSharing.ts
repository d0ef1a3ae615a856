import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { useToast } from '../../../shared/ui';
import { createTemplateCsv } from '../infrastructure/importTemplate';

export function useTemplateSharing(): () => void {
  const { t } = useTranslation();
  const { fileSharer, fileStore } = useServices();
  const path = useWorkspace().attachmentStore.getTemporaryPath('template.csv');
  const toast = useToast();
  const sharing = useMutation({
    mutationFn: async () => {
      const fileName = t('workItemImport.template.fileName');
      await fileStore.writeBytes(path, new TextEncoder().encode(createTemplateCsv()));
      await fileSharer.shareFile({ path, fileName, mimeType: 'text/csv' });
    },
    onError: error => toast.showError(error),
  });
  return () => sharing.mutate();
}
