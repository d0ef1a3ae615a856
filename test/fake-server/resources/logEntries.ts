import { getCallerName, requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Handlers } from '../operations';
import { getNextVersion, listProjectRows, listRows, saveRow } from '../rows';

export const logEntryHandlers: Handlers = {
  listLogEntries: call => listProjectRows(call, 'logEntry', ['admin', 'supervisor']),

  saveLogEntry(call) {
    const { state, id, body, userId, timestamp } = call;
    requireRole(call, body.projectId, ['supervisor']);
    const stored = state.logEntry.get(id);
    if (stored && stored.authorId !== userId) throw createApiError('forbidden');
    const version = getNextVersion(call, 'logEntry');

    const isDateTaken = listRows(call, 'logEntry', body.projectId).some(
      entry => entry.id !== id && entry.authorId === userId && entry.date === body.date,
    );
    if (isDateTaken) throw createApiError('duplicate_log_entry');
    const authorTimeMs = Date.parse(timestamp) + body.utcOffsetMinutes * 60_000;
    if (Date.parse(body.date) > authorTimeMs)
      throw createFieldError('date', 'must not be in the future');

    const authorName = stored?.authorName ?? getCallerName(call);
    return saveRow(call, 'logEntry', {
      ...body,
      id,
      version,
      authorId: userId,
      authorName,
      updatedAt: timestamp,
    });
  },
};
