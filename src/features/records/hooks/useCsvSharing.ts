import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { useToast } from '../../../shared/ui';
import { formatIsoDate } from '../domain/listEntries';
import { createModuleCsv } from '../infrastructure/moduleCsv';
import type { ModuleQuery } from '../infrastructure/recordListQueries';

export function useCsvSharing(): UseMutationResult<void, Error, ModuleQuery> {
  const { t } = useTranslation();
  const { fileSharer, fileStore } = useServices();
  const { attachmentStore, database, serverClock } = useWorkspace();
  const project = useCurrentProject();
  const toast = useToast();
  return useMutation({
    mutationFn: async query => {
      const path = attachmentStore.getTemporaryPath('register.csv');
      const moduleName = t(`records.types.${query.type}.module`);
      const fileName = `${project.code} ${moduleName} ${formatIsoDate(serverClock.getTimeMs())}.csv`;
      await fileStore.writeBytes(path, new TextEncoder().encode(createModuleCsv(database, query)));
      await fileSharer.shareFile({ path, fileName, mimeType: 'text/csv' });
    },
    onError: error => toast.showError(error),
  });
}
