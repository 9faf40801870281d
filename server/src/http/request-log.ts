import { randomUUID } from 'node:crypto';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. It leaves out the query, headers and body, where secrets travel. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID();
    const { method, path, ip } = request;
    const started = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ requestId, ip, method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
