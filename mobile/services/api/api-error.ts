import type { ProblemCode } from '@runut/domain/problem/catalogue';
import type { Failure } from '../failure';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    /** 0 when our server did not answer, even if something else did. */
    readonly status: number,
  ) {
    super(failure.message ?? failure.code);
  }
}

export const unreachable = () => new ApiError({ code: 'unavailable' }, 0);

const WORTH_RETRYING = [401, 408, 429];

/** The server read the request and will not take it, so sending it again cannot help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !WORTH_RETRYING.includes(error.status);

export const hasCode = (error: unknown, code: ProblemCode): boolean =>
  error instanceof ApiError && error.failure.code === code;
