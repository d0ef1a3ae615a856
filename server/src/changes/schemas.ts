import { z } from 'zod';
import { drawingSchema } from '../drawings/schemas.js';
import { idSchema } from '../http/fieldSchemas.js';
import { pageQuerySchema } from '../http/pageSchemas.js';
import { logEntrySchema } from '../log-entries/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { qualityRecordSchema } from '../records/schemas.js';
import { workItemSchema } from '../work-items/schemas.js';
import { workProcessSchema } from '../work-processes/schemas.js';
import { workTeamSchema } from '../work-teams/schemas.js';

const changeSchema = z
  .discriminatedUnion('entity', [
    z.object({ entity: z.literal('member'), id: idSchema, data: memberSchema.nullable() }),
    z.object({ entity: z.literal('workItem'), id: idSchema, data: workItemSchema.nullable() }),
    z.object({ entity: z.literal('workTeam'), id: idSchema, data: workTeamSchema.nullable() }),
    z.object({
      entity: z.literal('workProcess'),
      id: idSchema,
      data: workProcessSchema.nullable(),
    }),
    z.object({ entity: z.literal('record'), id: idSchema, data: qualityRecordSchema.nullable() }),
    z.object({ entity: z.literal('logEntry'), id: idSchema, data: logEntrySchema.nullable() }),
    z.object({ entity: z.literal('drawing'), id: idSchema, data: drawingSchema.nullable() }),
  ])
  .meta({ id: 'Change', description: '`data` is the current state, or null after a deletion.' });

export const changePageSchema = z
  .object({
    items: z.array(changeSchema),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int().meta({ description: 'An upper bound on the items after this page.' }),
    reset: z.enum(['role_changed', 'server_restored']).nullable().meta({
      description: 'Why the cursor was discarded and this page starts from the beginning.',
    }),
  })
  .meta({ id: 'ChangePage' });

export const changeQuerySchema = pageQuerySchema.extend({ cursor: z.string().max(500).optional() });

export type Change = z.output<typeof changeSchema>;
export type ChangePage = z.output<typeof changePageSchema>;
export type ChangeQuery = z.output<typeof changeQuerySchema>;
