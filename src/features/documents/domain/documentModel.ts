import type { RoadProject } from '../../../shared/domain/models';

// What a PDF says, already translated. infrastructure/pdf decides how it looks.

export interface Span {
  text: string;
  font?: 'regular' | 'strong' | 'mono';
  tone?: 'muted' | 'pass' | 'fail' | 'warning';
}

export interface Cell {
  spans: Span[];
  /** A shaded cell that names its column or the cell after it. */
  isLabel?: boolean;
  /** Defaults to 1. */
  columnSpan?: number;
  /** SVG path data in the coordinates of SIGNATURE_SIZE. */
  signaturePath?: string;
}

export interface Column {
  /** Relative to the other columns. */
  width: number;
  heading?: string;
  isCentered?: boolean;
}

export interface TableBlock {
  kind: 'table';
  title?: string;
  columns: Column[];
  rows: Cell[][];
}

export interface CaptionedPhoto {
  id: string;
  /** `Photo 2` */
  label: string;
  caption: string;
  addedAtText: string;
}

export interface PhotoBlock {
  kind: 'photos';
  title: string;
  photos: CaptionedPhoto[];
}

export type Block = TableBlock | PhotoBlock;

/** One record or one log entry. It starts a new page. */
export interface Form {
  title: string;
  /** A serial number or a date. */
  reference: string;
  /** Precedes the reference in the running header: `Appendix`. */
  partName?: string;
  /** Printed on each page of a form that is not accepted evidence. */
  warning?: string;
  blocks: Block[];
}

export interface DocumentIndex {
  /** Without the page column, which is added when the pages are known. */
  columns: Column[];
  /** Together, the sections have one row for each form, in the same order. */
  sections: { title: string; rows: Cell[][] }[];
}

export interface Cover {
  subject: string;
  warning?: string;
  facts: Fact[];
  index: DocumentIndex;
}

export interface DocumentContent {
  title: string;
  /** Names the document in its running header and its file name. */
  name: string;
  project: RoadProject;
  cover?: Cover;
  forms: Form[];
}

export interface Fact extends Span {
  label: string;
  /** Takes a whole row, instead of half of one. */
  isWide?: boolean;
}
