import { useRef, useState } from 'react';
import type { FieldErrors, Result } from '../../domain/result';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

/** A new object for each request, so that a repeated request for one field scrolls again. */
export interface ScrollRequest {
  fieldName: string;
}

export type Form<Values extends object, Input = Values> = ReturnType<typeof useForm<Values, Input>>;

/** The values and errors of a screen's form, with a guard against discarding its edits. */
export function useForm<Values extends object, Input>(
  getInitialValues: () => Values,
  validateValues: (values: Values) => Result<Input, FieldErrors<keyof Values & string>>,
) {
  const [initialValues, setInitialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>();
  const userValues = useRef<Partial<Values>>({});
  const savedValues = useRef<Values>(undefined);

  const hasEdits = JSON.stringify(values) !== JSON.stringify(initialValues);
  const allowLeaving = useDiscardGuard(hasEdits);

  // Errors appear at the first refused submit, and from then on follow each edit.
  const validation = showsErrors ? validateValues(values) : undefined;
  const errors: FieldErrors<keyof Values & string> =
    validation?.ok === false ? validation.error : {};

  function updateValues(patch: Partial<Values>) {
    userValues.current = { ...userValues.current, ...patch };
    setValues((currentValues) => ({ ...currentValues, ...patch }));
  }

  /** Fills in the fields that the user has not set or has left empty. */
  function suggestValues(suggestedValues: Values) {
    const keptEntries = Object.entries(userValues.current).filter(([, value]) => value !== '');
    setValues({ ...suggestedValues, ...Object.fromEntries(keptEntries) });
  }

  /** Starts a new entry, scrolled to `firstFieldName`. */
  function resetValues(nextValues: Values, firstFieldName: keyof Values & string) {
    userValues.current = {};
    setInitialValues(nextValues);
    setValues(nextValues);
    setShowsErrors(false);
    setScrollRequest({ fieldName: firstFieldName });
  }

  /** `saveInput` returns whether it saved. Saved values are not submitted again by a double tap. */
  function submitValues(saveInput: (input: Input) => boolean) {
    if (savedValues.current === values) return;
    const result = validateValues(values);
    if (result.ok) {
      if (saveInput(result.value)) savedValues.current = values;
      return;
    }
    setShowsErrors(true);
    const [fieldName] = Object.keys(result.error);
    if (fieldName) setScrollRequest({ fieldName });
  }

  return {
    values,
    errors,
    hasEdits,
    scrollRequest,
    updateValues,
    suggestValues,
    resetValues,
    submitValues,
    allowLeaving,
  };
}
