export interface PdfThumbnailer {
  /** Returns the URI of a temporary JPEG. Rejects for an encrypted or damaged file. */
  renderFirstPage(pdfUri: string): Promise<string>;
}
