import { Problem, type FieldCauses, type Params } from '@runut/domain/problem/problem';
import { ApiError } from './api/api-error';

/** An error as plain data, so that it can be stored and put into the user's language later. */
export interface Failure {
  code: string;
  params?: Params;
  fields?: FieldCauses;
  /** The server's own words, for a code that this version of the app does not know. */
  message?: string;
}

// How SQLite, Android, iOS and browsers each say it.
const STORAGE_FULL = /disk is full|ENOSPC|No space left|enough space|out of space|quota/i;

export function toFailure(error: unknown): Failure {
  if (error instanceof Problem) return error.toJSON();
  if (error instanceof ApiError) return error.failure;
  return {
    code: STORAGE_FULL.test(String(error)) ? 'storage_full' : 'unexpected',
    message: String(error),
  };
}
