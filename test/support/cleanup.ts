const cleanups: (() => void)[] = [];

/** Runs `cleanUp` after the current test. */
export function addCleanup(cleanUp: () => void): void {
  cleanups.push(cleanUp);
}

export function runCleanups(): void {
  cleanups.splice(0).forEach(cleanUp => cleanUp());
}
