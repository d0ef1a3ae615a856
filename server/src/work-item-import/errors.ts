import type { ImportError } from './schemas.js';

/** Ends an import with errors that the report lists. */
export class InvalidFileError extends Error {
  readonly errors: ImportError[];

  constructor(errors: ImportError[]) {
    super(`file has ${errors.length} import errors`);
    this.name = 'InvalidFileError';
    this.errors = errors;
  }
}

export function createFileError(
  code: ImportError['code'],
  details?: Partial<ImportError>,
): InvalidFileError {
  return new InvalidFileError([
    { code, rowNumber: null, columnLetter: null, value: '', ...details },
  ]);
}
