export interface PickedDocument {
  temporaryUri: string;
  name: string;
}

export interface DocumentPicker {
  /** Returns null when cancelled. A provider may ignore `kind`, so check the file's content. */
  pickDocument(kind: 'pdf' | 'spreadsheet'): Promise<PickedDocument | null>;
}
