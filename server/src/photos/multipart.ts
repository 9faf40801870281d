import { MAX_PHOTO_BYTES } from '@runut/domain/photo/photo';
import { Problem } from '@runut/domain/problem/problem';
import type { RequestHandler } from 'express';
import multer from 'multer';

const readParts = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 20, fieldSize: 200 },
}).single('photo');

const refusalOf = (error: unknown): Problem =>
  error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new Problem('too_large', { params: { limit: MAX_PHOTO_BYTES } })
    : new Problem('unreadable_request');

export const readPhotoParts: RequestHandler = (request, response, next) => {
  void readParts(request, response, (error: unknown) => {
    next(error ? refusalOf(error) : undefined);
  });
};
