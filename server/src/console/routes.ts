import { recordId } from '@runut/domain/record';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import cookieParser from 'cookie-parser';
import express, { Router, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Context } from '../context';
import { countOpenRequests } from '../deletion-requests/inbox';
import { problemFor } from '../http/errors';
import { serverPath } from '../paths';
import { orNotFound } from '../records/resource';
import { fieldsOf, readForm } from './forms';
import type { Answer, ConsolePage, View } from './page';
import { accountPages } from './pages/accounts';
import { auditPages } from './pages/audit';
import { deletionPages } from './pages/deletion-requests';
import { importPages } from './pages/imports';
import { signInPages } from './pages/sign-in';
import { answerer, type Frame } from './render';
import { csrfTokenFor, findSession, isSameToken, languageOf } from './session';

export const CONSOLE_PAGES: readonly ConsolePage[] = [
  ...signInPages,
  ...accountPages,
  ...importPages,
  ...deletionPages,
  ...auditPages,
];

const [NONE, SELF] = [["'none'"], ["'self'"]];

const contentPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: NONE,
    baseUri: NONE,
    frameAncestors: NONE,
    styleSrc: SELF,
    scriptSrc: SELF,
    imgSrc: SELF,
    connectSrc: SELF,
    formAction: SELF,
  },
});

const staticFiles = express.static(serverPath('views/console/static'), {
  setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
});

const NOT_FOUND: View = { view: 'error', status: 404, data: { trouble: 'notFound' } };
const FORGED: View = { view: 'error', status: 403, data: { trouble: 'staleForm' } };

/** Admits the visitor and runs the page. It fills in `frame` as it learns who is there. */
async function visit(
  context: Context,
  page: ConsolePage,
  frame: Frame,
  request: Request,
  response: Response,
): Promise<Answer> {
  const session = await findSession(context.db, request);
  if (page.access === 'sysadmin') {
    // The body is read only after this, so a stranger cannot make the server buffer a file.
    if (!session) return { redirect: '/sign-in' };
    if (session.user.mustChangePassword && !page.beforeOwnPassword)
      return { redirect: '/password' };
    response.locals.userId = session.user.id;
    frame.user = session.user;
    frame.openRequests = await countOpenRequests(context.db);
  }

  frame.csrf = csrfTokenFor(request, response, page.access === 'sysadmin' ? session : undefined);
  const form = page.method === 'post' ? await readForm(page, request, response) : {};
  if (page.method === 'post' && !isSameToken(frame.csrf, form.csrf)) return FORGED;
  frame.form = form;

  const id = 'id' in request.params ? orNotFound(recordId.safeParse(request.params.id).data) : '';
  const { language } = frame;
  const query = fieldsOf(request.query);
  return page.handle({ ...context, session, language, id, query, form, request, response });
}

export function consoleRouter(context: Context): Router {
  const send = answerer(context.settings);
  const frameOf = (response: Response): Frame => ({ language: languageOf(response.req, response) });

  function errorPage(error: unknown, response: Response): View {
    const cause = problemFor(error, context.log, response);
    const data = { cause, requestId: response.get(REQUEST_ID_HEADER) };
    return cause.code === 'not_found' ? NOT_FOUND : { view: 'error', status: cause.status, data };
  }

  const router = Router();
  router.use(contentPolicy, staticFiles, cookieParser());
  for (const page of CONSOLE_PAGES) {
    router[page.method](page.path, async (request, response) => {
      const frame = frameOf(response);
      try {
        send(response, frame, await visit(context, page, frame, request, response));
      } catch (error) {
        send(response, frame, errorPage(error, response));
      }
    });
  }
  router.use((_request, response) => send(response, frameOf(response), NOT_FOUND));
  return router;
}
