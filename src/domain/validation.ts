import { createFailure, createSuccess, type FieldErrors, type Result } from './result';
import { getLengthError } from './text';

export function validateOptionalText(text: string, maxLength: number): Result<string> {
  const lengthError = getLengthError(text, maxLength);
  return lengthError ? createFailure(lengthError) : createSuccess(text);
}

export function validateRequiredText(
  text: string,
  maxLength: number,
  emptyError: string,
): Result<string> {
  return text === '' ? createFailure(emptyError) : validateOptionalText(text, maxLength);
}

/** Every field's value when all are valid; otherwise the error of each invalid field. */
export function combineFieldResults<Values extends object>(results: {
  [Field in keyof Values]: Result<Values[Field]>;
}): Result<Values, FieldErrors<keyof Values & string>> {
  const values: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [field, result] of Object.entries<Result<unknown>>(results)) {
    if (result.ok) values[field] = result.value;
    else errors[field] = result.error;
  }
  return Object.keys(errors).length === 0
    ? createSuccess(values as Values)
    : createFailure(errors as FieldErrors<keyof Values & string>);
}
