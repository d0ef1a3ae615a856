import type { ProcessPlan, WorkItemPlan } from './plans.js';
import type { StakeRange } from './stakes.js';

/** Plans a unit or sub-unit that spans its children. */
export function planGroup(
  level: 'unit' | 'subunit',
  name: string,
  children: WorkItemPlan[],
): WorkItemPlan {
  const stakes = children.flatMap(child => child.range);
  return { level, name, range: [Math.min(...stakes), Math.max(...stakes)], children };
}

/** Plans an item that is built as one lot. Without `startDaysAgo` it has not started. */
export function planItem(
  name: string,
  range: StakeRange,
  process?: ProcessPlan,
  startDaysAgo?: number,
): WorkItemPlan {
  return {
    level: 'item',
    name,
    range,
    process,
    lots: startDaysAgo ? [{ name, startDaysAgo }] : [],
  };
}

/** Plans one numbered item per range. Those past the end of `startDaysAgo` have not started. */
export function planNumberedItems(
  name: string,
  ranges: StakeRange[],
  process?: ProcessPlan,
  startDaysAgo: number[] = [],
): WorkItemPlan[] {
  return ranges.map((range, index) =>
    planItem(`${name} ${index + 1}`, range, process, startDaysAgo[index]),
  );
}

export function flattenWorkItems(workItems: WorkItemPlan[]): WorkItemPlan[] {
  return workItems.flatMap(workItem => [workItem, ...flattenWorkItems(workItem.children ?? [])]);
}

/** Returns the first work item named `name`, at any depth. */
export function getWorkItem(roots: WorkItemPlan[], name: string): WorkItemPlan {
  const workItem = flattenWorkItems(roots).find(candidate => candidate.name === name);
  if (!workItem) {
    throw new Error(`no work item is named "${name}"`);
  }
  return workItem;
}
