import type { z } from 'zod';

export type RefusalReason =
  | 'notABackup'
  | 'newerVersion'
  | 'incomplete'
  | 'damagedRecord'
  | 'damagedImage'
  | 'tooManyCaptures'
  | 'valueTooLarge'
  | 'imageTooLarge'
  | 'nestingTooDeep';

/** Unwinds the parser. restoreBackup turns it into a result, and the user sees only `reason`. */
export class InvalidBackupError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
  }
}

/** `path` locates `value` in the file, for the error message. */
export function parseRecord<Output>(schema: z.ZodType<Output>, value: unknown, path: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issues = result.error.issues.map((issue) => `${[path, ...issue.path].join('.')}: ${issue.message}`);
  throw new InvalidBackupError('damagedRecord', issues.join('; '));
}
