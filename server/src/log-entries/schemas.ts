import { z } from 'zod';
import {
  dateSchema,
  expectedVersionSchema,
  idSchema,
  longTextSchema,
  optionalNameSchema,
  timestampSchema,
  versionSchema,
} from '../http/fieldSchemas.js';

const logEntryFields = {
  projectId: idSchema,
  date: dateSchema,
  utcOffsetMinutes: z
    .int()
    .min(-720)
    .max(840)
    .default(0)
    .meta({ description: "The author's offset east of UTC: 480 for UTC+8." }),
  weather: optionalNameSchema,
  temperatureC: z.number().min(-100).max(100).nullable().default(null),
  activities: longTextSchema,
  problems: longTextSchema,
  actions: longTextSchema,
};

export const logEntryInputSchema = z
  .object({ ...logEntryFields, version: expectedVersionSchema })
  .meta({ id: 'LogEntryInput' });

export const logEntrySchema = z
  .object({
    id: idSchema,
    ...logEntryFields,
    authorId: idSchema,
    authorName: z.string(),
    updatedAt: timestampSchema,
    version: versionSchema,
  })
  .meta({ id: 'LogEntry' });

export type LogEntryInput = z.output<typeof logEntryInputSchema>;
export type LogEntry = z.output<typeof logEntrySchema>;
