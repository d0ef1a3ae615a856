import type { WorkItem } from '../../../shared/domain/models';
import { compareSortKeys, getNaturalSortKey } from '../../../shared/domain/sortKeys';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';

const LAST_SORT_KEY = '\uffff';

export type LocalWorkItem = WithOutboxState<WorkItem>;

/** A node as a list shows it. Outside the tree, as in search results, it has no depth or children. */
export interface WorkItemEntry {
  workItem: LocalWorkItem;
  ancestorNames: string[];
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

interface TreeState {
  hasChildren: (id: string) => boolean;
  isExpanded: (id: string) => boolean;
}

function getSortKey({ code, stakeFrom, name }: WorkItem): string {
  return getNaturalSortKey([code || LAST_SORT_KEY, stakeFrom, name].join('\t'));
}

/** Sorts by code, start stake and name, with `Pier 2` before `Pier 10`. */
export function sortWorkItems<Item extends WorkItem>(workItems: Item[]): Item[] {
  return workItems
    .map(workItem => ({ workItem, key: getSortKey(workItem) }))
    .sort((first, second) => compareSortKeys(first.key, second.key))
    .map(({ workItem }) => workItem);
}

/** Returns the units and the descendants of expanded nodes, in display order. */
export function flattenTree(workItems: LocalWorkItem[], state: TreeState): WorkItemEntry[] {
  const childrenByParentId = new Map<string | null, LocalWorkItem[]>();
  for (const workItem of sortWorkItems(workItems)) {
    const siblings = childrenByParentId.get(workItem.parentId) ?? [];
    siblings.push(workItem);
    childrenByParentId.set(workItem.parentId, siblings);
  }

  const listEntries = (parentId: string | null, ancestorNames: string[]): WorkItemEntry[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap(workItem => {
      const hasChildren = state.hasChildren(workItem.id);
      const isExpanded = hasChildren && state.isExpanded(workItem.id);
      return [
        { workItem, ancestorNames, depth: ancestorNames.length, hasChildren, isExpanded },
        ...(isExpanded ? listEntries(workItem.id, [...ancestorNames, workItem.name]) : []),
      ];
    });
  return listEntries(null, []);
}

export function createFlatEntry(workItem: LocalWorkItem, ancestors: WorkItem[]): WorkItemEntry {
  const ancestorNames = ancestors.map(ancestor => ancestor.name);
  return { workItem, ancestorNames, depth: 0, hasChildren: false, isExpanded: false };
}

export const CHILD_LEVELS: Record<WorkItem['level'], WorkItem['level'][]> = {
  unit: ['subunit', 'item'],
  subunit: ['item'],
  item: [],
};
