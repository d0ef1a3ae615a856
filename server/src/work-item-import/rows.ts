import { getCellAddress, type Cell, type Sheet } from './cells.js';
import type { Field } from './header.js';

export const LEVELS = ['unit', 'subunit', 'item'] as const;

/** Marks a cell that does not apply. */
const PLACEHOLDER = /^[/／\p{Dash}]+$/u;
const DITTO_MARK = /^(同上|ditto|[〃"”])$/i;
const TOTAL_LABEL = /^([合小总] ?计|(grand |sub-?)?total) ?[:：]?$/i;

/** The cells that are not empty. */
export type Row = Partial<Record<Field, Cell>>;

function listRowCells(row: Row): [Field, Cell][] {
  return Object.entries(row) as [Field, Cell][];
}

export function removePlaceholders(row: Row): Row {
  return Object.fromEntries(listRowCells(row).filter(([, cell]) => !PLACEHOLDER.test(cell.text)));
}

/** Reduces a row of totals to the parents that it names, which the rows below it may repeat. */
export function removeTotalLabel(row: Row): Row {
  const filledRow = removePlaceholders(row);
  const parentLevels: Field[] = LEVELS.filter(level => filledRow[level]).slice(0, -1);
  const otherCells = listRowCells(filledRow).filter(([, cell]) => !TOTAL_LABEL.test(cell.text));
  const isTotal = otherCells.every(([field]) => parentLevels.includes(field));
  return isTotal ? Object.fromEntries(otherCells) : row;
}

/** Fills in the cells that refer to an earlier row. It takes a table's rows in order. */
export class RowResolver {
  private readonly mergedRanges: Sheet['mergedRanges'];
  private readonly latestCells: Row = {};

  constructor(mergedRanges: Sheet['mergedRanges']) {
    this.mergedRanges = mergedRanges;
  }

  resolveRow(sheetRow: Row, rowNumber: number): Row {
    const ownCells = this.replaceDittoMarks(sheetRow);
    const row = { ...this.getMergedCells(ownCells, rowNumber), ...ownCells };
    Object.assign(this.latestCells, ownCells);

    // Naming the unit keeps an item without a sub-unit out of the sub-unit above it.
    const { unit } = this.latestCells;
    const hasNoSubunit = PLACEHOLDER.test(row.subunit?.text ?? '');
    return removePlaceholders(unit && row.item && hasNoSubunit ? { ...row, unit } : row);
  }

  private replaceDittoMarks(row: Row): Row {
    return Object.fromEntries(
      listRowCells(row).map(([field, cell]) => {
        const sourceCell = DITTO_MARK.test(cell.text) ? this.latestCells[field] : undefined;
        return [field, sourceCell ? { ...cell, text: sourceCell.text } : cell];
      }),
    );
  }

  /** Omits the names before the row's first name: buildSheetTree repeats those, merged or not. */
  private getMergedCells(row: Row, rowNumber: number): Row {
    const leadingLevels: Field[] = LEVELS.filter((_level, index) =>
      LEVELS.slice(0, index).every(level => !row[level]),
    );
    return Object.fromEntries(
      listRowCells(this.latestCells).filter(
        ([field, cell]) =>
          !leadingLevels.includes(field) &&
          rowNumber <= (this.mergedRanges.get(getCellAddress(cell)) ?? 0),
      ),
    );
  }
}
