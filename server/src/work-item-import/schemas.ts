import { z } from 'zod';
import { workItemSchema } from '../work-items/schemas.js';

export const importQuerySchema = z.object({ dryRun: z.enum(['true', 'false']).default('false') });

const adjustmentSchema = z
  .object({
    code: z.enum([
      'alignment_moved',
      'decimals_widened',
      'stakes_from_name',
      'stakes_inherited',
      'stakes_spanned',
      'name_repeated',
      'subunit_empty',
      'rows_merged',
      'process_ignored',
    ]),
    value: z.string().meta({ description: 'The text of the file that was adjusted, if any.' }),
  })
  .meta({ id: 'ImportAdjustment' });

const importNodeSchema = workItemSchema
  .pick({
    level: true,
    name: true,
    stakeFrom: true,
    stakeTo: true,
    alignment: true,
    code: true,
    workProcess: true,
  })
  .extend({
    parentIndex: z.int().nullable().meta({ description: 'An index into `nodes`.' }),
    rowNumber: z.int(),
    isNew: z.boolean().meta({ description: 'An existing node has its stored values.' }),
    adjustments: z.array(adjustmentSchema),
  })
  .meta({ id: 'ImportNode' });

const importErrorSchema = z
  .object({
    code: z.enum([
      'legacy_workbook',
      'workbook_invalid',
      'workbook_too_large',
      'not_utf8',
      'quote_unclosed',
      'too_many_rows',
      'header_missing',
      'no_rows',
      'several_sheets',
      'column_repeated',
      'cell_is_date',
      'formula_error',
      'text_invalid',
      'text_too_long',
      'name_missing',
      'unit_missing',
      'code_conflict',
      'stake_invalid',
      'start_missing',
      'stakes_reversed',
      'stakes_missing',
      'alignment_mismatch',
      'name_stakes_ambiguous',
    ]),
    rowNumber: z.int().nullable().meta({ description: 'From 1. Null for the whole file.' }),
    columnLetter: z.string().nullable(),
    value: z.string().meta({ description: 'The start of the offending text, if any.' }),
  })
  .meta({ id: 'ImportError' });

export const importReportSchema = z
  .object({
    isApplied: z.boolean().meta({ description: 'False for a dry run and when there are errors.' }),
    nodes: z.array(importNodeSchema).meta({ description: 'In pre-order. Empty with errors.' }),
    ignoredHeaders: z.array(z.string()),
    ignoredSheetNames: z.array(z.string()).meta({
      description: 'The sheets that have content and were not read: hidden, or without work items.',
    }),
    hiddenRowNumbers: z.array(z.int()).meta({
      description: 'The rows that were read although they are hidden, filtered out or collapsed.',
    }),
    errors: z.array(importErrorSchema),
  })
  .meta({ id: 'ImportReport' });

export type Adjustment = z.output<typeof adjustmentSchema>;
export type ImportNode = z.output<typeof importNodeSchema>;
export type ImportError = z.output<typeof importErrorSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
