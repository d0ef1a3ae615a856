import { isSameName } from '../../../shared/domain/names';
import type { StakeRange } from '../../../shared/domain/stakes';
import type { CheckpointValues, ExtraValues, RecordFormValues } from './recordForm';

/** The values that follow from a record's work item, process and team. */
export interface Suggestions extends ExtraValues, StakeRange {
  title: string;
  checkpoints: CheckpointValues[];
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function isUnedited(text: string, suggestedText: string): boolean {
  return text.trim() === '' || text === suggestedText;
}

/** Returns `next` unless the user has replaced `previous` with text of their own. */
export function mergeText(current: string, previous: string, next: string): string {
  return previous !== next && isUnedited(current, previous) ? next : current;
}

/** Replaces the items of `previous` with those of `next`, and keeps each one the user added or edited. */
function mergeList<Item>(
  current: Item[],
  previous: Item[],
  next: Item[],
  getName: (item: Item) => string,
): Item[] {
  if (isSameJson(previous, next)) return current;
  const editedItems = current.filter(item => !previous.some(other => isSameJson(item, other)));
  const newItems = next.filter(
    item => !editedItems.some(other => isSameName(getName(item), getName(other))),
  );
  return [...editedItems, ...newItems];
}

/** A three-way merge: what was suggested before is replaced, and what the user typed stays. */
export function applySuggestions(
  values: RecordFormValues,
  previous: Suggestions,
  next: Suggestions,
): RecordFormValues {
  const { extra } = values;
  const hasOwnStakes =
    !isUnedited(values.stakeFrom, previous.stakeFrom) ||
    !isUnedited(values.stakeTo, previous.stakeTo);
  const mergeStake = (key: keyof StakeRange): string =>
    hasOwnStakes ? values[key] : mergeText(values[key], previous[key], next[key]);
  const mergeBriefingText = (
    key: 'topic' | 'method' | 'qualityRequirements' | 'safetyMeasures',
  ): string => mergeText(extra[key], previous[key], next[key]);
  const hasOtherBriefing = previous.briefingRecordId !== next.briefingRecordId;

  return {
    ...values,
    title: mergeText(values.title, previous.title, next.title),
    stakeFrom: mergeStake('stakeFrom'),
    stakeTo: mergeStake('stakeTo'),
    checkpoints: mergeList(
      values.checkpoints,
      previous.checkpoints,
      next.checkpoints,
      item => item.label,
    ),
    extra: {
      ...extra,
      topic: mergeBriefingText('topic'),
      method: mergeBriefingText('method'),
      qualityRequirements: mergeBriefingText('qualityRequirements'),
      safetyMeasures: mergeBriefingText('safetyMeasures'),
      measurements: mergeList(
        extra.measurements,
        previous.measurements,
        next.measurements,
        item => item.name,
      ),
      parameters: mergeList(
        extra.parameters,
        previous.parameters,
        next.parameters,
        item => item.name,
      ),
      sampleRecordId: next.sampleRecordId,
      briefingRecordId: hasOtherBriefing ? next.briefingRecordId : extra.briefingRecordId,
    },
  };
}
