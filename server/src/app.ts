import { Problem } from '@runut/domain/problem/problem';
import express, { type Express } from 'express';
import { consoleRouter } from './console/routes';
import type { Context } from './context';
import { answerErrors } from './http/errors';
import { mountRoutes } from './http/mount';
import { logRequests } from './http/request-log';
import { securityHeaders } from './http/security-headers';
import { API_ROUTES } from './routes';

export function createApp(context: Context): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('etag', false);
  app.set('trust proxy', context.settings.trustedProxies);

  app.use(logRequests(context.log), securityHeaders);
  mountRoutes(app, context, API_ROUTES);
  app.use('/admin', consoleRouter(context));
  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerErrors(context.log));
  return app;
}
