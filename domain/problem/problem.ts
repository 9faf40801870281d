import type { Language } from '../languages';
import { PROBLEMS, type ProblemCode } from './catalogue';
import { FIELD_PROBLEMS, type FieldCode } from './field-catalogue';

export type Params = Record<string, string | number>;

/** Something wrong, in a form that can be stored and put into any language later. */
export interface Cause {
  code: ProblemCode | FieldCode;
  params?: Params;
}

/** Causes by field path, such as `name` or `lots.0.boxes`. */
export type FieldCauses = Record<string, Cause>;

/** The body of every error reply. */
export interface ProblemBody {
  code: ProblemCode;
  message: string;
  params?: Params;
  fields?: Record<string, Cause & { message: string }>;
}

const WORDING = { ...PROBLEMS, ...FIELD_PROBLEMS };

/** False for a code that only a newer server knows. */
export const isKnownCode = (code: string): code is Cause['code'] => Object.hasOwn(WORDING, code);

export const explain = ({ code, params }: Cause, language: Language): string =>
  WORDING[code][language].replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = params?.[name] ?? '';
    const usesDecimalComma = typeof value === 'number' && language === 'id';
    return usesDecimalComma ? String(value).replace('.', ',') : String(value);
  });

/** A refusal that the user can act on. The app and the server throw the same ones. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly params?: Params;
  readonly fields?: FieldCauses;

  constructor(
    code: ProblemCode,
    { params, fields }: { params?: Params; fields?: FieldCauses } = {},
  ) {
    const details = Object.entries(fields ?? {})
      .filter(([, cause]) => cause.code !== code)
      .map(([path, cause]) => `${path}: ${explain(cause, 'en')}`);
    super([explain({ code, params }, 'en'), ...details].join(' '));
    this.code = code;
    this.params = params;
    this.fields = fields;
  }

  /** A refusal that a form shows under one of its fields. */
  static at(field: string, code: ProblemCode, params?: Params): Problem {
    return new Problem(code, { params, fields: { [field]: { code, params } } });
  }

  get status(): number {
    return PROBLEMS[this.code].status;
  }

  toJSON(): ProblemBody {
    const fields =
      this.fields &&
      Object.fromEntries(
        Object.entries(this.fields).map(([path, cause]) => [
          path,
          { ...cause, message: explain(cause, 'en') },
        ]),
      );
    return { code: this.code, message: this.message, params: this.params, fields };
  }
}
