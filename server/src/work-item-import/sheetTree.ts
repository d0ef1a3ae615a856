import type { WorkItem } from '../work-items/schemas.js';
import { createCellError, type Cell } from './cells.js';
import { containsRange, getRangeKey } from './ranges.js';
import { LEVELS, type Row } from './rows.js';
import type { Adjustment, ImportError } from './schemas.js';
import { parseNameStakes, parseStakeCells, type ParsedStakes, type StakeResult } from './stakes.js';

/** A node as the sheet states it, before absent stakes are derived. */
export interface SheetNode {
  level: WorkItem['level'];
  nameCell: Cell;
  /** From the stake columns. */
  stakes: StakeResult | null;
  /** The rows that end at this node. A parent that only appears beside its children has none. */
  rows: Row[];
  adjustments: Adjustment[];
  children: Siblings;
}

interface Siblings {
  nodes: SheetNode[];
  parentsByName: Map<string, SheetNode[]>;
  parentByNameAndRange: Map<string, SheetNode>;
}

type NodeName = Pick<SheetNode, 'level' | 'nameCell'>;

/** Names that differ only in case, width, spacing, typography or a final period are equal. */
export function getNameKey(level: WorkItem['level'], name: string): string {
  const normalizedName = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s|[.。]$/g, '');
  return `${level}:${normalizedName}`;
}

/** Returns the stakes of the node's stake columns, or else those of its name. */
export function getOwnStakes(node: SheetNode): StakeResult | null {
  return node.stakes ?? parseNameStakes(node.nameCell);
}

export function isParsed(stakes: StakeResult | null): stakes is ParsedStakes {
  return stakes !== null && 'range' in stakes;
}

function createSiblings(): Siblings {
  return { nodes: [], parentsByName: new Map(), parentByNameAndRange: new Map() };
}

function parseRowStakes({ start, end, range }: Row): StakeResult | null {
  const startCell = start ?? range;
  if (startCell) {
    return parseStakeCells(startCell, end);
  }
  return end ? { error: createCellError('start_missing', end) } : null;
}

function addNode(siblings: Siblings, { level, nameCell }: NodeName): SheetNode {
  const children = createSiblings();
  const node = { level, nameCell, stakes: null, rows: [], adjustments: [], children };
  siblings.nodes.push(node);
  return node;
}

function addParent(siblings: Siblings, name: NodeName): SheetNode {
  const nameKey = getNameKey(name.level, name.nameCell.text);
  const candidates = siblings.parentsByName.get(nameKey) ?? [];
  const node = addNode(siblings, name);
  candidates.push(node);
  siblings.parentsByName.set(nameKey, candidates);
  return node;
}

/** Of several parents with one name, returns the latest that contains the child, or the latest. */
function resolveParent(siblings: Siblings, name: NodeName, child: StakeResult | null): SheetNode {
  const candidates = siblings.parentsByName.get(getNameKey(name.level, name.nameCell.text)) ?? [];
  const container = isParsed(child)
    ? candidates.findLast(
        ({ stakes }) => isParsed(stakes) && containsRange(stakes.range, child.range),
      )
    : undefined;
  return container ?? candidates.at(-1) ?? addParent(siblings, name);
}

/** Returns the node that a row ends at. Equal items are merged later, once all have stakes. */
function declareNode(siblings: Siblings, name: NodeName, stakes: StakeResult | null): SheetNode {
  if (name.level === 'item') {
    return addNode(siblings, name);
  }
  const latest = resolveParent(siblings, name, null);
  if (!isParsed(stakes)) {
    return latest;
  }
  const key = `${getNameKey(name.level, name.nameCell.text)} ${getRangeKey(stakes.range)}`;
  const node =
    siblings.parentByNameAndRange.get(key) ?? (latest.stakes ? addParent(siblings, name) : latest);
  siblings.parentByNameAndRange.set(key, node);
  return node;
}

/** A row with stakes or a process but no name continues the merged name cell above it. */
function listRowNames(row: Row, previousNode?: SheetNode): NodeName[] {
  const names = LEVELS.flatMap(level => (row[level] ? { level, nameCell: row[level] } : []));
  const valueCell = row.start ?? row.range ?? row.process;
  if (names.length > 0 || !previousNode || !valueCell) {
    return names;
  }
  const { level, nameCell } = previousNode;
  return [{ level, nameCell: { ...nameCell, rowNumber: valueCell.rowNumber } }];
}

/** Adds the row's nodes and returns their path. Empty cells before its first name repeat `path`. */
function addRow(units: Siblings, path: SheetNode[], row: Row, errors: ImportError[]): SheetNode[] {
  const previousNode = path.at(-1);
  const hasName = LEVELS.some(level => row[level]);
  const names = listRowNames(row, previousNode);
  const [firstName] = names;
  const lastName = names.pop();
  if (!firstName || !lastName) {
    const [cell] = Object.values(row) as [Cell];
    errors.push(createCellError('name_missing', cell));
    return path;
  }
  if (path.length === 0 && firstName.level !== 'unit') {
    errors.push(createCellError('unit_missing', firstName.nameCell));
    return path;
  }

  const stakes = parseRowStakes(row) ?? (hasName ? null : (previousNode?.stakes ?? null));
  if (stakes && !isParsed(stakes)) {
    errors.push(stakes.error);
  }
  const parents = path.filter(
    ({ level }) => LEVELS.indexOf(level) < LEVELS.indexOf(firstName.level),
  );
  for (const name of names) {
    parents.push(resolveParent(parents.at(-1)?.children ?? units, name, stakes));
  }
  const node = declareNode(parents.at(-1)?.children ?? units, lastName, stakes);
  node.stakes ??= stakes;
  node.rows.push(row);

  if (!hasName && node.rows.length === 1) {
    node.adjustments.push({ code: 'name_repeated', value: '' });
  }
  const hasLeftSubunit = path[1]?.level === 'subunit' && parents.at(-1) === path[0];
  if (node.level === 'item' && hasLeftSubunit) {
    node.adjustments.push({ code: 'subunit_empty', value: '' });
  }
  return [...parents, node];
}

/** Returns the units, and appends to `errors`. */
export function buildSheetTree(rows: Row[], errors: ImportError[]): SheetNode[] {
  const units = createSiblings();
  let path: SheetNode[] = [];
  for (const row of rows) {
    path = addRow(units, path, row, errors);
  }
  return units.nodes;
}
