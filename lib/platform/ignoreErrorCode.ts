/** Resolves to null when `promise` rejects with a native error whose code is `code`. */
export async function ignoreErrorCode<Value>(promise: Promise<Value>, code: string): Promise<Value | null> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === code) return null;
    throw error;
  }
}
