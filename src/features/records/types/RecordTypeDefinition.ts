import type { z } from 'zod';

import type {
  Account,
  RecordContent,
  RecordType,
  RoadProject,
} from '../../../shared/domain/models';
import type { EditorSections } from '../components/editor/EditorForm';
import type { DetailRow } from '../domain/detailRows';
import type { ExtraValues } from '../domain/recordForm';
import type { RecordTemplate, TemplateSources } from '../domain/templates';

export interface RecordTypeDefinition<Type extends RecordType> {
  /** Validates the form's values at submission and outputs the record's content. */
  schema: z.ZodType<RecordContent<Type>>;
  getInitialExtra?: (project: RoadProject, author: Account) => Partial<ExtraValues>;
  getTemplate?: (sources: TemplateSources) => RecordTemplate;
  sections: EditorSections;
  /** Returns the rows that follow the facts common to all types. */
  getDetailRows: (content: RecordContent<Type>) => DetailRow[];
}
