import type { ZodType } from 'zod';

/** Messages for the user, keyed by field name. */
export type FieldErrors = Record<string, string>;

/** The key in `FieldErrors` of a message about the whole record. */
export const RECORD_ERROR_KEY = 'root';

/** Input that breaks a rule. Its messages are written for the user. */
export class ValidationError extends Error {
  override name = 'ValidationError';
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(Object.values(fieldErrors)[0]);
    this.fieldErrors = fieldErrors;
  }
}

/** Parses `input`, or throws a `ValidationError` with the first message of each invalid field. */
export function validateRecord<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? RECORD_ERROR_KEY)] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}
