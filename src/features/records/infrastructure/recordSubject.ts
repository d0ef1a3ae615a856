import { t } from 'i18next';

import type { RecordType, WorkItem } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { findWorkItem } from '../../work-items';
import { findWorkProcessByName } from '../../work-processes';
import { BLANK_EXTRA, type RecordFormValues, type RecordSubject } from '../domain/recordForm';
import { MAX_TITLE_LENGTH } from '../domain/recordSchemas';
import { applySuggestions, mergeText, type Suggestions } from '../domain/suggestions';
import type { TemplateSources } from '../domain/templates';
import { findApprovedSample } from '../readiness';
import { RECORD_TYPE_DEFINITIONS } from '../types/definitions';
import { suggestBriefingId } from './recordLinks';
import { findRecordDocument, findRecordSummary } from './recordQueries';

function findChosenWorkItem(database: LocalDatabase, workItemId: string | null): WorkItem | null {
  return workItemId === null ? null : findWorkItem(database, workItemId);
}

function getTemplateSources(database: LocalDatabase, values: RecordFormValues): TemplateSources {
  const { projectId, workItemId, extra } = values;
  const sampleSummary = findApprovedSample(database, projectId, extra.workProcess, workItemId);
  const sample = sampleSummary && findRecordDocument(database, sampleSummary.id);
  return {
    process: findWorkProcessByName(database, projectId, extra.workProcess),
    sample: sample?.type === 'firstPiece' ? sample : null,
    briefingRecordId: suggestBriefingId(database, values),
  };
}

function suggestTitle(type: RecordType, workItemName: string, processName: string): string {
  // A briefing is about a process, wherever it is held.
  const name = (type === 'briefing' && processName.trim()) || workItemName;
  const title = t(`records.types.${type}.suggestedTitle`, { name });
  return name === '' || title.length > MAX_TITLE_LENGTH ? '' : title;
}

function getSuggestions(database: LocalDatabase, values: RecordFormValues): Suggestions {
  const workItem = findChosenWorkItem(database, values.workItemId);
  const { getTemplate } = RECORD_TYPE_DEFINITIONS[values.type];
  return {
    ...BLANK_EXTRA,
    title: suggestTitle(values.type, workItem?.name ?? '', values.extra.workProcess),
    stakeFrom: workItem?.stakeFrom ?? '',
    stakeTo: workItem?.stakeTo ?? '',
    checkpoints: [],
    ...getTemplate?.(getTemplateSources(database, values)),
  };
}

/** Sets the work item, process or team, and fills in what follows from them. */
export function changeRecordSubject(
  database: LocalDatabase,
  values: RecordFormValues,
  changes: Partial<RecordSubject>,
): RecordFormValues {
  const workItemId = changes.workItemId ?? values.workItemId;
  const teamName = changes.teamName ?? values.extra.teamName;
  const workProcess =
    changes.workProcess ??
    mergeText(
      values.extra.workProcess,
      findChosenWorkItem(database, values.workItemId)?.workProcess ?? '',
      findChosenWorkItem(database, workItemId)?.workProcess ?? '',
    );
  const nextValues = { ...values, workItemId, extra: { ...values.extra, workProcess, teamName } };
  return applySuggestions(
    nextValues,
    getSuggestions(database, values),
    getSuggestions(database, nextValues),
  );
}

/** Links a sample that was approved after the record was started. */
export function linkApprovedSample(
  database: LocalDatabase,
  values: RecordFormValues,
): RecordFormValues {
  const sampleRecordId =
    values.extra.sampleRecordId ?? getSuggestions(database, values).sampleRecordId;
  return { ...values, extra: { ...values.extra, sampleRecordId } };
}

/** Clears a work item or sample that was deleted, or lost when the server was restored. */
export function omitLostReferences(
  database: LocalDatabase,
  values: RecordFormValues,
): RecordFormValues {
  const { sampleRecordId } = values.extra;
  const sample = sampleRecordId === null ? null : findRecordSummary(database, sampleRecordId);
  return {
    ...values,
    workItemId: findChosenWorkItem(database, values.workItemId)?.id ?? null,
    extra: { ...values.extra, sampleRecordId: sample?.status === 'approved' ? sample.id : null },
  };
}
