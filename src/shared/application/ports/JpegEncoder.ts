export interface JpegOptions {
  /** The longest side in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

export interface JpegEncoder {
  /** Returns the URI of a temporary, upright JPEG. Rejects when the source is not an image. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
}
