import type { z } from 'zod';
import { Problem, type Cause, type FieldCauses } from './problem';

const MAX_REPORTED_FIELDS = 50;

/** Reports a cause of our own from inside a zod refinement or transform. */
export function refuse(context: z.RefinementCtx, cause: Cause, path: PropertyKey[] = []): void {
  context.addIssue({ code: 'custom', message: cause.code, params: cause, path });
}

const MISSED_FORMATS: Record<string, Cause['code']> = {
  email: 'not_an_email',
  date: 'not_a_date',
  datetime: 'not_a_time',
  guid: 'not_an_id',
};

function causeOf(issue: z.core.$ZodIssue): Cause {
  if (issue.code === 'custom') return issue.params as Cause;
  if ((issue.input ?? '') === '') return { code: 'required' };
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return { code: 'not_whole' };
      return { code: 'wrong_type', params: { expected: issue.expected } };
    case 'too_small': {
      const params = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return { code: 'too_short', params };
      if (issue.origin === 'array') return { code: 'too_few', params };
      return { code: issue.inclusive ? 'too_small' : 'not_above', params };
    }
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'too_long', params };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_big', params };
    }
    case 'invalid_value':
      return { code: 'not_an_option', params: { options: issue.values.join(', ') } };
    case 'invalid_format':
      return { code: MISSED_FORMATS[issue.format] ?? 'invalid' };
    default:
      return { code: 'invalid' };
  }
}

export type Checked<Value> =
  { value: Value; fields?: undefined } | { value?: undefined; fields: FieldCauses };

/** The clean value, or the first thing wrong with each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields: FieldCauses = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= causeOf(issue);
  }
  return { fields };
}

/** The clean value; throws `invalid_input` otherwise. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const checked = check(schema, input);
  if (checked.fields) throw new Problem('invalid_input', { fields: checked.fields });
  return checked.value;
}
