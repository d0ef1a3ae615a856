import type { DocumentPicker } from '../../src/shared/application/ports/DocumentPicker';
import type { PhotoPicker } from '../../src/shared/application/ports/PhotoPicker';
import asphalt from '../photos/asphalt.jpg';
import base from '../photos/base.jpg';
import embankment from '../photos/embankment.jpg';
import guardrail from '../photos/guardrail.jpg';
import pier from '../photos/pier.jpg';
import rebar from '../photos/rebar.jpg';
import { readPreviewSettings } from '../previewSettings';

const SAMPLE_PHOTOS = [pier, rebar, embankment, base, asphalt, guardrail];
const ACCEPTED_EXTENSIONS = { pdf: '.pdf', spreadsheet: '.xlsx,.xls,.csv,.tsv,.txt' };

let takenPhotoCount = 0;

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The camera returns the next sample photo, and the gallery is the browser's file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  takePhoto: () => {
    if (readPreviewSettings().isCameraDenied) return Promise.resolve({ status: 'denied' });
    const photo = SAMPLE_PHOTOS[takenPhotoCount % SAMPLE_PHOTOS.length] ?? pier;
    takenPhotoCount += 1;
    return Promise.resolve({ status: 'picked', temporaryUris: [photo.uri] });
  },
  pickPhotos: async maxCount => {
    const files = (await chooseFiles('image/*', maxCount > 1)).slice(0, maxCount);
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', temporaryUris: files.map(file => URL.createObjectURL(file)) };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async kind => {
    const [file] = await chooseFiles(ACCEPTED_EXTENSIONS[kind], false);
    return file ? { temporaryUri: URL.createObjectURL(file), name: file.name } : null;
  },
};
