import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/shared/application/ports/DocumentPicker';
import type { PhotoPicker, PhotoPickResult } from '../../src/shared/application/ports/PhotoPicker';
import { createJpegBytes, createPdfBytes } from '../support/sampleFiles';
import type { FakeFileStore } from './FakeFileStore';

/** The files that the user picks, or why there are none. `pending` leaves the picker open. */
type PhotoOutcome = Uint8Array[] | 'cancelled' | 'denied' | 'unavailable' | 'pending';

export class FakePhotoPicker implements PhotoPicker {
  outcome: PhotoOutcome = [createJpegBytes()];
  openCount = 0;
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  takePhoto(): Promise<PhotoPickResult> {
    return this.pickPhotos(1);
  }

  async pickPhotos(maxCount: number): Promise<PhotoPickResult> {
    this.openCount += 1;
    if (this.outcome === 'pending') return new Promise(() => {});
    if (typeof this.outcome === 'string') return { status: this.outcome };
    const temporaryUris = this.outcome
      .slice(0, maxCount)
      .map(bytes => this.fileStore.createTemporaryFile(bytes));
    return { status: 'picked', temporaryUris };
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user picks, or null to cancel. */
  outcome: { name: string; bytes: Uint8Array } | null = {
    name: 'report.pdf',
    bytes: createPdfBytes(),
  };
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.outcome) return null;
    return {
      name: this.outcome.name,
      temporaryUri: this.fileStore.createTemporaryFile(this.outcome.bytes),
    };
  }
}
