import { MAX_PHOTO_BYTES, photoAnnouncement, photoUpload } from '@runut/domain/photo/photo';
import { Problem } from '@runut/domain/problem/problem';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { NO_CONTENT, ok, route, saved } from '../http/route';
import { lots } from '../lots/queries';
import { photoReply, storedPhotoReply } from '../openapi/records';
import { pageOf } from '../openapi/shape';
import { pageQuery } from '../records/cursor';
import { list, read } from '../records/resource';
import { write } from '../records/write';
import { readFile } from './files';
import { readJpeg, thumbnailOf } from './jpeg';
import { photos } from './queries';
import { removePhoto, reservePhoto, storePhoto } from './service';

export const photoRoutes = [
  route({
    method: 'post',
    path: '/lots/:id/expected-photos',
    summary: 'Announce a photo that is still on the phone',
    access: 'grow',
    body: photoAnnouncement,
    reply: photoReply,
    creates: true,
    handle: (call) =>
      write(call, {
        resource: photos,
        action: 'announce',
        act: (tx) => reservePhoto(tx, call.user, call.id, call.body.id),
      }).then(saved),
  }),
  route({
    method: 'post',
    path: '/lots/:id/photos',
    summary: 'Upload a stamped JPEG',
    access: 'grow',
    upload: { field: 'photo', mediaType: 'image/jpeg', maxBytes: MAX_PHOTO_BYTES },
    body: photoUpload,
    reply: storedPhotoReply,
    creates: true,
    async handle(call) {
      const { file } = call.request;
      if (!file) throw new Problem('invalid_input', { fields: { photo: { code: 'required' } } });
      const jpeg = await readJpeg(file.buffer);
      return write(call, {
        resource: photos,
        action: 'upload',
        act: (tx) => storePhoto(tx, call.user, call.id, call.body, jpeg),
      }).then(saved);
    },
  }),
  route({
    method: 'get',
    path: '/lots/:id/photos',
    summary: 'List the photos of a lot, announced ones included',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(photoReply),
    async handle({ db, user, id, query }) {
      await read(db, lots, user, id);
      return ok(await list(db, photos, user, query, sql`AND lot_id = ${id}`));
    },
  }),
  route({
    method: 'get',
    path: '/photos/:id',
    summary: 'The JPEG as uploaded, or its thumbnail',
    access: 'signedIn',
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    reply: ['image/jpeg'],
    async handle({ db, user, id, query }) {
      const photo = await read(db, photos, user, id);
      if (photo.uploadState !== 'done') throw new Problem('not_found');
      const bytes = await readFile(db, photo.storageKey);
      const body = query.size === 'full' ? bytes : await thumbnailOf(bytes);
      return { status: 200, body, headers: { 'Content-Type': 'image/jpeg' } };
    },
  }),
  route({
    method: 'delete',
    path: '/photos/:id',
    summary: 'Delete a photo, or withdraw an announced one',
    access: 'removePhoto',
    async handle(call) {
      await write(call, {
        resource: photos,
        action: 'delete',
        act: (tx) => removePhoto(tx, call.user, call.id),
      });
      return NO_CONTENT;
    },
  }),
];
