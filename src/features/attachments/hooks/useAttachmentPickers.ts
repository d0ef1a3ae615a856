import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { AttachedFile } from '../../../shared/domain/models';
import { describeError } from '../../../shared/i18n/describeError';
import { useSheet } from '../../../shared/ui';
import type { CameraProblem, CameraProblemSheetProps } from '../components/CameraProblemSheet';
import { importPdf } from '../infrastructure/importPdf';
import { importPhoto } from '../infrastructure/importPhoto';
import { useDeferredScreenRemoval } from './useDeferredScreenRemoval';

export interface PickerCallbacks {
  /** Saves the draft. The system may terminate the app while a picker or Settings is open. */
  onBeforePick: () => void;
  /** While `isImporting` is true, `files` lacks picked files, so the form must not be submitted. */
  onImportingChange?: (isImporting: boolean) => void;
}

interface PickerOptions extends PickerCallbacks {
  freeCount: number;
  onImport: (file: AttachedFile) => void;
}

interface AttachmentPickers {
  takePhoto: () => void;
  pickPhotos: () => void;
  pickPdf: () => void;
  /** The picked files that are not stored yet. */
  pendingCount: number;
  /** Why the latest pick left a file out. */
  pickError?: string;
  cameraSheet: CameraProblemSheetProps;
}

export function useAttachmentPickers({
  freeCount,
  onImport,
  onBeforePick,
  onImportingChange,
}: PickerOptions): AttachmentPickers {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const services = useServices();
  const sheet = useSheet();
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>('denied');
  const [pendingCount, setPendingCount] = useState(0);
  const [pickError, setPickError] = useState<string>();
  const isPicking = useRef(false);
  // A camera photo exists nowhere else, and an unmounted form cannot add it to its draft.
  useDeferredScreenRemoval(pendingCount > 0);

  const runImports = async (imports: (() => Promise<AttachedFile>)[]): Promise<void> => {
    // Older Android galleries ignore the selection limit.
    const acceptedImports = imports.slice(0, freeCount);
    if (acceptedImports.length < imports.length) setPickError(t('attachments.field.full'));
    setPendingCount(acceptedImports.length);
    onImportingChange?.(true);
    for (const importFile of acceptedImports) {
      try {
        onImport(await importFile());
      } catch (error) {
        setPickError(describeError(error));
      }
      setPendingCount(count => count - 1);
    }
    onImportingChange?.(false);
  };

  const importPhotos = (temporaryUris: string[]): Promise<void> =>
    runImports(temporaryUris.map(uri => () => importPhoto(workspace, services, uri)));

  const startPicker = (runPicker: () => Promise<void>): void => {
    if (isPicking.current) return;
    if (freeCount <= 0) {
      setPickError(t('attachments.field.full'));
      return;
    }
    setPickError(undefined);
    onBeforePick();
    isPicking.current = true;
    runPicker()
      .catch((error: unknown) => setPickError(describeError(error)))
      .finally(() => {
        isPicking.current = false;
      });
  };

  const runCamera = async (): Promise<void> => {
    const result = await services.photoPicker.takePhoto();
    if (result.status === 'picked') {
      await importPhotos(result.temporaryUris);
    } else if (result.status !== 'cancelled') {
      setCameraProblem(result.status);
      sheet.open();
    }
  };

  const runGallery = async (): Promise<void> => {
    const result = await services.photoPicker.pickPhotos(freeCount);
    if (result.status === 'picked') await importPhotos(result.temporaryUris);
    else if (result.status !== 'cancelled') setPickError(t('attachments.field.galleryUnavailable'));
  };

  const runDocumentPicker = async (): Promise<void> => {
    const pickedDocument = await services.documentPicker.pickDocument('pdf');
    if (pickedDocument) await runImports([() => importPdf(workspace, services, pickedDocument)]);
  };

  const openSettings = (): void => {
    onBeforePick();
    services.operatingSystem
      .openAppSettings()
      .catch((error: unknown) => setPickError(describeError(error)));
  };

  return {
    takePhoto: () => startPicker(runCamera),
    pickPhotos: () => startPicker(runGallery),
    pickPdf: () => startPicker(runDocumentPicker),
    pendingCount,
    pickError,
    cameraSheet: {
      isVisible: sheet.isVisible,
      onClose: sheet.close,
      problem: cameraProblem,
      onOpenGallery: () => startPicker(runGallery),
      onOpenSettings: openSettings,
    },
  };
}
