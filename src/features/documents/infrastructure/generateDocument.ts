import type { Services } from '../../../shared/application/ports/Services';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { CaptionedPhoto, DocumentContent, Form } from '../domain/documentModel';
import { createPhotoReader } from './createPhotoReader';
import type * as PdfRenderer from './pdf/renderPdf';

/** The photos of one form that the PDF has a placeholder for. */
export interface MissingPhotos {
  reference: string;
  labels: string[];
}

export interface GeneratedDocument {
  /** A temporary FileStore path. */
  path: string;
  fileName: string;
  missingPhotos: MissingPhotos[];
}

interface GenerationOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** pdf-lib and fontkit unpack large tables when they load, which must not delay the app's launch. */
function loadPdfRenderer(): typeof PdfRenderer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- React Native's inline require
  return require('./pdf/renderPdf') as typeof PdfRenderer;
}

function listFormPhotos({ blocks }: Form): CaptionedPhoto[] {
  return blocks.flatMap(block => (block.kind === 'photos' ? block.photos : []));
}

function listMissingPhotos(forms: Form[], missingIds: Set<string>): MissingPhotos[] {
  return forms
    .map(form => ({
      reference: form.reference,
      labels: listFormPhotos(form)
        .filter(photo => missingIds.has(photo.id))
        .map(photo => photo.label),
    }))
    .filter(({ labels }) => labels.length > 0);
}

/** Writes the PDF to a temporary file. Once `signal` is aborted, it rejects at its next step. */
export async function generateDocument(
  workspace: Workspace,
  services: Services,
  content: DocumentContent,
  { signal, onProgress }: GenerationOptions = {},
): Promise<GeneratedDocument> {
  const { forms, name, project, title } = content;
  const readPhoto = createPhotoReader(workspace, services);
  const missingIds = new Set<string>();
  // One step for each form and each photo, one for starting and one for saving.
  const stepCount = forms.length + forms.flatMap(listFormPhotos).length + 2;
  let completedStepCount = 0;

  const completeStep = async (): Promise<void> => {
    // Yields to the event loop, so that the progress is drawn and Cancel can be pressed.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('document generation was aborted');
    completedStepCount += 1;
    onProgress?.(completedStepCount / stepCount);
  };

  await completeStep();
  const bytes = await loadPdfRenderer().renderPdf(content, {
    fileStore: services.fileStore,
    generatedAtMs: workspace.serverClock.getTimeMs(),
    onFormDrawn: completeStep,
    loadPhoto: async ({ id }) => {
      const photoBytes = await readPhoto(id);
      if (!photoBytes) missingIds.add(id);
      await completeStep();
      return photoBytes;
    },
  });
  await completeStep();

  const path = workspace.attachmentStore.getTemporaryPath(
    `${services.operatingSystem.createUuid()}.pdf`,
  );
  await services.fileStore.writeBytes(path, bytes);
  return {
    path,
    fileName: `${project.code} ${name} - ${title}.pdf`,
    missingPhotos: listMissingPhotos(forms, missingIds),
  };
}
