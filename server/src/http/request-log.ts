import { randomUUID } from 'node:crypto';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

// Words and record ids. Anything else in a path is a caller's mistake, and might be a secret.
const EXPECTED_SEGMENT = /^([a-z.-]{0,30}|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i;

const loggable = (path: string): string =>
  path.replace(/[^/]+/g, (segment) => (EXPECTED_SEGMENT.test(segment) ? segment : '*'));

/** One line a request. It leaves out the query, headers and body, where secrets travel. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID();
    const asked = {
      requestId,
      ip: request.ip,
      method: request.method,
      path: loggable(request.path),
    };
    const started = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const ms = Math.round(performance.now() - started);
      // The status is null where the caller hung up before the reply.
      const status = response.headersSent ? response.statusCode : null;
      const { userId } = response.locals as { userId?: string };
      log.info({ ...asked, userId, status, ms }, 'request');
    });
    next();
  };
