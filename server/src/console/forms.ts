import { promisify } from 'node:util';
import { Problem } from '@runut/domain/problem/problem';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { MAX_FILE_BYTES } from '../import/limits';
import type { ConsolePage, Fields } from './page';

const MAX_FORM_BYTES = 10_000;

const urlEncoded: RequestHandler = express.urlencoded({
  limit: MAX_FORM_BYTES,
  parameterLimit: 20,
});
const readFields = promisify(urlEncoded);

const UPLOAD_LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 1,
  fields: 5,
  fieldSize: 200,
  fieldNameSize: 100,
  fieldNestingDepth: 0,
};
const readUpload = promisify(multer({ limits: UPLOAD_LIMITS }).single('file'));

/** Keeps what is text. A repeated, nested or empty field counts as left out. */
export const fieldsOf = (given: unknown): Fields =>
  Object.fromEntries(
    Object.entries(given ?? {}).filter(
      (field): field is [string, string] => typeof field[1] === 'string' && field[1] !== '',
    ),
  );

/** A file past the limit is dropped, and the form then has the field `fileTooLarge`. */
export async function readForm(page: ConsolePage, request: Request, response: Response) {
  if (!page.upload) {
    await readFields(request, response);
    return fieldsOf(request.body);
  }
  try {
    await readUpload(request, response);
    return fieldsOf(request.body);
  } catch (error) {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    if (!isTooLarge) throw new Problem('unreadable_request');
    return fieldsOf({ ...request.body, fileTooLarge: 'yes' });
  }
}
