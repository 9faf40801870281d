import type { Cause, FieldCauses } from '@runut/domain/problem/problem';
import { check, type Checked } from '@runut/domain/problem/validate';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { toFailure, type Failure } from '../../../services/failure';

// A field's error carries its cause, so that it is put into words only when it is shown.
const toFieldError = (cause: Cause): FieldError => ({
  type: cause.code,
  message: JSON.stringify(cause),
});

export const causeOf = (error: { message?: string } | undefined) =>
  error?.message ? (JSON.parse(error.message) as Cause) : undefined;

function toFieldErrors<Values extends FieldValues>(fields: FieldCauses): FieldErrors<Values> {
  const errors = {};
  for (const [path, cause] of Object.entries(fields)) set(errors, path, toFieldError(cause));
  return errors;
}

interface Options<Values, Clean> {
  /** Turns what was typed into the domain's values. */
  schema: z.ZodType<Clean>;
  initial: Values;
  save(clean: Clean): Promise<void> | void;
  /** Why the server refused this record earlier. The form opens with those fields marked. */
  refusal?: Failure;
}

/** A form whose refusals, the schema's and the server's alike, appear under their fields. */
export function useSavingForm<Values extends FieldValues, Clean>({
  schema,
  initial,
  save,
  refusal,
}: Options<Values, Clean>) {
  /** A refusal that belongs to no field. */
  const [failure, setFailure] = useState<Failure>();
  const [isSaved, setSaved] = useState(false);
  const form = useForm<Values, unknown, Clean>({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const checked: Checked<Clean> = check(schema, values);
      return checked.fields
        ? { values: {}, errors: toFieldErrors<Values>(checked.fields) }
        : { values: checked.value, errors: {} };
    },
  });

  /** Puts each cause under its field, and says whether the form has any of them. */
  function mark(fields: FieldCauses = {}): boolean {
    const placed = Object.entries(fields).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    placed.forEach(([path, cause], index) =>
      form.setError(path as FieldPath<Values>, toFieldError(cause), { shouldFocus: index === 0 }),
    );
    return placed.length > 0;
  }

  const markRefused = useEffectEvent(mark);
  useEffect(() => {
    markRefused(refusal?.fields);
  }, [refusal]);

  const submit = form.handleSubmit(async (clean) => {
    setFailure(undefined);
    try {
      await save(clean);
      setSaved(true);
    } catch (error) {
      const thrown = toFailure(error);
      if (!mark(thrown.fields)) setFailure(thrown);
    }
  });

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    failure,
    isDirty,
    isSaved,
    isSaving: isSubmitting,
    submit: () => void submit(),
    /** Props for a text field whose keyboard's Next key goes on to this field. */
    leadsTo: (name: FieldPath<Values>) =>
      ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(name),
      }) as const,
  };
}
