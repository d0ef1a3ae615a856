import type pg from 'pg';
import { ApiError, apiErrorBodySchema, createFieldError, type ErrorCode } from '../http/errors.js';

const SQLSTATE = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  checkViolation: '23514',
  insufficientPrivilege: '42501',
  /** Raised by `app.raise_error`. */
  ruleViolation: 'KP000',
};

const ERROR_CODE_BY_UNIQUE_CONSTRAINT: Record<string, ErrorCode> = {
  projects_code_key: 'duplicate_project_code',
  memberships_email_key: 'duplicate_member',
  work_teams_name_key: 'duplicate_name',
  work_processes_name_key: 'duplicate_name',
  log_entries_date_key: 'duplicate_log_entry',
};

/** A foreign key fails on `field` when its target is missing, or with `inUseCode` on a deletion. */
const FOREIGN_KEYS: Record<string, { field: string; inUseCode: ErrorCode }> = {
  work_items_parent_fkey: { field: 'parentId', inUseCode: 'work_item_in_use' },
  quality_records_work_item_fkey: { field: 'workItemId', inUseCode: 'work_item_in_use' },
  quality_records_briefing_fkey: { field: 'extra.briefingRecordId', inUseCode: 'record_in_use' },
  quality_records_sample_fkey: { field: 'extra.sampleRecordId', inUseCode: 'record_in_use' },
  quality_records_source_fkey: { field: 'extra.sourceRecordId', inUseCode: 'record_in_use' },
};

function translateForeignKeyViolation(constraint: string, isDeletion: boolean): ApiError | null {
  const foreignKey = FOREIGN_KEYS[constraint];
  if (!foreignKey) {
    return null;
  }
  return isDeletion
    ? new ApiError(foreignKey.inUseCode, `another row refers to this one by ${foreignKey.field}`)
    : createFieldError(foreignKey.field, 'must refer to a row of the same project');
}

/** Returns the API's error for a refusal by the database, or null for an unexpected failure. */
export function translateDatabaseError(
  error: pg.DatabaseError,
  isDeletion: boolean,
): ApiError | null {
  const constraint = error.constraint ?? '';
  switch (error.code) {
    case SQLSTATE.ruleViolation: {
      const { code, message, ...details } = apiErrorBodySchema.parse(
        JSON.parse(error.detail ?? ''),
      );
      return new ApiError(code, message, details);
    }
    case SQLSTATE.insufficientPrivilege:
      return new ApiError('forbidden', "the caller's role does not allow this operation");
    case SQLSTATE.uniqueViolation:
      // Any other unique constraint fails only when two requests create one id concurrently.
      return new ApiError(
        ERROR_CODE_BY_UNIQUE_CONSTRAINT[constraint] ?? 'version_conflict',
        `another row has the same value under constraint ${constraint}`,
      );
    case SQLSTATE.foreignKeyViolation:
      return translateForeignKeyViolation(constraint, isDeletion);
    case SQLSTATE.checkViolation:
      return new ApiError('validation_failed', `a value violates constraint ${constraint}`);
    default:
      return null;
  }
}
