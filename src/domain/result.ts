/** The outcome of an operation that can be refused. A string `error` is text for the user. */
export type Result<Value, Error = string> =
  { ok: true; value: Value } | { ok: false; error: Error };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<Error = string>(error: Error): Result<never, Error> {
  return { ok: false, error };
}

/** Text for the user, keyed by the form field that it is shown beside. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;
