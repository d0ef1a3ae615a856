import { randomUUID } from 'node:crypto';
import type { WorkItem } from '../work-items/schemas.js';
import { createCellError } from './cells.js';
import { InvalidFileError } from './errors.js';
import {
  formatRange,
  getRange,
  getRangeKey,
  getEnclosingRange,
  type StakeRange,
} from './ranges.js';
import type { Adjustment, ImportError, ImportNode } from './schemas.js';
import { buildSheetTree, getNameKey, getOwnStakes, isParsed, type SheetNode } from './sheetTree.js';
import type { ParsedStakes, StakeResult } from './stakes.js';
import { StoredItemIndex } from './storedItemIndex.js';
import type { Table } from './table.js';

export interface PlannedNode {
  id: string;
  parentId: string | null;
  node: ImportNode;
}

interface Plan {
  storedItems: StoredItemIndex;
  nodes: PlannedNode[];
  errors: ImportError[];
}

interface Parent {
  id: string;
  index: number;
  range: StakeRange;
}

interface ResolvedNode extends SheetNode {
  stakes: ParsedStakes;
}

/** Returns the node's own stakes, or else the span of its descendants, or else their first error. */
function deriveStakes(node: SheetNode): StakeResult | null {
  const ownStakes = getOwnStakes(node);
  if (isParsed(ownStakes)) {
    return ownStakes;
  }
  const childStakes = node.children.nodes.flatMap(child => deriveStakes(child) ?? []);
  const range = getEnclosingRange(childStakes.filter(isParsed).map(stakes => stakes.range));
  if (range) {
    return { range, adjustments: [{ code: 'stakes_spanned', value: '' }] };
  }
  return ownStakes ?? childStakes[0] ?? null;
}

function inheritStakes(node: SheetNode, parent: Parent | null): StakeResult {
  return parent
    ? { range: parent.range, adjustments: [{ code: 'stakes_inherited', value: '' }] }
    : { error: createCellError('stakes_missing', node.nameCell) };
}

/** Gives each node its stakes, and merges those with the same name and stakes. */
function resolveSiblings(plan: Plan, nodes: SheetNode[], parent: Parent | null): ResolvedNode[] {
  const nodeByKey = new Map<string, ResolvedNode>();
  for (const node of nodes) {
    const stakes = deriveStakes(node) ?? inheritStakes(node, parent);
    if (!isParsed(stakes)) {
      plan.errors.push(stakes.error);
      continue;
    }
    const key = `${getNameKey(node.level, node.nameCell.text)} ${getRangeKey(stakes.range)}`;
    const resolvedNode = nodeByKey.get(key) ?? { ...node, stakes, rows: [] };
    resolvedNode.rows.push(...node.rows);
    nodeByKey.set(key, resolvedNode);
  }
  return [...nodeByKey.values()];
}

function readCode(plan: Plan, { rows }: SheetNode): string {
  const [firstCell, ...otherCells] = rows.flatMap(row => row.code ?? []);
  for (const cell of otherCells.filter(({ text }) => text !== firstCell?.text)) {
    plan.errors.push(createCellError('code_conflict', cell));
  }
  return firstCell?.text ?? '';
}

function describeNewNode(plan: Plan, node: ResolvedNode, parent: Parent | null): ImportNode {
  const [workProcess = '', ...otherProcesses] = new Set(
    node.rows.flatMap(row => row.process?.text ?? []),
  );
  const adjustments: Adjustment[] = [
    ...node.stakes.adjustments,
    ...node.adjustments,
    ...otherProcesses.map(value => ({ code: 'process_ignored' as const, value })),
  ];
  if (node.level === 'item' && node.rows.length > 1) {
    adjustments.push({ code: 'rows_merged', value: '' });
  }
  return {
    level: node.level,
    name: node.nameCell.text,
    ...formatRange(node.stakes.range),
    code: readCode(plan, node),
    workProcess,
    parentIndex: parent?.index ?? null,
    rowNumber: node.nameCell.rowNumber,
    isNew: true,
    adjustments,
  };
}

function describeStoredNode(node: ImportNode, storedItem: WorkItem): ImportNode {
  const { name, stakeFrom, stakeTo, alignment, code, workProcess } = storedItem;
  const storedValues = { name, stakeFrom, stakeTo, alignment, code, workProcess };
  return { ...node, ...storedValues, isNew: false, adjustments: [] };
}

function planSiblings(plan: Plan, sheetNodes: SheetNode[], parent: Parent | null): void {
  const parentId = parent?.id ?? null;
  for (const sheetNode of resolveSiblings(plan, sheetNodes, parent)) {
    const newNode = describeNewNode(plan, sheetNode, parent);
    const storedItem = plan.storedItems.findMatch(parentId, newNode);
    const node = storedItem ? describeStoredNode(newNode, storedItem) : newNode;
    const id = storedItem?.id ?? randomUUID();
    const index = plan.nodes.length;
    plan.nodes.push({ id, parentId, node });
    planSiblings(plan, sheetNode.children.nodes, { id, index, range: getRange(node) });
  }
}

/** Keeps the first error of each cell, in the order of the rows. */
function sortErrors(errors: ImportError[]): ImportError[] {
  const errorByCell = new Map<string, ImportError>();
  for (const error of errors) {
    const address = `${error.columnLetter}${error.rowNumber}`;
    errorByCell.set(address, errorByCell.get(address) ?? error);
  }
  return [...errorByCell.values()].sort(
    (first, second) => Number(first.rowNumber) - Number(second.rowNumber),
  );
}

/** Returns the table's tree in pre-order, or throws an InvalidFileError with every error. */
export function planImport(table: Table, storedItems: WorkItem[]): PlannedNode[] {
  const errors = [...table.errors];
  const plan: Plan = { storedItems: new StoredItemIndex(storedItems), nodes: [], errors };
  planSiblings(plan, buildSheetTree(table.rows, errors), null);
  if (errors.length > 0) {
    throw new InvalidFileError(sortErrors(errors));
  }
  return plan.nodes;
}
