import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import cors from 'cors';
import express, { type Express } from 'express';
import { answerWithPdf } from './pdf';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server, with what only an app in a browser needs in front of it. */
export const withDevTools = (server: Express): Express =>
  express()
    .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: [REQUEST_ID_HEADER], maxAge: 3600 }))
    .post('/dev/pdf', answerWithPdf)
    .use((request, response) => void server(request, response));
