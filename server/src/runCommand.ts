/** Runs an entry point. A failure ends the process with its message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${getFailureReason(error)}\n`);
    process.exit(1);
  }
}

/** Returns a rejection handler that names the setting to correct. */
export function attributeToSetting(settingName: string): (error: unknown) => never {
  return error => {
    throw new Error(`Cannot use ${settingName}: ${getFailureReason(error)}`, { cause: error });
  };
}

function getFailureReason(error: unknown): string {
  // A failed connection to a host with several addresses has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
