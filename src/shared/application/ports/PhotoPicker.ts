export type PhotoPickResult =
  | { status: 'picked'; temporaryUris: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/** A call made while another one is open resolves as cancelled. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** `maxCount` is at least 1. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}
