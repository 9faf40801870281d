import { validate } from '@runut/domain/problem/validate';
import { z } from 'zod';
import { FileRefusal } from '../../import/causes';
import {
  followImport,
  previewImport,
  startImport,
  takePasswords,
  type Importer,
} from '../../import/job';
import { IMPORT_KINDS } from '../../import/kind';
import { MAX_FILE_MEGABYTES } from '../../import/limits';
import { cancelImport, listUnfinished } from '../../import/queries';
import { sealOf } from '../../import/seal';
import { KINDS, rowsToDo } from '../../import/service';
import { columnGuide, passwordWorkbook, templateWorkbook } from '../../import/spreadsheets';
import { page, type Visit } from '../page';
import { translator } from '../words/words';

const kindChoice = z.object({ kind: z.enum(IMPORT_KINDS).default('users') });
const kindOf = ({ query }: Visit) => validate(kindChoice, query).kind;

const importerOf = (visit: Visit): Importer => {
  const { db, log, language, session } = visit;
  return { db, log, language, seal: sealOf(session.token) };
};

async function uploadForm(visit: Visit, refusal?: FileRefusal) {
  const kind = kindOf(visit);
  const data = {
    kind,
    guide: columnGuide(kind, visit.language),
    limits: { rows: KINDS[kind].maxRows, megabytes: MAX_FILE_MEGABYTES },
    unfinished: await listUnfinished(visit.db, importerOf(visit).seal.keyId),
    refusal: refusal?.reason,
  };
  return { view: 'import/upload', data, status: refusal && 400 };
}

async function upload(visit: Visit): Promise<string> {
  const { form, request, session } = visit;
  if (form.fileTooLarge) throw new FileRefusal('file_too_large', { megabytes: MAX_FILE_MEGABYTES });
  if (!request.file) throw new FileRefusal('no_file');
  return previewImport(importerOf(visit), session.user.id, kindOf(visit), request.file.buffer);
}

export const importPages = [
  page({ method: 'get', path: '/import', access: 'sysadmin', handle: uploadForm }),
  page({
    method: 'post',
    path: '/import',
    access: 'sysadmin',
    upload: true,
    async handle(visit) {
      try {
        return { redirect: `/import/${await upload(visit)}` };
      } catch (error) {
        if (error instanceof FileRefusal) return uploadForm(visit, error);
        throw error;
      }
    },
  }),
  page({
    method: 'get',
    path: '/import/template',
    access: 'sysadmin',
    handle: async (visit) => ({
      file: await templateWorkbook(kindOf(visit), visit.language),
      name: `runut-${translator(visit.language)(kindOf(visit)).toLowerCase()}.xlsx`,
    }),
  }),
  page({
    method: 'get',
    path: '/import/:id',
    access: 'sysadmin',
    async handle(visit) {
      const job = await followImport(importerOf(visit), visit.id);
      if (!job) return { view: 'import/gone', status: 404 };
      const total = rowsToDo(job.report, job.renewPasswords);
      const guide = columnGuide(job.kind, visit.language);
      return { view: `import/${job.state}`, data: { job, total, guide } };
    },
  }),
  page({
    method: 'post',
    path: '/import/:id/start',
    access: 'sysadmin',
    async handle(visit) {
      await startImport(importerOf(visit), visit.id, Boolean(visit.form.renewPasswords));
      return { redirect: `/import/${visit.id}` };
    },
  }),
  page({
    method: 'post',
    path: '/import/:id/cancel',
    access: 'sysadmin',
    async handle(visit) {
      const { db, id } = visit;
      const isCancelled = await cancelImport(db, { id, keyId: importerOf(visit).seal.keyId });
      return { redirect: isCancelled ? '/import?done=importCancelled' : `/import/${id}` };
    },
  }),
  page({
    method: 'post',
    path: '/import/:id/passwords',
    access: 'sysadmin',
    async handle(visit) {
      const slips = await takePasswords(importerOf(visit), visit.id);
      if (!slips) return { redirect: `/import/${visit.id}` };
      // The file travels inside the page, since the server has nothing left to make it from later.
      const workbook = (await passwordWorkbook(slips, visit.language)).toString('base64');
      return { view: 'import/passwords', data: { slips, workbook } };
    },
  }),
];
