import type { RecordContent, RecordType } from '../../../shared/domain/models';
import { type DetailRow, getOpeningRows, hasRowContent } from '../domain/detailRows';
import { briefing } from './briefing/definition';
import { completionTest } from './completionTest/definition';
import { concealedWork } from './concealedWork/definition';
import { firstPiece } from './firstPiece/definition';
import { inspectionRequest } from './inspectionRequest/definition';
import { instruction } from './instruction/definition';
import { patrol } from './patrol/definition';
import { qualityCheck } from './qualityCheck/definition';
import type { RecordTypeDefinition } from './RecordTypeDefinition';
import { standby } from './standby/definition';
import { teamFirstPiece } from './teamFirstPiece/definition';

export const RECORD_TYPE_DEFINITIONS: { [Type in RecordType]: RecordTypeDefinition<Type> } = {
  briefing,
  firstPiece,
  teamFirstPiece,
  inspectionRequest,
  concealedWork,
  qualityCheck,
  completionTest,
  standby,
  patrol,
  instruction,
};

function getTypeRows<Type extends RecordType>(
  type: Type,
  content: RecordContent<Type>,
): DetailRow[] {
  return RECORD_TYPE_DEFINITIONS[type].getDetailRows(content);
}

/** Returns the record's content in reading order, without the fields that were left empty. */
export function getDetailRows(content: RecordContent, workItemPath: string[] = []): DetailRow[] {
  return [...getOpeningRows(content, workItemPath), ...getTypeRows(content.type, content)].filter(
    hasRowContent,
  );
}
