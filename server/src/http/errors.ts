import { Problem } from '@runut/domain/problem/problem';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { describeFault } from '../database/errors';

/** What to tell the caller about an error. One that is not theirs to fix is logged. */
export function problemFor(error: unknown, log: Logger, response: Response): Problem {
  if (error instanceof Problem && error.status < 500) {
    if (error.status === 429) response.set('Retry-After', String(error.params?.seconds));
    return error;
  }

  // Express and its body readers mark what the caller got wrong with a 4xx status.
  const { status = 500, limit = 0 } = error as { status?: number; limit?: number };
  if (status === 413) return new Problem('too_large', { params: { limit } });
  if (status < 500) return new Problem('unreadable_request');

  const stack = describeFault(error);
  log.error({ requestId: response.get(REQUEST_ID_HEADER), stack }, 'request failed');
  return error instanceof Problem ? error : new Problem('server_fault');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, _request, response, next) => {
    const problem = problemFor(error, log, response);
    if (response.headersSent) {
      next(problem);
      return;
    }
    response.status(problem.status).json(problem);
  };
