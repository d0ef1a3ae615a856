const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|out of space/i;

export function isStorageFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFull(error.cause))
  );
}
