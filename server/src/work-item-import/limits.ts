import { BYTES_PER_MEGABYTE } from '../http/sizeLimits.js';

export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_DATA_ROW_COUNT = 20_000;
/** Includes empty rows. */
export const MAX_CSV_ROW_COUNT = 100_000;
/** Rows times columns of every sheet, including empty cells. */
export const MAX_WORKBOOK_CELL_COUNT = 10_000_000;
export const MAX_HEADER_ROW_NUMBER = 50;
export const MAX_HEADER_COLUMN_COUNT = 256;
