export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints `message` to stderr and makes the process exit with status 1 when it finishes. */
export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => reportFailure(getErrorMessage(error)));
}
