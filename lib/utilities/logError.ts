/** Records an error that the app recovers from. Exception text is never shown to the user. */
export function logError(error: unknown): void {
  console.warn(error);
}
