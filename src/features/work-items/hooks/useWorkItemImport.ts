import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { useToast } from '../../../shared/ui';
import { countImportNodes, type ImportReport } from '../domain/importPreview';
import { sendImportFile } from '../infrastructure/importRequests';

interface ChosenFile {
  name: string;
  filePath: string;
}

export interface WorkItemImport {
  /** Undefined until a file is chosen. */
  fileName: string | undefined;
  uploadFraction: number;
  report: ImportReport | undefined;
  previewError: Error | null;
  isImporting: boolean;
  chooseFile: () => void;
  retryPreview: () => void;
  confirmImport: () => void;
}

export function useWorkItemImport(projectId: string): WorkItemImport {
  const { t } = useTranslation();
  const { documentPicker, fileStore, operatingSystem } = useServices();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [uploadFraction, setUploadFraction] = useState(0);

  const preview = useMutation({
    onMutate: () => setUploadFraction(0),
    mutationFn: ({ filePath }: ChosenFile) =>
      sendImportFile(workspace, {
        projectId,
        filePath,
        isDryRun: true,
        onUploadProgress: setUploadFraction,
      }),
  });
  const file = preview.variables;

  const selection = useMutation({
    mutationFn: async () => {
      const pickedDocument = await documentPicker.pickDocument('spreadsheet');
      if (!pickedDocument) return;
      const filePath = workspace.attachmentStore.getTemporaryPath(operatingSystem.createUuid());
      await fileStore.importFile(pickedDocument.temporaryUri, filePath);
      preview.mutate({ name: pickedDocument.name, filePath });
    },
    onError: error => toast.showError(error),
  });

  const mutationKey = ['workItemImport', file?.filePath];
  const confirmation = useMutation({
    mutationKey,
    mutationFn: async ({ filePath }: ChosenFile) => {
      const report = await sendImportFile(workspace, { projectId, filePath, isDryRun: false });
      await workspace.syncEngine.pull();
      return report;
    },
    onSuccess: ({ isApplied }, confirmedFile) => {
      if (!isApplied) {
        // The project changed after the preview, so that the file now has errors.
        preview.mutate(confirmedFile);
        return;
      }
      // The response to a retry counts nothing as new when only the first response was lost.
      const count = countImportNodes(preview.data?.nodes ?? []).new;
      toast.showSuccess(t('workItemImport.imported', { count }));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: error => toast.showError(error),
  });

  return {
    fileName: file?.name,
    uploadFraction,
    report: preview.data,
    previewError: preview.error,
    isImporting: confirmation.isPending,
    chooseFile: () => selection.mutate(),
    retryPreview: () => {
      if (file) preview.mutate(file);
    },
    confirmImport: () => {
      if (file && queryClient.isMutating({ mutationKey }) === 0) confirmation.mutate(file);
    },
  };
}
