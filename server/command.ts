/** Runs an entry point, and ends a failed one with its message instead of a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
