import type { WorkItem } from '../work-items/schemas.js';
import { getRange, getRangeKey, hasOverlap } from './ranges.js';
import type { ImportNode } from './schemas.js';
import { getNameKey } from './sheetTree.js';

function getPathKey(parentId: string | null, { level, name }: WorkItem | ImportNode): string {
  return `${parentId} ${getNameKey(level, name)}`;
}

/** A project's work items, archived ones included, by path and stakes. */
export class StoredItemIndex {
  private readonly itemsByPath = new Map<string, Map<string, WorkItem>>();

  constructor(items: WorkItem[]) {
    for (const item of items) {
      const pathKey = getPathKey(item.parentId, item);
      const itemByRange = this.itemsByPath.get(pathKey) ?? new Map<string, WorkItem>();
      this.itemsByPath.set(pathKey, itemByRange.set(getRangeKey(getRange(item)), item));
    }
  }

  /**
   * A span changes when the sheet gains a row, which must not duplicate the parent with all its
   * children. A spanned node therefore also matches an item of its path that it overlaps.
   */
  findMatch(parentId: string | null, node: ImportNode): WorkItem | undefined {
    const itemByRange = this.itemsByPath.get(getPathKey(parentId, node));
    const range = getRange(node);
    const exactMatch = itemByRange?.get(getRangeKey(range));
    const isSpanned = node.adjustments.some(({ code }) => code === 'stakes_spanned');
    if (exactMatch || !itemByRange || !isSpanned) {
      return exactMatch;
    }
    return [...itemByRange.values()].find(item => hasOverlap(getRange(item), range));
  }
}
