import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../shared/ui';
import { type SizedFile, usePdfFetcher } from '../../attachments';

interface SavingProgress {
  /** The file being downloaded, from 1. */
  fileNumber: number;
  fileCount: number;
  receivedBytes: number;
  totalBytes: number;
}

export interface OfflineSaving {
  progress: SavingProgress | null;
  startSaving: (files: SizedFile[]) => void;
  /** The file being downloaded still completes. */
  stopSaving: () => void;
}

function sumSizes(files: SizedFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function useOfflineSaving(): OfflineSaving {
  const { t } = useTranslation();
  const toast = useToast();
  const fetchPdf = usePdfFetcher();
  const [progress, setProgress] = useState<SavingProgress | null>(null);
  const activeRun = useRef<AbortController | null>(null);

  useEffect(() => () => activeRun.current?.abort(), []);

  const stopSaving = (): void => {
    activeRun.current?.abort();
    activeRun.current = null;
    setProgress(null);
  };

  const saveFiles = async (files: SizedFile[], signal: AbortSignal): Promise<void> => {
    const totals = { fileCount: files.length, totalBytes: sumSizes(files) };
    try {
      for (const [index, file] of files.entries()) {
        const reportProgress = (fraction: number): void => {
          const receivedBytes = sumSizes(files.slice(0, index)) + fraction * file.sizeBytes;
          if (!signal.aborted) setProgress({ ...totals, fileNumber: index + 1, receivedBytes });
        };
        reportProgress(0);
        await fetchPdf(file, reportProgress);
        if (signal.aborted) return;
      }
      toast.showSuccess(t('drawings.offline.saved'));
    } catch (error) {
      if (signal.aborted) return;
      toast.showError(error);
    }
    stopSaving();
  };

  const startSaving = (files: SizedFile[]): void => {
    if (activeRun.current) return;
    activeRun.current = new AbortController();
    void saveFiles(files, activeRun.current.signal);
  };

  return { progress, startSaving, stopSaving };
}
