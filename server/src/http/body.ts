import { promisify } from 'node:util';
import { Problem } from '@runut/domain/problem/problem';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

export const MAX_JSON_BYTES = 200_000;

const FORM_LIMITS = {
  files: 1,
  parts: 20,
  fieldNameSize: 100,
  fieldSize: 200,
  fieldNestingDepth: 0,
};

/** The one file of a multipart body. */
export interface Upload {
  field: string;
  mediaType: string;
  maxBytes: number;
}

// Whatever type the caller named: a body left unread would make an edit succeed and change nothing.
export const readJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

/** Many programs send an unset field as null. Only in an edit does null say something else. */
export function fieldsSent({ method, body = {} }: { method: string; body?: object }): object {
  if (method === 'PATCH' || Array.isArray(body)) return body;
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
}

export function uploadReader({ field, maxBytes }: Upload) {
  const limits = { ...FORM_LIMITS, fileSize: maxBytes };
  const readParts = promisify(multer({ limits }).single(field));
  return (request: Request, response: Response) =>
    readParts(request, response).catch((error: unknown) => {
      const code = error instanceof multer.MulterError && error.code;
      if (code === 'LIMIT_FILE_SIZE')
        throw new Problem('too_large', { params: { limit: maxBytes } });
      if (code !== 'LIMIT_UNEXPECTED_FILE') throw new Problem('unreadable_request');
      throw new Problem('invalid_input', { fields: { [field]: { code: 'required' } } });
    });
}
